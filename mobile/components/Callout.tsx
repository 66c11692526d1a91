import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, usePalette } from '@styles/theme';
import { radius, space, type Tone } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  brand: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  success: 'checkmark-circle',
  neutral: 'information-circle',
};

interface CalloutProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
}

/** A message in the flow of the page. The brand tone is for what went wrong. */
export function Callout({
  tone,
  icon,
  title,
  text,
  children,
}: CalloutProps): ReactElement {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View
      role={tone === 'brand' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor }]}
    >
      <View style={layout.rowTop}>
        <Icon name={icon ?? ICONS[tone]} ink={tone} />
        <View style={[layout.fill, layout.tight]}>
          {title ? (
            <Copy kind='strong' ink={tone}>
              {title}
            </Copy>
          ) : null}
          {text ? <Copy kind='meta'>{text}</Copy> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md, borderRadius: radius.panel },
});
