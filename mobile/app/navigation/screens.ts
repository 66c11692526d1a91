import { AppointmentScreen } from '@app/screens/agenda/AppointmentScreen';
import { EventScreen } from '@app/screens/events/EventScreen';
import { InboxScreen } from '@app/screens/inbox/InboxScreen';
import { BookingScreen } from '@app/screens/lodging/BookingScreen';
import { ReservationScreen } from '@app/screens/lodging/ReservationScreen';
import { ReservationsScreen } from '@app/screens/lodging/ReservationsScreen';
import { StayScreen } from '@app/screens/lodging/StayScreen';
import { EventStaysScreen } from '@app/screens/lodging/StaysScreen';
import { ArticleScreen } from '@app/screens/news/ArticleScreen';
import { ChangeEmailScreen } from '@app/screens/privacy/ChangeEmailScreen';
import { DeleteAccountScreen } from '@app/screens/privacy/DeleteAccountScreen';
import { PrivacyScreen } from '@app/screens/privacy/PrivacyScreen';
import { NewEventStatesScreen } from '@app/screens/profile/NewEventStatesScreen';
import { NotificationSettingsScreen } from '@app/screens/profile/NotificationSettingsScreen';
import { ProfileFormScreen } from '@app/screens/profile/ProfileFormScreen';
import { ProfileScreen } from '@app/screens/profile/ProfileScreen';
import { QuietHoursScreen } from '@app/screens/profile/QuietHoursScreen';
import { AnswerTicketScreen } from '@app/screens/staff/AnswerTicketScreen';
import { EventFormScreen } from '@app/screens/staff/EventFormScreen';
import { EventMessageScreen } from '@app/screens/staff/EventMessageScreen';
import { ManageEventScreen } from '@app/screens/staff/ManageEventScreen';
import { ManageStayScreen } from '@app/screens/staff/ManageStayScreen';
import { NewsFormScreen } from '@app/screens/staff/NewsFormScreen';
import { ParticipantsScreen } from '@app/screens/staff/ParticipantsScreen';
import { QueueScreen } from '@app/screens/staff/QueueScreen';
import { RoomTypeFormScreen } from '@app/screens/staff/RoomTypeFormScreen';
import {
  StaffEventsScreen,
  StaffNewsScreen,
  StaffStaysScreen,
} from '@app/screens/staff/StaffLists';
import { StaffTicketsScreen } from '@app/screens/staff/StaffTicketsScreen';
import { StayFormScreen } from '@app/screens/staff/StayFormScreen';
import { SupportScreen } from '@app/screens/support/SupportScreen';
import { TicketScreen } from '@app/screens/support/TicketScreen';

export const MEMBER_SCREENS = {
  Event: EventScreen,
  EventStays: EventStaysScreen,
  Inbox: InboxScreen,
  Stay: StayScreen,
  Booking: BookingScreen,
  Reservations: ReservationsScreen,
  Reservation: ReservationScreen,
  Article: ArticleScreen,
  Appointment: AppointmentScreen,
  Support: SupportScreen,
  Ticket: TicketScreen,
  Profile: ProfileScreen,
  EditProfile: ProfileFormScreen,
};

/** These take the gradient header. */
export const SETTINGS_SCREENS = {
  NotificationSettings: NotificationSettingsScreen,
  NewEventStates: NewEventStatesScreen,
  QuietHours: QuietHoursScreen,
  Privacy: PrivacyScreen,
  ChangeEmail: ChangeEmailScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const STAFF_SCREENS = {
  Queue: QueueScreen,
  StaffEvents: StaffEventsScreen,
  StaffStays: StaffStaysScreen,
  StaffNews: StaffNewsScreen,
  ManageEvent: ManageEventScreen,
  EventForm: EventFormScreen,
  EventMessage: EventMessageScreen,
  Participants: ParticipantsScreen,
  ManageStay: ManageStayScreen,
  StayForm: StayFormScreen,
  RoomTypeForm: RoomTypeFormScreen,
  NewsForm: NewsFormScreen,
  StaffTickets: StaffTicketsScreen,
  AnswerTicket: AnswerTicketScreen,
};

export const ONBOARDING_SCREENS = {
  CompleteProfile: ProfileFormScreen,
  DeleteAccount: DeleteAccountScreen,
};
