import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { addPeople } from '../demo/people';
import { hashPassword } from '../src/accounts/passwords';
import { readConfig } from '../src/platform/config';
import { createLogger } from '../src/platform/log';
import { startServer } from '../src/server';

import { clientOf, PASSWORD } from './client';
import { emptyStorage } from './database';

const passwordHash = hashPassword(PASSWORD);

export const filesIn = (folder) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .sort();

/** An answer that the contract does not describe exactly becomes a 500. */
function holdToContract(api) {
  api.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.['2xx'];
    if (schema && reply.statusCode < 300) {
      const sent = JSON.parse(JSON.stringify(payload));
      deepStrictEqual(JSON.parse(JSON.stringify(schema.parse(sent))), sent);
      deepStrictEqual(JSON.parse(reply.serialize(payload)), sent);
    }
    return payload;
  });
}

/** A real server on empty storage, with a clock that the test moves. */
export async function install({
  env = {},
  clock,
  exactAnswers = true,
  ...options
} = {}) {
  const storage = await emptyStorage();
  const settings = { PORT: '0', LOG_LEVEL: 'debug', ...storage.env, ...env };
  let elapsed = 0;
  const site = {
    settings,
    logs: [],
    routes: [],
    now: () => clock() + elapsed,
    /** Moves the clock alone; `runDue` does what has come due. */
    advance: (ms) => void (elapsed += ms),
    runDue: () => site.server.jobs.runDue(),
    write: (job) => site.server.service.write(job),
    rows: (table) =>
      site.server.service.read().db.selectFrom(table).selectAll().execute(),
    async people(count, person = {}) {
      const hash = await passwordHash;
      const people = Array.from({ length: count }, () => ({
        email: `${randomUUID()}@al.ac.leg.br`,
        name: 'Joana Ribeiro',
        passwordHash: hash,
        ...person,
      }));
      const added = await site.write((work) => addPeople(work, people));
      if (person.columns) {
        const ids = added.map(({ userId }) => userId);
        await site.write(({ db }) =>
          db
            .updateTable('users')
            .set(person.columns)
            .where('id', 'in', ids)
            .execute()
        );
      }
      return added.map(({ userId, token }, index) => ({
        ...clientOf(site.url, token),
        userId,
        email: people[index].email,
      }));
    },
    async mails() {
      await site.runDue();
      return filesIn(join(settings.DATA_DIR, 'mail')).map((path) =>
        readFileSync(path, 'utf8')
      );
    },
    launch(overrides = {}) {
      const config = readConfig({ ...settings, ...overrides });
      return startServer(config, {
        ...options,
        clock: site.now,
        log: createLogger(config, { write: (line) => site.logs.push(line) }),
        prepare(api) {
          api.addHook('onRoute', (route) => void site.routes.push(route));
          if (exactAnswers) {
            holdToContract(api);
          }
          options.prepare?.(api, site);
        },
      });
    },
    async restart(whileDown?) {
      await site.server.close();
      await whileDown?.();
      site.server = await site.launch({ PORT: new URL(site.url).port });
    },
    async remove() {
      await site.server.close();
      await storage.remove();
    },
  };
  site.server = await site.launch();
  site.url = `${site.server.url.split(':')[0]}://127.0.0.1:${site.server.service.config.PORT}`;
  return site;
}
