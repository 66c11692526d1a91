// The scene of a journey: a real server, its staff, and the calls they make.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  clientOf,
  DAY,
  editEvent,
  eventAt,
  ok,
  register,
} from '../server/test/client';

export { eventually } from './wait';

export const HOME_ZONE = 'America/Sao_Paulo';
const BRASILIA = new Intl.DateTimeFormat('sv', { timeZone: HOME_ZONE });

/** A time as a device in this zone shows it. */
export const zoneLabeller = (zone) => (time) =>
  zone === HOME_ZONE ? time : `${time} (horário de Brasília)`;

/** The Brasília day that is `days` from today, as the API and as people write it. */
export function dayIn(days) {
  const iso = BRASILIA.format(Date.now() + days * DAY);
  const spoken = new Date(`${iso}T12:00Z`).toLocaleDateString('pt-BR', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const typed = iso.split('-').reverse().join('/');
  const weekday = 'Dom Seg Ter Qua Qui Sex Sáb'.split(' ')[
    new Date(iso).getUTCDay()
  ];
  return { iso, spoken, typed, withWeekday: `${weekday}, ${typed}` };
}

export const nineOClockIn = (days) =>
  Date.parse(`${dayIn(days).iso}T09:00:00-03:00`);

export async function openStage(root) {
  const server = spawn(
    process.execPath,
    ['--import=tsx', 'server/test/remote.ts'],
    {
      cwd: root,
      stdio: ['pipe', 'pipe', 'inherit'],
      env: { ...process.env, TEST_DATABASE_URL: '' },
    }
  );
  const url = String((await once(server.stdout, 'data'))[0]);
  const control = (name, body = {}) =>
    ok(clientOf(url).post(`/test/${name}`, body));
  async function person(details?) {
    const { token, email } = await control('person', details);
    return { ...clientOf(url, token), email };
  }
  const staff = await person({ isStaff: true, name: 'Carla Equipe' });
  return {
    url,
    staff,
    person,
    publish: (fields?) =>
      ok(staff.post('/staff/events', eventAt(nineOClockIn(10), fields))),
    edit: (event, fields) => editEvent(staff, event, fields),
    advance: (ms) => control('advance', { ms }),
    mails: () => control('mails'),
    async stallMail() {
      await control('break-mail');
      await ok(staff.post('/auth/password-reset'));
      await control('run-due');
    },
    runDue: () => control('run-due'),
    rows: (table) => control('rows', { table }),
    backUp: () => control('backup'),
    beginRestore: () => control('restore'),
    fault: (fault) => control('fault', fault),
    async close() {
      server.stdin.end();
      await once(server, 'exit');
    },
  };
}

export async function tapThrough(app, ...names) {
  for (const name of names) {
    await app.tap(name);
  }
}

export async function seeAll(app, ...texts) {
  for (const text of texts) {
    await app.see(text);
  }
}

export async function fillAll(app, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await app.fill(label, text);
  }
}

/**
 * A new member, signed in on a new phone and looking at Início. The start's own
 * loading is over, so only a push or a poll can bring what happens next.
 */
export async function memberOnPhone(
  stage,
  { permission = 'granted', pollMs, system, registeredFor, ...person } = {}
) {
  const member = await stage.person(person);
  await (registeredFor && ok(register(member, registeredFor)));
  const app = await stage.phone({ permission, pollMs, system });
  await app.signIn(member.email);
  await app.see(/^Olá/);
  await (permission === 'granted' ? app.listening() : app.settled());
  return { member, app };
}

export const staffOnPhone = (stage) => memberOnPhone(stage, { isStaff: true });

export async function travellerOnPhone(stage, options?) {
  const event = await stage.publish();
  return {
    event,
    ...(await memberOnPhone(stage, { ...options, registeredFor: event })),
  };
}
