import { EventScreen } from '@app/screens/events/EventScreen';
import { InboxScreen } from '@app/screens/inbox/InboxScreen';
import { NotificationSettingsScreen } from '@app/screens/profile/NotificationSettingsScreen';
import { ProfileFormScreen } from '@app/screens/profile/ProfileFormScreen';
import { ProfileScreen } from '@app/screens/profile/ProfileScreen';
import { QuietHoursScreen } from '@app/screens/profile/QuietHoursScreen';
import { EventFormScreen } from '@app/screens/staff/EventFormScreen';
import { ManageEventScreen } from '@app/screens/staff/ManageEventScreen';
import { QueueScreen } from '@app/screens/staff/QueueScreen';
import { StaffEventsScreen } from '@app/screens/staff/StaffEventsScreen';

export const MEMBER_SCREENS = {
  Event: EventScreen,
  Inbox: InboxScreen,
  Profile: ProfileScreen,
  EditProfile: ProfileFormScreen,
};

/** These take the gradient header. */
export const SETTINGS_SCREENS = {
  NotificationSettings: NotificationSettingsScreen,
  QuietHours: QuietHoursScreen,
};

export const STAFF_SCREENS = {
  Queue: QueueScreen,
  StaffEvents: StaffEventsScreen,
  ManageEvent: ManageEventScreen,
  EventForm: EventFormScreen,
};

export const ONBOARDING_SCREENS = { CompleteProfile: ProfileFormScreen };
