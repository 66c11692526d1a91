import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { layout, themed } from '@styles/theme';
import { HEADER_HEIGHT, radius, RAISED_SHADOW, space } from '@styles/tokens';

import { Copy } from './Copy';
import { Icon } from './Icon';
import { Touch } from './Touch';

const LOOKS = {
  done: { icon: 'checkmark-circle', ink: 'success', ms: 3000 },
  failed: { icon: 'alert-circle', ink: 'brand', ms: 6000 },
  notice: { icon: 'notifications', ink: 'accent', ms: 8000 },
} as const;

interface ToastContent {
  look: keyof typeof LOOKS;
  title: string;
  text?: string;
  /** What a tap does. */
  action?: { label: string; run(): void };
  /** For `withdrawToast`. */
  owner?: object;
}

// The library keeps a hidden toast mounted; this takes it out of reach too.
const useShown = create<{ content?: ToastContent }>(() => ({}));
const forget = (): void => useShown.setState({ content: undefined });

export function showToast(content: ToastContent): void {
  useShown.setState({ content });
  Toast.show({
    type: 'app',
    visibilityTime: LOOKS[content.look].ms,
    onHide: forget,
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

export function hideToast(): void {
  Toast.hide();
  forget();
}

export function withdrawToast(owner: object): void {
  if (useShown.getState().content?.owner === owner) {
    hideToast();
  }
}

function ToastCard(): ReactElement | null {
  const styles = useStyles();
  const { content } = useShown();
  if (!content) {
    return null;
  }
  const { look, title, text, action } = content;
  return (
    <View role='alert' testID='toast' style={styles.frame}>
      <Touch
        style={styles.card}
        onPress={() => {
          hideToast();
          action?.run();
        }}
      >
        <Icon name={LOOKS[look].icon} ink={LOOKS[look].ink} />
        <View style={layout.fill}>
          <Copy kind='strong' numberOfLines={3}>
            {title}
          </Copy>
          {text ? (
            <Copy kind='meta' ink='secondary' numberOfLines={4}>
              {text}
            </Copy>
          ) : null}
          {action && (
            <Copy kind='label' ink='brand'>
              {action.label}
            </Copy>
          )}
        </View>
      </Touch>
    </View>
  );
}

const CONFIG: ToastConfig = { app: () => <ToastCard /> };

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT + space.xs}
    />
  );
}

const useStyles = themed((palette) => ({
  frame: { width: '100%', paddingHorizontal: space.sm },
  card: {
    ...layout.rowTop,
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: RAISED_SHADOW,
  },
}));
