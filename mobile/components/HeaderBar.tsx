import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themed } from '@styles/theme';
import { fixed, HEADER_HEIGHT, space, TOUCH_SIZE } from '@styles/tokens';

import { Copy } from './Copy';

const INKS = { wordmark: 'accent', plain: 'text', gradient: 'white' } as const;

interface HeaderBarProps {
  look: keyof typeof INKS;
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function HeaderBar({
  look,
  title,
  left,
  right,
}: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      {look === 'gradient' && (
        <LinearGradient
          colors={[fixed.crimson, fixed.crimsonDark]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.row}>
        <View style={styles.side}>{left}</View>
        <Copy
          role='heading'
          kind='section'
          ink={INKS[look]}
          maxFontSizeMultiplier={look === 'wordmark' ? 1 : 1.3}
          style={[
            layout.fill,
            layout.centredText,
            look === 'wordmark' && styles.wordmark,
          ]}
        >
          {title}
        </Copy>
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  row: {
    ...layout.row,
    minHeight: HEADER_HEIGHT,
    gap: 0,
    paddingHorizontal: space.sm,
  },
  side: { width: TOUCH_SIZE },
  wordmark: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: 0.5,
  },
}));
