// The one way to send a notice. It runs inside the transaction of the change
// that causes it, and nothing reaches a socket before that commits.
import {
  kindOf,
  MAIL_FALLBACK_MINUTES,
  MINUTE_MS,
  NOTICE_TYPES,
  type NoticePreview,
  type NoticeSubject,
  type NoticeType,
  shift,
} from '@agenda/contract';
import { sql } from 'kysely';

import { groupBy } from '../platform/batch';
import { flag } from '../platform/database/queries';
import type { Scope, Work } from '../platform/service';

import {
  type Addressing,
  type Cohort,
  findCohorts,
  type Unread,
  unreadByMember,
} from './audience';
import type { Edit } from './edits';
import { type NoticeRow, presentNotice } from './present';
import { sendNotice } from './push/connection';
import { listenersOf } from './push/listeners';
import { signalMembers, signalNotices } from './signals';

const MAX_REPLACED_IDS = 50;

export interface Content {
  title: string;
  body: string;
  important: boolean;
  urgentFrom?: string;
  edits?: Edit[];
  /** It tells of a move or a cancellation, so an unheard one is e-mailed. */
  affectsTravel?: boolean;
}

export interface Announcement extends Omit<Addressing, 'subjectId'> {
  subject: NoticeSubject;
  content: Content;
  version?: number;
  /** The content for members with an outdated notice unread; null for none. */
  merge?(unread: Unread): Content | null;
}

interface Delivery extends Cohort {
  content: Content;
}

function subjectIdOf({ type, subject }: Announcement): string | null {
  const { opens } = kindOf(type);
  return (opens && subject[opens]) ?? null;
}

async function plan(
  scope: Scope,
  announcement: Announcement
): Promise<{ deliveries: Delivery[]; unread: Map<number, Unread[]> }> {
  const addressing = { ...announcement, subjectId: subjectIdOf(announcement) };
  const unread = await unreadByMember(scope, addressing);
  const cohorts = await findCohorts(scope, addressing, unread);
  const deliveries = cohorts.flatMap((cohort) => {
    const [earlier] = cohort.unread;
    const content =
      earlier && announcement.merge
        ? announcement.merge(earlier)
        : announcement.content;
    return content ? { ...cohort, content } : [];
  });
  return { deliveries, unread };
}

const headCount = (cohorts: Cohort[]): number =>
  cohorts.reduce((sum, { userIds }) => sum + userIds.length, 0);

export async function previewAnnouncement(
  scope: Scope,
  announcement: Announcement | null
): Promise<NoticePreview> {
  if (!announcement) {
    return { notice: null, recipients: 0 };
  }
  const { title, body, important } = announcement.content;
  return {
    notice: { type: announcement.type, title, body, important },
    recipients: headCount((await plan(scope, announcement)).deliveries),
  };
}

const replacedIds = (cohorts: Cohort[]): number[] =>
  [
    ...new Set(
      cohorts.flatMap(({ unread }) => unread.flatMap(({ ids }) => ids))
    ),
  ]
    .sort((a, b) => a - b)
    .slice(-MAX_REPLACED_IDS);

/** A wait that is already running is kept, never restarted. */
function mailDueAt(
  work: Work,
  cause: Content,
  delivery: Delivery
): string | null {
  if (!delivery.content.affectsTravel) {
    return null;
  }
  const [running] = delivery.unread
    .flatMap((earlier) => earlier.mailDueAt ?? [])
    .sort();
  const starts = delivery.mine && cause.affectsTravel;
  return (
    running ??
    (starts ? shift(work.now, MAIL_FALLBACK_MINUTES * MINUTE_MS) : null)
  );
}

async function address(
  work: Work,
  notice: NoticeRow,
  cohort: Cohort,
  dueAt: string | null
): Promise<void> {
  const listeners = listenersOf(work.service);
  const byPresence = groupBy(cohort.userIds, (userId) => listeners.has(userId));
  for (const [listening, userIds] of byPresence) {
    await sql`
      insert into recipients ("noticeId", "userId", mine, exposed, "mailDueAt")
      select ${notice.id}, value, ${cohort.mine}, ${flag(listening)}, ${dueAt}
      from ${work.service.engine.integers(userIds)} as members`.execute(
      work.db
    );
  }
  work.afterCommit(() =>
    sendNotice(
      listeners.ofAll(byPresence.get(true) ?? []),
      presentNotice(notice, cohort, work.now)
    )
  );
}

/** Retires the outdated notices, and tells those who may still show one. */
async function supersede(
  work: Work,
  subjectId: string | null,
  types: NoticeType[],
  leftWithout: Map<number, Unread[]>
): Promise<void> {
  await work.db
    .updateTable('notices')
    .set({ superseded: 1 })
    .where('subjectId', '=', subjectId)
    .where('superseded', '=', 0)
    .where('type', 'in', types)
    .execute();
  await signalMembers(
    work,
    [...leftWithout]
      .filter(([, unread]) => unread.some(({ exposed }) => exposed))
      .map(([userId]) => userId)
  );
}

async function recordDispatch(
  work: Work,
  announcement: Announcement,
  addressed: number
): Promise<number | null> {
  const { type, content, onlyFor } = announcement;
  const subjectId = subjectIdOf(announcement);
  if (onlyFor || !subjectId) {
    return null;
  }
  const { title, body } = content;
  const { id } = await work.db
    .insertInto('dispatches')
    .values({ subjectId, type, title, body, addressed, createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function announce(
  work: Work,
  announcement: Announcement
): Promise<void> {
  const { type, subject, outdates, onlyFor } = announcement;
  const subjectId = subjectIdOf(announcement);
  const { deliveries, unread } = await plan(work, announcement);
  if (outdates) {
    deliveries.forEach(({ userIds }) =>
      userIds.forEach((id) => unread.delete(id))
    );
    await supersede(work, subjectId, outdates, unread);
  }
  const dispatchId = await recordDispatch(
    work,
    announcement,
    headCount(deliveries)
  );
  const variants = groupBy(deliveries, (delivery) =>
    JSON.stringify(delivery.content.edits ?? replacedIds([delivery]))
  );
  let firstId: number | undefined;
  for (const variant of variants.values()) {
    const [{ content, userIds }] = variant;
    const replaces = replacedIds(variant);
    const notice = await work.db
      .insertInto('notices')
      .values({
        type,
        subjectId,
        dispatchId,
        userId: headCount(variant) === 1 ? userIds[0] : null,
        subject: JSON.stringify({ ...subject, version: announcement.version }),
        title: content.title,
        body: content.body,
        important: flag(content.important),
        urgentFrom: content.urgentFrom,
        edits: content.edits && JSON.stringify(content.edits),
        replaces: replaces.length ? JSON.stringify(replaces) : null,
        createdAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    firstId ??= notice.id;
    for (const delivery of variant) {
      await address(
        work,
        notice,
        delivery,
        mailDueAt(work, announcement.content, delivery)
      );
    }
  }
  if (firstId) {
    await signalNotices(work, firstId, onlyFor);
  }
}

/** Takes back what is unread about a record that members can no longer open. */
export async function withdraw(work: Work, subjectId: string): Promise<void> {
  const unread = await unreadByMember(work, {
    subjectId,
    outdates: NOTICE_TYPES,
  });
  await supersede(work, subjectId, NOTICE_TYPES, unread);
}

/** Keeps a standing notice true without sending it again. */
export async function reword(
  { db }: Work,
  subjectId: string,
  type: NoticeType,
  { title, body }: Pick<Content, 'title' | 'body'>
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ title, body })
    .where('subjectId', '=', subjectId)
    .where('type', '=', type)
    .execute();
}
