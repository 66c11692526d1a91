import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCached, useRemote } from '@app/hooks/useRemote';
import { AgendaScreen } from '@app/screens/agenda/AgendaScreen';
import { EventsScreen } from '@app/screens/events/EventsScreen';
import { HomeScreen } from '@app/screens/home/HomeScreen';
import { StaysScreen } from '@app/screens/lodging/StaysScreen';
import { NewsScreen } from '@app/screens/news/NewsScreen';
import { StaffScreen } from '@app/screens/staff/StaffScreen';
import { myProfile } from '@app/services/account';
import { staffSummary } from '@app/services/queue';
import { Copy } from '@components/Copy';
import { CountBadge } from '@components/CountBadge';
import { Icon } from '@components/Icon';
import { countOf } from '@localization/phrases';
import { layout } from '@styles/theme';

import type { TabName } from './routes';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();
const BAR_HEIGHT = 60;

const TABS = [
  ['Home', HomeScreen, 'home'],
  ['Events', EventsScreen, 'people'],
  ['Stays', StaysScreen, 'bed'],
  ['News', NewsScreen, 'newspaper'],
  ['Agenda', AgendaScreen, 'calendar'],
  ['Staff', StaffScreen, 'briefcase'],
] as const;

/** On the web, the keyboard would otherwise reach into the hidden tabs. */
function TabScene({ children }: { children: ReactElement }): ReactElement {
  const webProps = { inert: !useIsFocused() };
  return (
    <View {...webProps} style={layout.fill}>
      {children}
    </View>
  );
}

function WatchWaiting(): null {
  useRemote(staffSummary);
  return null;
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const isStaff = useCached(myProfile)?.isStaff;
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  const { waitingRequests = 0, openTickets = 0 } =
    useCached(staffSummary) ?? {};
  const waiting = waitingRequests + openTickets;
  return (
    <>
      {isStaff && <WatchWaiting />}
      <Tabs.Navigator
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{
          headerShown: false,
          tabBarStyle: { height },
          tabBarLabelPosition: 'below-icon',
        }}
      >
        {TABS.filter(([name]) => isStaff || name !== 'Staff').map(
          ([name, component, icon]) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={{
                title: t(`tabs.${name}`),
                tabBarAccessibilityLabel:
                  name === 'Staff' && waiting > 0
                    ? `${t('tabs.Staff')}, ${t('staff.waiting', countOf(waiting))}`
                    : t(`tabs.${name}`),
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={focused ? icon : `${icon}-outline`}
                    size={25}
                    ink={focused ? 'accent' : 'secondary'}
                  />
                ),
                // Six labels have to fit 360 points whole.
                tabBarLabel: ({ focused, children }) => (
                  <>
                    <Copy
                      kind='tag'
                      ink={focused ? 'accent' : 'secondary'}
                      allowFontScaling={false}
                      style={styles.label}
                    >
                      {children}
                    </Copy>
                    {name === 'Staff' && <CountBadge count={waiting} />}
                  </>
                ),
              }}
            />
          )
        )}
      </Tabs.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: -5 },
});
