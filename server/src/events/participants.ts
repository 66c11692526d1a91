import {
  foldText,
  type ParticipantPage,
  type ParticipantQuery,
  type PhonedInput,
} from '@agenda/contract';

import { idBefore, noticeNumber } from '../notifications/present';
import {
  countAware,
  type Reach,
  reachOf,
  setPhoned,
  unawareOf,
} from '../notifications/reach';
import { found } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { rosterOf } from './roster';
import { loadEvent } from './store';

const NOTHING_TO_TELL: Reach = { reach: null, reason: null, phoned: false };

export async function listParticipants(
  scope: Scope,
  eventId: string,
  { filter, search, cursor, limit }: ParticipantQuery
): Promise<ParticipantPage> {
  await loadEvent(scope, eventId, { isStaff: true });
  const { travellers, counts, undisclosed } = await rosterOf(scope, eventId);
  const { noticeId, ...awareness } = await countAware(
    scope,
    eventId,
    undisclosed
  );
  let listed = travellers;
  if (filter === 'unaware') {
    // Nobody may be taken to know just because staff cannot see it.
    const unaware = new Set([
      ...(await unawareOf(scope, eventId)),
      ...undisclosed,
    ]);
    listed = listed.filter(({ userId }) => unaware.has(userId));
  }
  for (const word of foldText(search).split(' ').filter(Boolean)) {
    listed = listed.filter(({ foldedName }) => foldedName.includes(word));
  }
  const start = cursor ? idBefore(cursor) : 0;
  const page = listed.slice(start, start + limit);
  const disclosed = page.filter(({ person }) => person.phone);
  const reach = await reachOf(
    scope,
    eventId,
    disclosed.map(({ userId }) => userId)
  );
  return {
    items: page.map(({ userId, person, attendance }) => ({
      ...person,
      attendance,
      ...(reach.get(userId) ?? NOTHING_TO_TELL),
    })),
    nextCursor: start + limit < listed.length ? String(start + limit) : null,
    counts: { ...counts, ...awareness, undisclosed: undisclosed.length },
    noticeId: noticeId ? String(noticeId) : null,
  };
}

export async function markPhoned(
  work: Work,
  eventId: string,
  { participantId, noticeId, phoned }: PhonedInput
): Promise<void> {
  const user = await work.db
    .selectFrom('users')
    .select('id')
    .where('subject', '=', participantId)
    .executeTakeFirst();
  await setPhoned(work, {
    subjectId: eventId,
    userId: found(user, 'Participante não encontrado.').id,
    noticeId: noticeNumber(noticeId),
    phoned,
  });
}
