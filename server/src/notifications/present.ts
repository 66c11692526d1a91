import type { Instant, Notice, NoticeSubject } from '@agenda/contract';
import type { Selectable } from 'kysely';

import { badCursor, type Flag } from '../platform/database/queries';

import { changeOf, type Edit } from './edits';
import type { NotificationTables } from './tables';

export type NoticeRow = Selectable<NotificationTables['notices']>;

/** What about a member decides whether a notice sounds. */
export interface Hearing {
  mine: Flag;
  quiet: Flag;
}

export const editsOf = ({ edits }: Pick<NoticeRow, 'edits'>): Edit[] =>
  JSON.parse(edits ?? '[]') as Edit[];

export const replacedBy = ({
  replaces,
}: Pick<NoticeRow, 'replaces'>): number[] =>
  JSON.parse(replaces ?? '[]') as number[];

export function presentNotice(
  row: NoticeRow & { readAt?: string | null },
  { mine, quiet }: Hearing,
  now: Instant
): Notice {
  const urgent = mine === 1 && row.urgentFrom !== null && row.urgentFrom <= now;
  return {
    id: String(row.id),
    type: row.type,
    title: row.title,
    body: row.body,
    important: row.important === 1,
    sound: row.important === 1 && (!quiet || urgent),
    createdAt: row.createdAt,
    readAt: row.readAt ?? undefined,
    ...(JSON.parse(row.subject) as NoticeSubject),
    changes: row.edits ? editsOf(row).map(changeOf) : undefined,
    replaces: row.replaces ? replacedBy(row).map(String) : undefined,
  };
}

/** Ids that no notice can have become 0, which matches none. */
export const noticeNumber = (id: string): number =>
  /^\d{1,9}$/.test(id) ? Number(id) : 0;

/** The cursor of a list that runs from the newest id back. */
export function idBefore(cursor?: string): number {
  const id = cursor ? noticeNumber(cursor) : 2 ** 31 - 1;
  if (!id) {
    throw badCursor();
  }
  return id;
}
