// Who may have seen what. It is recorded behind the answer or the push, so no
// read waits for the writer; what arrives too late is made good in `doubts`.
import type { NoticeType } from '@agenda/contract';

import { prepared } from '../platform/database/queries';
import {
  perService,
  type Scope,
  type Service,
  type Work,
} from '../platform/service';

import { assumeSeen } from './doubts';
import { AS_SEEN, isAt } from './progress';

interface Sighting {
  noticeIds: number[];
  userIds: number[];
  /** The notices themselves, or only the records that they are about. */
  of: 'notice' | 'subject';
}

export async function recordSighting(
  work: Work,
  { noticeIds, userIds, of }: Sighting
): Promise<void> {
  const { db, service } = work;
  await db
    .updateTable('unread')
    .set(of === 'notice' ? { ...AS_SEEN, shown: 1 } : AS_SEEN)
    .where(isAt(work, noticeIds, userIds))
    .where('shown', '=', 0)
    .execute();
  const overtaken = await db
    .selectFrom('notices')
    .select(['id', 'threadId'])
    .where('id', 'in', service.engine.integers(noticeIds))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('notices as later')
          .select('id')
          .whereRef('later.threadId', '=', 'notices.threadId')
          .whereRef('later.id', '>', 'notices.id')
      )
    )
    .execute();
  for (const { id, threadId } of overtaken) {
    await assumeSeen(work, threadId, id, userIds);
  }
}

class Sightings {
  #unrecorded = new Map<
    string,
    Omit<Sighting, 'userIds'> & { members: Set<number> }
  >();
  #queued = false;

  constructor(private readonly service: Service) {}

  note(sighting: Sighting): void {
    if (sighting.noticeIds.length && sighting.userIds.length) {
      this.#hold(sighting);
      if (!this.#queued) {
        this.record().catch((err: unknown) =>
          this.service.log.warn({ err }, 'sightings not recorded; will retry')
        );
      }
    }
  }

  /** Stores all noted so far, then runs `job` in the same write. */
  async record(job?: (work: Work) => Promise<unknown>): Promise<void> {
    let taken: Sighting[] = [];
    this.#queued = true;
    try {
      await this.service.write(async (work) => {
        this.#queued = false;
        taken = Array.from(
          this.#unrecorded.values(),
          ({ members, ...seen }) => ({
            ...seen,
            userIds: [...members],
          })
        );
        this.#unrecorded.clear();
        for (const sighting of taken) {
          await recordSighting(work, sighting);
        }
        await job?.(work);
      });
    } catch (error) {
      this.#queued = false;
      taken.forEach((sighting) => this.#hold(sighting));
      throw error;
    }
  }

  #hold({ noticeIds, userIds, of }: Sighting): void {
    const key = `${of},${noticeIds.join()}`;
    const members = this.#unrecorded.get(key)?.members ?? new Set();
    userIds.forEach((userId) => members.add(userId));
    this.#unrecorded.set(key, { noticeIds, of, members });
  }
}

export const sightingsOf = perService((service) => new Sightings(service));

const selectUnseen = prepared((db, by: { userId: number; type: NoticeType }) =>
  db
    .selectFrom('threads')
    .crossJoin('unread')
    .crossJoin('notices')
    .select(['subjectId', 'firstId', 'noticeId', 'version'])
    .where('threads.userId', 'is', null)
    .where('threads.type', '=', by.type)
    .whereRef('unread.threadId', '=', 'threads.id')
    .where('unread.userId', '=', by.userId)
    .where('unseenSince', 'is not', null)
    .whereRef('notices.id', '=', 'unread.noticeId')
);

/** Reading a record shows its new values as surely as its notice does. */
export async function noteSubjectsShown(
  { db, service }: Scope,
  userId: number,
  type: NoticeType,
  subjects: readonly { id: string; version: number }[]
): Promise<void> {
  const unseen = await selectUnseen(db, { userId, type });
  const noticeIds = unseen.flatMap(
    ({ subjectId, firstId, noticeId, version }) => {
      const shown = subjects.find(({ id }) => id === subjectId);
      if (!shown) {
        return [];
      }
      // An edit may have come between reading the record and this query.
      const earlier = firstId < noticeId ? firstId : [];
      return shown.version >= (version ?? 0) ? noticeId : earlier;
    }
  );
  sightingsOf(service).note({ noticeIds, userIds: [userId], of: 'subject' });
}
