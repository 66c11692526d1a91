import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost, dismissDialog } from '@components/Dialog';
import { hideToast, ToastHost } from '@components/Toasts';
import { layout, usePalette } from '@styles/theme';
import { dark } from '@styles/tokens';

import { useCached } from './hooks/useRemote';
import { linking } from './navigation/addresses';
import { type Polling, RootStack } from './navigation/RootStack';
import { navigator } from './navigation/routes';
import { myProfile } from './services/account';
import { onForegroundChange } from './services/device/foreground';
import { discardOldExport } from './services/device/localFiles';
import { revokeEndedSessions } from './services/signIn';
import { loadAssociation } from './stores/association';
import { onNewNetwork } from './stores/connection';
import { restoreSession, useSession } from './stores/session';

const POLL_MS = 15_000;

function start(): () => void {
  const greetServer = (): void =>
    void Promise.allSettled([revokeEndedSessions(), loadAssociation()]);
  discardOldExport();
  void restoreSession().then(greetServer);
  const stops = [
    onNewNetwork(greetServer),
    onForegroundChange(discardOldExport),
    useSession.subscribe(() => {
      hideToast();
      dismissDialog();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function App({ pollMs = POLL_MS }: Partial<Polling>): ReactElement {
  const palette = usePalette();
  const isSignedIn = useSession().status === 'signedIn';
  const isMember = Boolean(useCached(myProfile)?.consentAt) && isSignedIn;
  useEffect(() => start(), []);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === dark,
      colors: {
        primary: palette.accent,
        notification: palette.accent,
        background: palette.page,
        card: palette.page,
        text: palette.text,
        border: palette.rule,
      },
    }),
    [palette]
  );
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <StatusBar style='auto' />
        <NavigationContainer
          // A container reads the address once, as it mounts.
          key={String(isMember)}
          linking={isMember ? linking : undefined}
          ref={navigator}
          theme={theme}
          documentTitle={{ enabled: false }}
        >
          <RootStack pollMs={pollMs} />
        </NavigationContainer>
        <DialogHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
