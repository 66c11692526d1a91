import { randomUUID } from 'node:crypto';

import {
  type Appointment,
  type AppointmentContent,
  type Page,
  type PageQuery,
  periodProblems,
} from '@agenda/contract';

import { loadUser } from '../accounts/users';
import { mapPage, paginate } from '../platform/database/queries';
import { found, requireValid } from '../platform/errors';
import { requireQuota } from '../platform/quota';
import type { Scope, Work } from '../platform/service';

import type { AgendaTables } from './tables';

type Row = AgendaTables['appointments'];

const MAX_APPOINTMENTS = 5000;
const NOT_FOUND = 'Compromisso não encontrado.';

const contentOf = (
  { cipher }: Scope,
  { startAt, endAt, content }: Row
): AppointmentContent => ({ startAt, endAt, ...cipher.open(content) });

export async function listAppointments(
  scope: Scope,
  userId: number,
  query: PageQuery
): Promise<Page<Appointment>> {
  const { subject } = await loadUser(scope, userId);
  const own = scope.db
    .selectFrom('appointments')
    .selectAll()
    .where('userId', '=', userId);
  return mapPage(
    await paginate(own, ['appointments', 'startAt', 'asc'], query),
    (row) => ({
      id: row.id,
      userId: subject,
      ...contentOf(scope, row),
    })
  );
}

async function save(
  work: Work,
  userId: number,
  id: string,
  content: AppointmentContent
): Promise<Appointment> {
  requireValid(periodProblems(content));
  const { startAt, endAt, ...text } = content;
  const row = { id, userId, startAt, endAt, content: work.cipher.seal(text) };
  await work.db
    .insertInto('appointments')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
  return { id, userId: (await loadUser(work, userId)).subject, ...content };
}

const loadOwn = async (
  { db }: Scope,
  userId: number,
  id: string
): Promise<Row> =>
  found(
    await db
      .selectFrom('appointments')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst(),
    NOT_FOUND
  );

export async function createAppointment(
  work: Work,
  userId: number,
  content: AppointmentContent
): Promise<Appointment> {
  await requireQuota(
    work.db.selectFrom('appointments').where('userId', '=', userId),
    MAX_APPOINTMENTS,
    'compromissos. Exclua alguns antigos para criar outro.'
  );
  return save(work, userId, randomUUID(), content);
}

export const editAppointment = async (
  work: Work,
  userId: number,
  id: string,
  patch: Partial<AppointmentContent>
): Promise<Appointment> =>
  save(work, userId, id, {
    ...contentOf(work, await loadOwn(work, userId, id)),
    ...patch,
  });

export async function deleteAppointment(
  work: Work,
  userId: number,
  id: string
): Promise<void> {
  await loadOwn(work, userId, id);
  await work.db.deleteFrom('appointments').where('id', '=', id).execute();
}
