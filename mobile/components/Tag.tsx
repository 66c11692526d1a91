import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@styles/theme';
import { radius, space, type Tone } from '@styles/tokens';

import { Copy } from './Copy';

export function Tag({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactElement {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Copy kind='tag' ink={tone}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: radius.panel,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
});
