// What staff do to events.
import { randomUUID } from 'node:crypto';

import {
  ACTIVE_STATUSES,
  changedFields,
  type EventContent,
  type EventPatch,
  eventProblems,
  formatCount,
} from '@agenda/contract';

import { flag } from '../platform/database/queries';
import { conflict, requireValid } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { announceEventChange, type EventChange } from './notices';
import { confirmWaiting, recountSeats } from './registrations';
import { loadEvent, touchEvents } from './store';

const STAFF = { isStaff: true };

export function planCreation(
  authorId: number,
  content: EventContent
): EventChange {
  requireValid(eventProblems(content));
  if (content.status === 'cancelled') {
    requireValid({ status: 'Um evento novo não pode nascer cancelado.' });
  }
  return { after: { ...content, id: randomUUID() }, authorId };
}

/** Checks an edit without making it. Null means that nothing would change. */
export async function planEdit(
  scope: Scope,
  authorId: number,
  id: string,
  { version, message, ...fields }: EventPatch
): Promise<EventChange | null> {
  const before = await loadEvent(scope, id, STAFF);
  const changes = changedFields<EventContent>(before, fields);
  if (!Object.keys(changes).length) {
    // With an older version it is a repeat, whose message has gone.
    if (message && version === before.version) {
      requireValid({
        message:
          'Nada mudou no evento. Para mandar só a mensagem, use Enviar aviso aos inscritos.',
      });
    }
    return null;
  }
  if (version !== before.version) {
    throw conflict(
      'Outra pessoa alterou este evento enquanto você editava.',
      'version'
    );
  }
  if (before.status === 'cancelled') {
    throw conflict('Um evento cancelado não pode ser alterado.');
  }
  if (changes.status === 'draft') {
    throw conflict('Um evento publicado não volta a ser rascunho.', 'status');
  }
  if (changes.status === 'cancelled' && before.status === 'draft') {
    throw conflict('Um rascunho não é cancelado: exclua-o.', 'status');
  }
  if (changes.status === 'cancelled' && before.endAt <= scope.now) {
    throw conflict(
      'Este evento já terminou e não pode ser cancelado. Se a data está errada, corrija-a primeiro.',
      'status'
    );
  }
  const after = { ...before, ...changes };
  requireValid(eventProblems(after));
  if (after.capacity < before.registeredCount) {
    throw conflict(
      `As vagas não podem ficar abaixo das inscrições confirmadas (${formatCount(before.registeredCount)}).`,
      'capacity'
    );
  }
  return { before, after, authorId, message };
}

export async function saveEvent(
  work: Work,
  change: EventChange
): Promise<void> {
  const { before, after } = change;
  const row = {
    ...after,
    requiresApproval: flag(after.requiresApproval),
    updatedAt: work.now,
  };
  if (before) {
    await work.db
      .updateTable('events')
      .set((eb) => ({ ...row, version: eb('version', '+', 1) }))
      .where('id', '=', after.id)
      .execute();
  } else {
    await work.db.insertInto('events').values(row).execute();
  }
  await touchEvents(work);
  await announceEventChange(work, change);
  if (after.status === 'cancelled') {
    await work.db
      .updateTable('registrations')
      .set({ status: 'cancelled', endedBy: 'event' })
      .where('eventId', '=', after.id)
      .where('status', 'in', ACTIVE_STATUSES)
      .execute();
    await recountSeats(work, after.id);
  } else if (before?.requiresApproval && !after.requiresApproval) {
    await confirmWaiting(work, after.id);
  }
}

export async function deleteDraft(work: Work, id: string): Promise<void> {
  if ((await loadEvent(work, id, STAFF)).status !== 'draft') {
    throw conflict(
      'Um evento publicado não pode ser excluído. Cancele-o, para que os associados sejam avisados.'
    );
  }
  await work.db.deleteFrom('events').where('id', '=', id).execute();
  await touchEvents(work);
}
