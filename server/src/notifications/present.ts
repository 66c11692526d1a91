import {
  type Instant,
  kindOf,
  type Notice,
  type NoticeSubject,
} from '@agenda/contract';

import { badCursor } from '../platform/database/queries';

import type { NoticeRow } from './tables';
import type { Circumstances, Wording } from './types';

export function presentNotice(
  row: NoticeRow & { readAt?: string | null },
  { content, replaces }: Wording,
  { mine, quiet, hushed }: Circumstances,
  now: Instant
): Notice {
  const { title, body, important, urgentFrom, endsAt, changes, messages } =
    content;
  const urgent = Boolean(mine && urgentFrom && urgentFrom <= now);
  const passive =
    kindOf(row.type).followsEvent && !mine && !content.concernsAll;
  const pinned =
    mine && content.affectsTravel && !row.readAt && now < (endsAt ?? '');
  return {
    id: String(row.id),
    type: row.type,
    title,
    body,
    important,
    sound: important && !passive && !hushed && (!quiet || urgent),
    pinned: pinned || undefined,
    passive: passive || undefined,
    createdAt: row.createdAt,
    readAt: row.readAt ?? undefined,
    version: row.version ?? undefined,
    changes,
    messages,
    replaces: replaces.length ? replaces.map(String) : undefined,
    ...(JSON.parse(row.subject) as NoticeSubject),
  };
}

/** Ids that no notice can have become 0, which matches none. */
export const noticeNumber = (id: string): number =>
  /^\d{1,15}$/.test(id) ? Number(id) : 0;

/** The cursor of a list that runs from the newest id back. */
export function idBefore(cursor?: string): number {
  const id = cursor ? noticeNumber(cursor) : Number.MAX_SAFE_INTEGER;
  if (!id) {
    throw badCursor();
  }
  return id;
}
