// Messages to an event's travellers.
import { formatCount } from '@agenda/contract';

import { spendAttempt } from '../accounts/attempts';
import { announce } from '../notifications/dispatcher';
import { mailAgain } from '../notifications/mail/escalation';
import { pinsOf } from '../notifications/pins';
import { countAware, unawareOf } from '../notifications/reach';
import type { Announcement } from '../notifications/types';
import { conflict } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { loadEvent, type SharedEvent, toEvent } from './store';
import { travellersOf } from './travellers';
import { restatement, spanOf, staffNotice } from './wording';

async function loadComing(scope: Scope, eventId: string): Promise<SharedEvent> {
  const event = await loadEvent(scope, eventId, { isStaff: true });
  if (event.status === 'draft' || event.endAt <= scope.now) {
    throw conflict(
      'Só um evento publicado que ainda não terminou recebe avisos.'
    );
  }
  return event;
}

export async function messageFor(
  scope: Scope,
  authorId: number,
  eventId: string,
  message: string
): Promise<Announcement> {
  const event = await loadComing(scope, eventId);
  const attendees = await travellersOf(scope, eventId);
  return {
    type: 'event_message',
    subject: { eventId },
    authorId,
    attendees,
    among: attendees,
    content: staffNotice(event, message),
  };
}

/** Rings and mails those who do not know yet. Resolves to what staff are told. */
export async function resend(work: Work, eventId: string): Promise<string> {
  const event = await loadComing(work, eventId);
  const pins = (
    await pinsOf(work, eventId, await unawareOf(work, eventId))
  ).filter(({ wanted }) => wanted);
  const attendees = [...new Set(pins.map(({ userId }) => userId))];
  if (!attendees.length) {
    throw conflict(
      'Não há a quem reenviar: todos estão cientes ou desativaram os avisos.'
    );
  }
  const { noticeId } = await countAware(work, eventId, []);
  await spendAttempt(work, 'resendsPerNotice', String(noticeId));
  await announce(work, {
    type: 'event_message',
    subject: { eventId },
    attendees,
    among: attendees,
    // It quotes nothing, so no later change can make it wrong.
    content: {
      title: `Aviso sem confirmação: ${event.title}`,
      body: 'Há um aviso importante sobre este evento. Leia-o e toque em Estou ciente.',
      important: true,
      ...spanOf(event),
    },
  });
  await mailAgain(work, 'resend', pins);
  return `Aviso reenviado a ${formatCount(attendees.length)} ${attendees.length > 1 ? 'pessoas' : 'pessoa'}`;
}

/** After a restore, travellers may know of a change that the data has lost. */
export async function restateComingEvents(work: Work): Promise<void> {
  const coming = await work.db
    .selectFrom('events')
    .selectAll()
    .where('status', 'in', ['open', 'closed'])
    .where('endAt', '>', work.now)
    .orderBy('startAt', 'desc')
    .execute();
  for (const event of coming) {
    const attendees = await travellersOf(work, event.id);
    if (attendees.length) {
      await announce(work, {
        ...restatement(toEvent(event)),
        attendees,
        among: attendees,
      });
    }
  }
}
