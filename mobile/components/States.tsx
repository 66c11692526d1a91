import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout, usePalette } from '@styles/theme';
import { space } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** For one section of a screen. */
  small?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  small,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[layout.centred, small ? styles.small : styles.large]}>
      <Icon name={icon} size={small ? 32 : 64} ink='hint' />
      <Copy
        kind={small ? 'strong' : 'section'}
        ink='secondary'
        style={layout.centredText}
      >
        {title}
      </Copy>
      {hint ? (
        <Copy kind='meta' ink='hint' style={layout.centredText}>
          {hint}
        </Copy>
      ) : null}
      {children}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size='large'
      color={usePalette().accent}
      aria-label={t('common.loading')}
      style={styles.large}
    />
  );
}

const styles = StyleSheet.create({
  large: {
    gap: space.sm,
    paddingVertical: 2 * space.xl,
    paddingHorizontal: space.lg,
  },
  small: { gap: space.xs, padding: space.sm },
});
