// A day before an event, those confirmed are told again when and where it is.
import { DAY_MS, shift, whenAndWhere } from '@agenda/contract';

import { announce } from '../notifications/dispatcher';
import { mailAgain } from '../notifications/mail/escalation';
import { pinsOf } from '../notifications/pins';
import { groupBy } from '../platform/batch';
import type { Work } from '../platform/service';

import { type SharedEvent, toEvent } from './store';

async function remind(work: Work, event: SharedEvent): Promise<void> {
  const rows = await work.db
    .selectFrom('registrations')
    .innerJoin('prefs', 'prefs.userId', 'registrations.userId')
    .select('prefs.userId')
    .where('eventId', '=', event.id)
    .where('status', '=', 'confirmed')
    .where('reminders', '=', 1)
    .execute();
  const confirmed = rows.map(({ userId }) => userId);
  const pins = (await pinsOf(work, event.id, confirmed)).filter(
    ({ wanted }) => wanted
  );
  const pinsByMember = groupBy(pins, ({ userId }) => userId);
  const byLead = groupBy(confirmed, (userId) =>
    pinsByMember
      .get(userId)
      ?.map(({ content }) => content.body)
      .join('\n')
  );
  for (const [lead, among] of byLead) {
    await announce(work, {
      type: 'event_reminder',
      subject: { eventId: event.id },
      among,
      content: {
        title: `Lembrete: ${event.title}`,
        body: (lead ? `${lead}\n` : '') + whenAndWhere(event),
        important: true,
      },
    });
  }
  await mailAgain(work, 'reminder', pins);
}

export async function sendReminders(work: Work): Promise<void> {
  const { db, now } = work;
  const due = await db
    .selectFrom('events')
    .innerJoin('announcedEvents', 'eventId', 'events.id')
    .selectAll('events')
    .where('startAt', '>', now)
    .where('startAt', '<=', shift(now, DAY_MS))
    .whereRef('remindedFor', '!=', 'startAt')
    .execute();
  for (const event of due) {
    await remind(work, toEvent(event));
    await db
      .updateTable('announcedEvents')
      .set({ remindedFor: event.startAt })
      .where('eventId', '=', event.id)
      .execute();
  }
}
