import { randomUUID } from 'node:crypto';

import type {
  Page,
  PageQuery,
  Ticket,
  TicketInput,
  TicketStatus,
} from '@agenda/contract';
import type { SelectQueryBuilder } from 'kysely';

import { presentRequester } from '../accounts/profile';
import type { User } from '../accounts/users';
import { announce } from '../notifications/dispatcher';
import { mapPage, paginate } from '../platform/database/queries';
import type { Tables } from '../platform/database/tables';
import { conflict, found } from '../platform/errors';
import { requireQuota } from '../platform/quota';
import type { Scope, Work } from '../platform/service';

const MAX_OPEN_TICKETS = 50;

type Row = Tables['tickets'] &
  Pick<User, 'subject' | 'details' | 'consentVersion'>;

const ticketRows = ({
  db,
}: Scope): SelectQueryBuilder<Tables, 'tickets' | 'users', Row> =>
  db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .selectAll('tickets')
    .select(['subject', 'details', 'consentVersion']);

const present = (scope: Scope, row: Row): Ticket => ({
  id: row.id,
  userId: row.subject,
  member: presentRequester(scope, row),
  ...scope.cipher.open(row.content),
  reply: row.reply && scope.cipher.open(row.reply),
  status: row.status,
  createdAt: row.createdAt,
});

export async function listTickets(
  scope: Scope,
  query: PageQuery & { userId?: number; status?: TicketStatus }
): Promise<Page<Ticket>> {
  const { userId, status } = query;
  const tickets = ticketRows(scope)
    .$if(userId !== undefined, (all) => all.where('userId', '=', userId ?? 0))
    .$if(status !== undefined, (all) =>
      all.where('status', '=', status ?? 'open')
    );
  // Whoever has waited longest for an answer comes first.
  const page = await paginate(
    tickets,
    ['tickets', 'createdAt', status === 'open' ? 'asc' : 'desc'],
    query
  );
  return mapPage(page, (row) => present(scope, row));
}

/** With `ownerId`, another member's ticket is not found. */
async function loadTicket(
  scope: Scope,
  id: string,
  ownerId?: number
): Promise<Row> {
  const row = await ticketRows(scope)
    .where('tickets.id', '=', id)
    .executeTakeFirst();
  return found(
    ownerId === undefined || row?.userId === ownerId ? row : undefined,
    'Chamado não encontrado.'
  );
}

export const readTicket = async (
  scope: Scope,
  id: string,
  ownerId?: number
): Promise<Ticket> => present(scope, await loadTicket(scope, id, ownerId));

export async function openTicket(
  work: Work,
  userId: number,
  input: TicketInput
): Promise<Ticket> {
  await requireQuota(
    work.db
      .selectFrom('tickets')
      .where('userId', '=', userId)
      .where('status', '=', 'open'),
    MAX_OPEN_TICKETS,
    'chamados sem resposta. Aguarde o retorno da associação.'
  );
  const id = randomUUID();
  await work.db
    .insertInto('tickets')
    .values({
      id,
      userId,
      status: 'open',
      createdAt: work.now,
      content: work.cipher.seal(input),
    })
    .execute();
  return readTicket(work, id);
}

// A notice shows on the lock screen, so it quotes nothing of the ticket.
const NOTICES = {
  replied: {
    title: 'O suporte respondeu',
    body: 'Abra o seu chamado para ler a resposta.',
  },
  closed: {
    title: 'Chamado encerrado',
    body: 'Se ainda precisar de ajuda, abra outro em Suporte.',
  },
};

/** Replies, closes, or both. Closing again changes nothing and tells nobody. */
export async function settleTicket(
  work: Work,
  authorId: number,
  id: string,
  { status, reply }: { status: 'answered' | 'closed'; reply?: string }
): Promise<Ticket> {
  const row = await loadTicket(work, id);
  const before = present(work, row);
  const newReply = reply === before.reply ? undefined : reply;
  if ((newReply || status === 'answered') && before.status !== 'open') {
    throw conflict('Este chamado já foi respondido ou encerrado.');
  }
  if (before.status === 'closed') {
    return before;
  }
  await work.db
    .updateTable('tickets')
    .set({ status, reply: newReply ? work.cipher.seal(newReply) : undefined })
    .where('id', '=', id)
    .execute();
  await announce(work, {
    type: 'ticket_replied',
    subject: { ticketId: id },
    onlyFor: row.userId,
    authorId,
    content: {
      ...NOTICES[newReply ? 'replied' : 'closed'],
      important: before.status === 'open',
    },
  });
  return readTicket(work, id);
}
