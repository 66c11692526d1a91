import { writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';

import axios from 'axios';
import { expect, test } from 'vitest';

import { selfSignedCertificate } from '../../test/certificate';
import { eventAt } from '../../test/client';
import { openSocket } from '../../test/device';
import { expectRefusal, newSettings } from '../../test/program';
import { EVENT_START, startWorld } from '../../test/world';
import { MIN_SHARED_WRITES } from '../notifications/push/parallelWrite';
import { readConfig, requireSafeExposure } from '../platform/config';

const PUBLIC_URL = 'https://agenda.example.org';
const COMPLETE = {
  TRUSTED_PROXY: '127.0.0.1',
  PUBLIC_URL,
  SMTP_URL: 'smtp://127.0.0.1:2525',
  CONTROLLER_NAME: 'Associação',
  DPO_NAME: 'Encarregada',
  DPO_EMAIL: 'dpo@example.org',
};
const FROM_PROXY = { 'x-forwarded-proto': 'https' };

test.each(Object.keys(COMPLETE))('serving beyond loopback needs %s', (name) => {
  const check = (env) => () =>
    requireSafeExposure(readConfig({ HOST: '0.0.0.0', ...env }));
  expect(check(COMPLETE)).not.toThrow();
  expect(check({ ...COMPLETE, [name]: '' })).toThrow(name);
});

test('the command names all that is missing in one line', async () => {
  await expectRefusal(
    { ...(await newSettings()), PUBLIC_URL },
    ['serve'],
    /HTTPS.*SMTP_URL, CONTROLLER_NAME, DPO_NAME, DPO_EMAIL/
  );
});

test('with a certificate, the API and a large fan-out are served over TLS', async () => {
  const { cert, key } = selfSignedCertificate();
  const { DATA_DIR } = await newSettings();
  const env = {
    TLS_CERT_FILE: join(DATA_DIR, 'cert'),
    TLS_KEY_FILE: join(DATA_DIR, 'key'),
  };
  writeFileSync(env.TLS_CERT_FILE, cert);
  writeFileSync(env.TLS_KEY_FILE, key);
  const world = await startWorld({ env });
  const members = await world.people(MIN_SHARED_WRITES);
  const phones = await Promise.all(
    members.map((member) => world.connect(member, { ca: cert }))
  );

  const { headers } = await axios.post(
    `${world.url}/staff/events`,
    eventAt(EVENT_START),
    {
      httpsAgent: new Agent({ ca: cert }),
      headers: { authorization: `Bearer ${world.staff.token}` },
      proxy: false,
    }
  );
  expect(headers['strict-transport-security']).toContain('max-age');
  for (const notices of await Promise.all(phones.map(({ flush }) => flush()))) {
    expect(notices).toMatchObject([{ type: 'event_created' }]);
  }
  await expect(
    fetch(`${world.url.replace('https', 'http')}/health`)
  ).rejects.toThrow();
});

test('behind a proxy, only what it received over HTTPS is served', async () => {
  const world = await startWorld({
    env: { PUBLIC_URL, TRUSTED_PROXY: '127.0.0.0/8' },
  });
  const url = world.url.replace('https', 'http');
  const status = async (path, headers) =>
    (
      await fetch(url + path, {
        headers: { authorization: `Bearer ${world.member.token}`, ...headers },
      })
    ).status;

  expect(await status('/events', FROM_PROXY)).toBe(200);
  const { socket } = await openSocket(url, { headers: FROM_PROXY });
  socket.close();
  for (const headers of [{}, { 'x-forwarded-proto': 'https, http' }]) {
    expect(await status('/events', headers)).toBe(403);
    await expect(openSocket(url, { headers })).rejects.toThrow('403');
  }
  expect(await status('/health', {})).toBe(200);
});

test('the header counts only when it comes from the proxy', async () => {
  const world = await startWorld({ env: { TRUSTED_PROXY: '127.0.0.9' } });
  expect((await world.member.get('/events', FROM_PROXY)).status).toBe(403);
  await expect(openSocket(world.url, { headers: FROM_PROXY })).rejects.toThrow(
    '403'
  );
});
