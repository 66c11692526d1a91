import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  type RefreshControlProps,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themed } from '@styles/theme';
import { space } from '@styles/tokens';

interface PageProps {
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** Room for the home bar, unless a tab bar already sits over it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = space.sm + useBottomInset();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

export function Page({
  footer,
  refreshControl,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const inset = useBottomInset();
  const paddingBottom = space.xl + (footer ? 0 : inset);
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={layout.fill}
    >
      <ScrollView
        keyboardShouldPersistTaps='handled'
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        tabIndex={0}
      >
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  content: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
}));
