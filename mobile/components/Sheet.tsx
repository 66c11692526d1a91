import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themed } from '@styles/theme';
import { fixed, radius, space } from '@styles/tokens';

import { Copy } from './Copy';

interface SheetProps {
  title: string;
  onDismiss(): void;
  actions: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  title,
  onDismiss,
  actions,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = space.lg + useSafeAreaInsets().bottom;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.veil}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={layout.fill}
        />
        <View style={[styles.sheet, { paddingBottom }]}>
          <Copy kind='section' role='heading'>
            {title}
          </Copy>
          {/* Focusable, so that a keyboard can scroll a long text. */}
          <ScrollView
            keyboardShouldPersistTaps='handled'
            tabIndex={0}
            contentContainerStyle={layout.loose}
          >
            {children}
          </ScrollView>
          <View style={layout.tight}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  veil: { flex: 1, backgroundColor: fixed.veil },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 720,
    maxHeight: '88%',
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
