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

import { ErrorViews, useErrorReveal } from './fields/errorReveal';
import { Reveal, useReveal } from './reveal';

interface PageProps {
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Each new value scrolls to the first field that shows an error. */
  revealErrors?: string;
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

/** Edge to edge, Android no longer shrinks the window for its keyboard. */
export function AboveKeyboard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={layout.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function Page({
  footer,
  refreshControl,
  revealErrors,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const inset = useBottomInset();
  const { scroller, content, errors } = useErrorReveal(revealErrors);
  const { reveal, scrollProps } = useReveal(scroller, content);
  const paddingBottom = space.xl + (footer ? 0 : inset);
  return (
    <AboveKeyboard>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps='handled'
        refreshControl={refreshControl}
        ref={scroller}
        tabIndex={0}
      >
        <View ref={content} style={[styles.content, { paddingBottom }]}>
          <ErrorViews value={errors}>
            <Reveal value={reveal}>{children}</Reveal>
          </ErrorViews>
        </View>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </AboveKeyboard>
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
