import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import {
  clientOf,
  editEvent,
  eventAt,
  items,
  MINUTE,
  ok,
  setPrefs,
  signInThroughPage,
} from './client';
import { connectDevice } from './device';
import { install } from './installation';
import { startSmtp } from './smtp';

/** Monday 03/05/2027, 12:00 in Brasília. */
export const START = Date.parse('2027-05-03T12:00:00-03:00');
export const EVENT_START = Date.parse('2027-05-10T09:00:00-03:00');

/** A server with one staff account and one member. The caller removes it. */
export async function createWorld(options = {}) {
  const site = await install({ clock: () => START, ...options });
  const [staff] = await site.people(1, { isStaff: true, name: 'Equipe' });
  const [member] = await site.people(1);
  return Object.assign(site, {
    staff,
    member,
    stranger: clientOf(site.url),
    publish: (fields?) =>
      ok(staff.post('/staff/events', eventAt(EVENT_START, fields))),
    edit: (event, fields) => editEvent(staff, event, fields),
    connect: (person = member, how?) =>
      connectDevice(site.url, person.token, how),
    inbox: (person = member) => items(person, '/notifications'),
    /** "Estou ciente" on everything pinned, muted or not. */
    async confirm(person = member) {
      const { items: listed, withheld = [] } = await ok(
        person.get('/notifications')
      );
      const ids = [...listed, ...withheld].flatMap(({ id, pinned }) =>
        pinned ? id : []
      );
      await ok(person.post('/notifications/read', { ids }));
    },
    tell: (event, message) =>
      ok(staff.post(`/staff/events/${event.id}/messages`, { message })),
    participants: (event, query = '') =>
      ok(staff.get(`/staff/events/${event.id}/participants${query}`)),
    async secondDevice(person = member) {
      const device = await signInThroughPage(site.url, person.email);
      await setPrefs(device, { pushToken: randomUUID() });
      return device;
    },
    /** Waits for what the sockets have asked the server to write. */
    async settle() {
      for (let round = 0; round < 3; round++) {
        await site.write(async () => undefined);
      }
    },
  });
}

export async function startWorld(options?) {
  const world = await createWorld(options);
  onTestFinished(world.remove);
  return world;
}

/** The same, with a real SMTP server. `smtpOptions` is a query string. */
export async function startMailWorld({ smtpOptions = '', ...options } = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = { SMTP_URL: smtp.url + smtpOptions };
  const world = await startWorld({ env, ...options });
  return Object.assign(world, {
    smtp,
    async mailsAfter(minutes) {
      world.advance(minutes * MINUTE);
      await world.runDue();
      return smtp.mails.splice(0);
    },
  });
}
