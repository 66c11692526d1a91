import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { PLENARY_SEATS } from '@assets/plenary';
import { fixed } from '@styles/tokens';

export function PlenaryMark({
  width,
  opacity = 1,
}: {
  width: number;
  opacity?: number;
}): ReactElement {
  return (
    <Svg
      width={width}
      height={width * 0.54}
      viewBox='0 0 100 54'
      opacity={opacity}
      aria-hidden
    >
      {PLENARY_SEATS.map(({ x, y, radius }, seat) => (
        <Circle key={seat} cx={x} cy={y} r={radius} fill={fixed.white} />
      ))}
    </Svg>
  );
}
