import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@styles/theme';
import { radius, SHADOW, space } from '@styles/tokens';

import { Touch } from './Touch';

interface CardProps {
  onPress?(): void;
  /** A tile or icon at the left. */
  lead?: ReactNode;
  children: ReactNode;
}

export function Card({ onPress, lead, children }: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {lead}
      <View style={[layout.fill, layout.tight]}>{children}</View>
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.card}>
      {content}
    </Touch>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: SHADOW,
  },
}));
