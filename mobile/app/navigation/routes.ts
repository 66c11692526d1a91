import type {
  Day,
  EventRecord,
  NewsItem,
  Nights,
  RoomType,
  Stay,
  Ticket,
} from '@agenda/contract';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabName = 'Home' | 'Events' | 'Stays' | 'News' | 'Agenda' | 'Staff';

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
  EventStays: { event: EventRecord };
  Stay: { id: string; nights?: Nights; eventId?: string };
  Booking: { stay: Stay; nights: Nights; eventId?: string };
  Reservations: undefined;
  Reservation: { id: string };
  Article: { id: string };
  Appointment: { id?: string; day?: Day };
  Support: undefined;
  Ticket: { id: string };
  Privacy: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
  Queue: { eventId: string } | { stayId: string } | undefined;
  StaffStays: undefined;
  ManageStay: { id: string };
  StayForm: { stay?: Stay };
  RoomTypeForm: { stayId: string; room?: RoomType };
  StaffNews: undefined;
  NewsForm: { item?: NewsItem };
  StaffTickets: undefined;
  AnswerTicket: { ticket: Ticket };
  StaffEvents: undefined;
  ManageEvent: { id: string };
  EventMessage: { id: string };
  Participants: { id: string };
  NewEventStates: undefined;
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
