import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@styles/theme';
import type { Ink } from '@styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export function Icon({
  name,
  size = 22,
  ink = 'accent',
}: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />
  );
}
