import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@styles/theme';
import { type Ink, typeScale } from '@styles/tokens';

interface CopyProps extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
}

/** All of the app's text. */
export function Copy({
  kind = 'body',
  ink = 'text',
  style,
  ...rest
}: CopyProps): ReactElement {
  const color = usePalette()[ink];
  return <Text {...rest} style={[typeScale[kind], { color }, style]} />;
}
