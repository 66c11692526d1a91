import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixed, radius, space } from '@styles/tokens';

import { Copy } from './Copy';

const MAX_SHOWN = 99;

/** Sits in the corner of a control, whose own label has to say the count. */
export const CountBadge = ({
  count,
}: {
  count: number;
}): ReactElement | null =>
  count > 0 ? (
    <View aria-hidden style={styles.badge}>
      <Copy kind='tag' ink='white' allowFontScaling={false}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Copy>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: fixed.crimson,
  },
});
