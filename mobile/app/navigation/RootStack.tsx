import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewStyle } from 'react-native';

import { useLiveUpdates } from '@app/hooks/useLiveUpdates';
import { useCached } from '@app/hooks/useRemote';
import { StartingScreen } from '@app/screens/welcome/StartingScreen';
import { WelcomeScreen } from '@app/screens/welcome/WelcomeScreen';
import { myProfile } from '@app/services/account';
import { useSession } from '@app/stores/session';
import { layout } from '@styles/theme';

import { openDestination } from './destinations';
import { StackHeader, WordmarkHeader } from './headers';
import { MainTabs } from './MainTabs';
import type { Routes, ScreenProps } from './routes';
import {
  MEMBER_SCREENS,
  ONBOARDING_SCREENS,
  SETTINGS_SCREENS,
  STAFF_SCREENS,
} from './screens';

const Stack = createStackNavigator<Routes>();
const BARE = { headerShown: false };

type Titled = Exclude<keyof Routes, 'Starting' | 'Welcome' | 'Tabs'>;
type Screens = { [Name in Titled]?: ComponentType<ScreenProps<Name>> };

/** A detached page has no size, so a list on it would draw all its rows. */
const keepingItsSize = (focused: boolean): StackNavigationOptions => ({
  detachPreviousScreen: false,
  cardStyle: [
    layout.fill,
    { visibility: focused ? 'visible' : 'hidden' } as ViewStyle,
  ],
});

export interface Polling {
  /** How often an open app asks the server again; null for never. */
  pollMs: number | null;
}

/** Mounted after the navigator, so that the tap of a cold start finds it ready. */
function LiveUpdates({ pollMs }: Polling): null {
  useLiveUpdates(openDestination, pollMs);
  return null;
}

export function RootStack({ pollMs }: Polling): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const profile = useCached(myProfile);

  const group = (screens: Screens, gradient = false): ReactElement => (
    <Stack.Group
      screenOptions={{
        header: (props) => <StackHeader {...props} gradient={gradient} />,
      }}
    >
      {(Object.keys(screens) as Titled[]).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screens[name] as ComponentType}
          options={{ title: t(`screens.${name}`) }}
        />
      ))}
    </Stack.Group>
  );

  function reachable(): ReactElement {
    if (status === 'signedOut') {
      return (
        <Stack.Screen name='Welcome' component={WelcomeScreen} options={BARE} />
      );
    }
    if (status !== 'signedIn' || !profile) {
      return (
        <Stack.Screen
          name='Starting'
          component={StartingScreen}
          options={BARE}
        />
      );
    }
    if (!profile.consentAt) {
      return group(ONBOARDING_SCREENS, true);
    }
    return (
      <>
        <Stack.Screen
          name='Tabs'
          component={MainTabs}
          options={{ header: () => <WordmarkHeader /> }}
        />
        {group(MEMBER_SCREENS)}
        {group(SETTINGS_SCREENS, true)}
        {profile.isStaff && group(STAFF_SCREENS)}
      </>
    );
  }

  // The key drops the last account's screens at once, with no transition.
  return (
    <>
      <Stack.Navigator
        key={status}
        screenOptions={({ navigation }) => ({
          headerMode: 'screen',
          cardStyle: layout.fill,
          ...(Platform.OS === 'web' && keepingItsSize(navigation.isFocused())),
        })}
      >
        {reachable()}
      </Stack.Navigator>
      {status === 'signedIn' && profile?.consentAt ? (
        <LiveUpdates pollMs={pollMs} />
      ) : null}
    </>
  );
}
