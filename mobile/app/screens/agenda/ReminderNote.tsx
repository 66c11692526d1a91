import {
  instantAt,
  REMINDER_MINUTES,
  typedDay,
  typedTime,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNow } from '@app/hooks/useNow';
import { useCached } from '@app/hooks/useRemote';
import { myPrefs } from '@app/services/notices';
import { usePermission } from '@app/stores/delivery';
import { reminderTime } from '@app/stores/reminders';
import { IconLine } from '@components/Details';

import { AlarmCard } from '../common/AlarmCard';

/** Whether the appointment in the form will have a reminder, and if not, why. */
export function ReminderNote(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const day = typedDay.safeParse(useWatch({ name: 'startDay' })).data;
  const time = typedTime.safeParse(useWatch({ name: 'startTime' })).data;
  const isOff = useCached(myPrefs)?.reminders === false;
  const isAllowed = usePermission().permission === 'granted';
  const isTooSoon = day && time && reminderTime(instantAt(day, time)) <= now;
  const obstacle =
    (isOff && 'off') ||
    (!isAllowed && 'notAllowed') ||
    (isTooSoon && 'tooSoon');
  return (
    <>
      <IconLine
        icon={obstacle ? 'notifications-off-outline' : 'notifications-outline'}
        text={t(`agenda.reminder.${obstacle || 'set'}`, {
          minutes: REMINDER_MINUTES,
        })}
      />
      {obstacle ? null : <AlarmCard />}
    </>
  );
}
