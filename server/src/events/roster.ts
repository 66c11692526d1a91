// An event's travellers in alphabetical order. Names are encrypted, so they
// are sorted here, once for as long as no traveller or profile changes.
import { compareText, foldText, type Participant } from '@agenda/contract';
import { LRUCache } from 'lru-cache';

import { sharesContact } from '../accounts/consent';
import { perService, type Scope } from '../platform/service';

import { attendanceAt } from './travellers';

const CACHED_TRAVELLERS = 50_000;

export interface Traveller {
  userId: number;
  foldedName: string;
  person: Pick<Participant, 'id' | 'name' | 'office' | 'state' | 'phone'>;
  attendance: Participant['attendance'];
}

interface Roster {
  eventsRevision: string;
  profilesRevision: number;
  travellers: Traveller[];
  counts: Record<'travellers' | 'confirmed' | 'pending', number>;
  /** Their consent does not let staff see whether they know. */
  undisclosed: number[];
}

const rostersOf = perService(
  () =>
    new LRUCache<string, Roster>({
      maxSize: CACHED_TRAVELLERS,
      sizeCalculation: ({ travellers }) => travellers.length + 1,
    })
);

async function loadTravellers(
  { db, cipher, service }: Scope,
  eventId: string,
  known: Traveller[]
): Promise<Traveller[]> {
  const rows = await db
    .selectFrom(attendanceAt(eventId).as('travellers'))
    .selectAll()
    .execute();
  const attendances = new Map<number, Traveller['attendance']>();
  for (const { userId, attendance } of rows) {
    if (attendance !== 'lodging' || !attendances.has(userId)) {
      attendances.set(userId, attendance);
    }
  }
  const knownIds = new Set(known.map(({ userId }) => userId));
  const users = await db
    .selectFrom('users')
    .select(['id', 'subject', 'details', 'consentVersion'])
    .where(
      'id',
      'in',
      service.engine.integers(
        [...attendances.keys()].filter((id) => !knownIds.has(id))
      )
    )
    .execute();
  const added = users.flatMap((user) => {
    if (!user.details) {
      return [];
    }
    const { name, office, state, phone } = cipher.open(user.details);
    const person = {
      id: user.subject,
      name,
      office,
      state,
      phone: sharesContact(user) ? phone : null,
    };
    return { userId: user.id, foldedName: foldText(name), person };
  });
  return [...known, ...added]
    .flatMap(({ userId, foldedName, person }) => {
      const attendance = attendances.get(userId);
      return attendance ? { userId, foldedName, person, attendance } : [];
    })
    .sort(
      (a, b) => compareText(a.person.name, b.person.name) || a.userId - b.userId
    );
}

export async function rosterOf(scope: Scope, eventId: string): Promise<Roster> {
  const revisions = await scope.db
    .selectFrom('meta')
    .select(['eventsRevision', 'profilesRevision'])
    .executeTakeFirstOrThrow();
  const rosters = rostersOf(scope.service);
  const held = rosters.get(eventId);
  const known =
    held?.profilesRevision === revisions.profilesRevision ? held : undefined;
  if (known?.eventsRevision === revisions.eventsRevision) {
    return known;
  }
  const travellers = await loadTravellers(
    scope,
    eventId,
    known?.travellers ?? []
  );
  const count = (wanted: string): number =>
    travellers.filter(({ attendance }) => attendance === wanted).length;
  const roster = {
    ...revisions,
    travellers,
    counts: {
      travellers: travellers.length,
      confirmed: count('confirmed'),
      pending: count('pending'),
    },
    undisclosed: travellers
      .filter(({ person }) => !person.phone)
      .map(({ userId }) => userId),
  };
  rosters.set(eventId, roster);
  return roster;
}
