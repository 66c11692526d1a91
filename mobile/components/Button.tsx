import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { layout, themed, usePalette } from '@styles/theme';
import { CONTROL_HEIGHT, fixed, type Ink, radius, space } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

const INKS = {
  primary: 'white',
  outline: 'brand',
  plain: 'brand',
  onArtwork: 'white',
  disabled: 'neutral',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof INKS, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
  /** Why it cannot be pressed, which is shown above it. */
  obstacle?: string | false | null;
  /** Shares a row with other buttons. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'primary', icon, busy, obstacle } = props;
  const styles = useStyles();
  const palette = usePalette();
  const look = obstacle ? 'disabled' : kind;
  return (
    <>
      {obstacle ? (
        <Copy kind='label' ink='secondary' style={layout.centredText}>
          {obstacle}
        </Copy>
      ) : null}
      <Touch
        aria-label={label}
        aria-busy={busy}
        disabled={Boolean(obstacle) || busy}
        onPress={() => props.onPress()}
        style={[styles.base, styles[look], props.grow && layout.fill]}
      >
        {busy && <ActivityIndicator color={palette[INKS[look]]} aria-hidden />}
        {icon && !busy && <Icon name={icon} size={20} ink={INKS[look]} />}
        <Copy
          kind='strong'
          ink={INKS[look]}
          style={[layout.shrink, layout.centredText]}
        >
          {label}
        </Copy>
      </Touch>
    </>
  );
}

export function IconButton(props: {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
}): ReactElement {
  return (
    <Touch
      aria-label={props.label}
      onPress={() => props.onPress()}
      style={layout.centred}
    >
      <Icon name={props.icon} size={26} ink={props.ink} />
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  base: {
    ...layout.row,
    justifyContent: 'center',
    borderRadius: radius.panel,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  primary: { minHeight: CONTROL_HEIGHT, backgroundColor: fixed.crimson },
  disabled: {
    minHeight: CONTROL_HEIGHT,
    backgroundColor: palette.tints.neutral,
  },
  outline: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: palette.brand,
  },
  plain: { paddingHorizontal: space.xs },
  onArtwork: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: fixed.white,
    backgroundColor: fixed.frost,
  },
}));
