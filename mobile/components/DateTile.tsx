import { type Day, formatDay } from '@agenda/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, usePalette } from '@styles/theme';
import { radius, space, type Tone } from '@styles/tokens';

import { Copy } from './Copy';

export function DateTile({
  day,
  tone,
}: {
  day: Day;
  tone: Tone;
}): ReactElement {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, layout.centred, { backgroundColor }]}
    >
      <Copy kind='title' ink={tone} maxFontSizeMultiplier={1.3}>
        {formatDay(day, 'DD')}
      </Copy>
      <Copy kind='tag' ink={tone} maxFontSizeMultiplier={1.3}>
        {formatDay(day, 'MMM').toUpperCase()}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, paddingVertical: space.sm, borderRadius: radius.card },
});
