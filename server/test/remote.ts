// A real server for the app's tests, in a process of its own, with a few extra
// routes that set the scene. It prints its address and ends with its input.
import { rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { install } from './installation';

let fault = {};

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
  control('fault', (next) => void (fault = next));

  api.addHook('onRequest', (request, _reply, done) => {
    const { hang, dropReads } = /^\/(test|app)\//.test(request.url)
      ? {}
      : fault;
    if (dropReads && request.method === 'GET') {
      request.raw.socket.destroy();
    } else if (!hang) {
      done();
    }
  });
  api.addHook('onSend', async (request) => {
    if (`${request.method} ${request.url}` === fault.loseAnswerTo) {
      request.raw.socket.destroy();
    }
  });
}

const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));
const site = await install({ clock: Date.now, prepare, webRoot });
process.stdout.write(site.url);
process.stdin.resume().on('end', () => {
  rmSync(site.settings.DATA_DIR, { recursive: true, force: true });
  process.exit();
});
