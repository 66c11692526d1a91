import type { ReadInput } from '@agenda/contract';
import { sql } from 'kysely';

import type { Viewer } from '../platform/http/api';
import type { Work } from '../platform/service';

import { unreadCountOf } from './inbox';
import { noticeNumber } from './present';
import { markRead, markReceived, unreadOfMembers } from './progress';
import { asFlag, isInInbox, isPinnedAt } from './rules';
import { signalMembers } from './signals';

export async function receiveNotices(
  work: Work,
  { userId }: Viewer,
  ids: string[]
): Promise<void> {
  for (const id of ids) {
    await markReceived(work, noticeNumber(id), [userId]);
  }
}

export async function readNotices(
  work: Work,
  { userId, sessionId }: { userId: number; sessionId?: number },
  { ids = [], through = '' }: ReadInput
): Promise<{ unreadCount: number }> {
  const named = work.service.engine.integers(ids.map(noticeNumber));
  const isPinned = isPinnedAt(work.now);
  const unread = await unreadOfMembers(work.db)
    .select(['noticeId', 'subjectId', asFlag(isInInbox).as('sent')])
    .where('prefs.userId', '=', userId)
    .where(
      sql<boolean>`case when ${isPinned} then "noticeId" in ${named}
        else ${isInInbox} and ("noticeId" in ${named} or "noticeId" <= ${noticeNumber(through)}) end`
    )
    .execute();
  for (const notice of unread) {
    await markRead(work, notice, userId);
  }
  await signalMembers(work, unread.length ? [userId] : [], {
    exceptSessionId: sessionId,
  });
  return { unreadCount: await unreadCountOf(work, userId) };
}
