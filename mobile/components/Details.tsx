// The pieces of cards and detail screens.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@styles/theme';
import { space } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

export function IconLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon name={icon} size={16} ink='hint' />
      </View>
      <Copy kind='meta' ink='secondary' style={layout.fill}>
        {text}
      </Copy>
    </View>
  );
}

/** A detail screen's title, over its tags. */
export function Heading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={layout.stack}>
      <Copy kind='title' role='heading'>
        {title}
      </Copy>
      {children && <View style={layout.wrap}>{children}</View>}
    </View>
  );
}

interface SectionProps {
  icon: IconName;
  title: string;
  /** Sits at the right of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({
  icon,
  title,
  aside,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Icon name={icon} />
        <Copy kind='section' role='heading' style={layout.fill}>
          {title}
        </Copy>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  lineIcon: { paddingTop: 2 },
});
