// What mail says of events, and the morning's mail of new ones.
import {
  addDays,
  dayOf,
  eventPath,
  HOUR_MS,
  type Instant,
  instantAt,
  shift,
  whenAndWhere,
} from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import type { DescribeSubject } from '../notifications/mail/pinMail';
import { markEmailed, subscriber } from '../notifications/mail/subscriber';
import { isToBeSent, takesMail } from '../notifications/rules';
import { publicUrl } from '../platform/config';
import type { Composer } from '../platform/mail/courier';
import { RANKS } from '../platform/mail/queue';
import type { Scope, Work } from '../platform/service';

import { noteEventsShown } from './notices';
import { loadEvent, toEvent } from './store';

const DIGEST_TIME = '08:00';
const DIGEST_WAIT_MS = 12 * HOUR_MS;

const linkTo = ({ service }: Scope, eventId: string): string =>
  `Abrir o evento: ${publicUrl(service.config)}/app/${eventPath(eventId)}`;

export const describeEvent: DescribeSubject = async (scope, eventId) => {
  const event = await loadEvent(scope, eventId);
  return {
    link: linkTo(scope, eventId),
    onShown: (later, userId) => noteEventsShown(later, userId, [event]),
    summary:
      event.status === 'cancelled'
        ? 'O evento está cancelado. Se você reservou hospedagem ou passagens, reveja os seus planos.'
        : `Data e local atuais:\n${whenAndWhere(event)}`,
  };
};

const digestAt = (now: Instant): Instant => instantAt(dayOf(now), DIGEST_TIME);

/** Publications that no device has received, of events that can still be joined. */
const missed = (
  now: Instant
): RawBuilder<{ userId: number; noticeId: number; eventId: string }> => sql`(
  select unread."userId", "noticeId", events.id as "eventId" from events
  cross join threads cross join unread cross join prefs cross join users
  where status = 'open' and "startAt" > ${now} and "registeredCount" < capacity
    and "subjectId" = events.id and type = 'event_created'
    and threads."updatedAt" <= ${shift(digestAt(now), -DIGEST_WAIT_MS)}
    and "threadId" = threads.id and received = 0 and "emailedAt" is null
    and prefs."userId" = unread."userId" and users.id = unread."userId"
    and ${isToBeSent} and ${takesMail('emailDigest')})`;

export async function queueDigests({ db, now }: Work): Promise<void> {
  const today = dayOf(now);
  const dueDay = now < digestAt(now) ? addDays(today, -1) : today;
  const { digestDay } = await db
    .selectFrom('meta')
    .select('digestDay')
    .executeTakeFirstOrThrow();
  if (digestDay >= dueDay) {
    return;
  }
  await db.updateTable('meta').set({ digestDay: dueDay }).execute();
  // The first start waits for a morning, and so does one that missed a whole day.
  if (digestDay && dueDay === today) {
    await sql`
      insert into "mailQueue" ("userId", kind, ref, rank, "queuedAt", "dueAt", "expiresAt")
      select "userId", 'digest', 0, ${RANKS.other}, ${now}, ${now}, ${instantAt(today, '23:59')}
      from ${missed(now)} as missed group by "userId"
      on conflict ("userId", kind, ref) do update set "expiresAt" = excluded."expiresAt"`.execute(
      db
    );
  }
}

export const composeDigest: Composer = async (work, userId) => {
  const rows = await work.db
    .selectFrom(missed(work.now).as('missed'))
    .innerJoin('events', 'events.id', 'eventId')
    .selectAll('events')
    .select('noticeId')
    .where('userId', '=', userId)
    .orderBy('startAt')
    .execute();
  const events = rows.map(toEvent);
  const envelope = await subscriber(
    work,
    userId,
    'emailDigest',
    'estes avisos não chegaram a nenhum aparelho seu'
  );
  if (!envelope || !events[0]) {
    return null;
  }
  await noteEventsShown(work, userId, events);
  return {
    mail: {
      ...envelope,
      subject: events[1]
        ? `${events.length} novos eventos`
        : `Novo evento: ${events[0].title}`,
      text: events
        .map(
          (event) =>
            `${event.title}\n${whenAndWhere(event)}\n\n${linkTo(work, event.id)}`
        )
        .join('\n\n'),
    },
    onAccepted: (later) =>
      markEmailed(
        later,
        userId,
        rows.map(({ noticeId }) => noticeId)
      ),
  };
};
