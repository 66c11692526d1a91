// A real server for the app's tests, behind a proxy in a process of its own, with
// routes that set the scene. It prints its address and ends with its input.
import { rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { takeBackup } from './backups';
import { install } from './installation';
import { startProxy } from './proxy';

const proxy = await startProxy();
let restore;

function prepare(api, site) {
  const control = (name, handler) =>
    api.post(
      `/test/${name}`,
      { config: { access: 'public' } },
      async ({ body }) => (await handler(body)) ?? {}
    );
  // The stand-in sign-in: a ready token and profile.
  control('person', async (person) => (await site.people(1, person))[0]);
  control('advance', ({ ms }) => site.advance(ms));
  control('mails', () => site.mails());
  control('run-due', () => site.runDue());
  // A file where the mail folder should be.
  control('break-mail', () =>
    writeFileSync(`${site.settings.DATA_DIR}/mail`, '')
  );
  control('rows', ({ table }) => site.rows(table));
  control('backup', () => void (restore = takeBackup(site)));
  // Stopping waits for this very request.
  control('restore', () => void setImmediate(restore));
  control('fault', proxy.setFault);
}

const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));
const site = await install({
  clock: Date.now,
  prepare,
  webRoot,
  env: { PUBLIC_URL: proxy.url },
});
proxy.target = { port: site.server.service.config.PORT, now: site.now };
process.stdout.write(proxy.url);
process.stdin.resume().on('end', () => {
  rmSync(site.settings.DATA_DIR, { recursive: true, force: true });
  process.exit();
});
