// Phrases that several screens put together the same way.
import {
  addDays,
  currentInstant,
  type Day,
  dayOf,
  deviceIsOnBrasiliaTime,
  formatCount,
  formatDay,
  formatPeriod,
  type QueueItem,
  ZONE_LABEL,
} from '@agenda/contract';
import { t } from 'i18next';

/** Names the zone wherever the phone's own clock would mislead. */
export const withZone = (text: string): string =>
  deviceIsOnBrasiliaTime() ? text : `${text} (${ZONE_LABEL})`;

export const periodText = ({
  startAt,
  endAt,
}: {
  startAt: string;
  endAt: string;
}): string =>
  `${capitalized(formatDay(dayOf(startAt), 'ddd'))}, ${formatPeriod(startAt, endAt)}`;

export const capitalized = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function dayName(day: Day): string {
  const today = dayOf(currentInstant());
  const near = {
    [today]: t('common.today'),
    [addDays(today, -1)]: t('common.yesterday'),
    [addDays(today, 1)]: t('common.tomorrow'),
  };
  return `${near[day] ?? capitalized(formatDay(day, 'dddd'))}, ${formatDay(day)}`;
}

/** For a plural that shows `{{amount}}` with its thousands grouped. */
export const countOf = (count: number): { count: number; amount: string } => ({
  count,
  amount: formatCount(count),
});

export const positionText = ({
  role,
  office,
  state,
}: NonNullable<QueueItem['member']>): string =>
  [role && t(`profile.roles.${role}`), `${office} (${state})`]
    .filter(Boolean)
    .join(' · ');

export const requesterText = (member: QueueItem['member']): string =>
  member
    ? `${member.name} · ${positionText(member)}`
    : t('staff.deletedAccount');
