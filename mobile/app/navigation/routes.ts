import type { EventRecord } from '@agenda/contract';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabName = 'Home' | 'Events' | 'Staff';

export type Routes = {
  Starting: undefined;
  Welcome: undefined;
  CompleteProfile: undefined;
  Tabs: { screen: TabName } | undefined;
  Event: { id: string };
  Inbox: undefined;
  Profile: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  QuietHours: undefined;
  Queue: { eventId?: string } | undefined;
  StaffEvents: undefined;
  ManageEvent: { id: string };
  EventForm: { event?: EventRecord };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

export const navigator = createNavigationContainerRef<Routes>();

/** Opens a screen on top, unless that very screen is showing. */
export function goTo<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
): void {
  const current = navigator.getCurrentRoute();
  if (
    current?.name !== name ||
    JSON.stringify(current.params) !== JSON.stringify(params)
  ) {
    navigator.dispatch(StackActions.push(name, params));
  }
}

export const goToTab = (screen: TabName): void =>
  navigator.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true }));

export const goBack = (): void => navigator.goBack();
