// Cream sections and their rows, as settings and menus use them.
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { layout, themed, usePalette } from '@styles/theme';
import { fixed, radius, SHADOW, space, TOUCH_SIZE } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

export function Panel({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title ? (
        <Copy kind='section' role='heading' style={styles.title}>
          {title}
        </Copy>
      ) : null}
      {children}
    </View>
  );
}

interface RowText {
  label: string;
  hint?: string;
}

const RowLabel = ({ label, hint }: RowText): ReactElement => (
  <View style={layout.fill}>
    <Copy>{label}</Copy>
    {hint ? (
      <Copy kind='meta' ink='hint'>
        {hint}
      </Copy>
    ) : null}
  </View>
);

export function LinkRow(
  props: RowText & { icon: IconName; onPress(): void; aside?: ReactNode }
): ReactElement {
  return (
    <Touch onPress={() => props.onPress()} style={layout.row}>
      <Icon name={props.icon} />
      <RowLabel {...props} />
      {props.aside}
      <Icon name='chevron-forward' size={18} ink='hint' />
    </Touch>
  );
}

export function ValueRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View>
      <Copy kind='meta' ink='hint'>
        {label}
      </Copy>
      <Copy>{value}</Copy>
    </View>
  );
}

export function SwitchRow(
  props: RowText & { value: boolean; onChange(value: boolean): void }
): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.switchRow}>
      <RowLabel {...props} />
      <Switch
        aria-label={props.label}
        value={props.value}
        onValueChange={props.onChange}
        hitSlop={space.md}
        trackColor={{ true: fixed.crimson, false: palette.fieldBorder }}
        thumbColor={fixed.white}
        // The web's switch has a colour of its own for a thumb that is on.
        {...{ activeThumbColor: fixed.white }}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: palette.panel,
    boxShadow: SHADOW,
  },
  title: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  switchRow: { ...layout.row, minHeight: TOUCH_SIZE },
}));
