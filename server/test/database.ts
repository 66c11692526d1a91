import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement) {
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** Settings for an empty data folder and database, on the engine under test. */
export async function emptyStorage() {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'agenda-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), {
      pathname: name,
    }).href;
  }
  return {
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (onPostgres) {
        await administer(`drop database ${name} with (force)`);
      }
    },
  };
}
