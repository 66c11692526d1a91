// Installs the program outside the checkout, as an operator would, and does
// the main job with it.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../scripts/postgres.mjs';
import {
  ok,
  PASSWORD,
  PROFILE,
  signInThroughPage,
  signUpCodeIn,
  submitPage,
} from '../../server/test/client';
import { until } from '../../server/test/device';
import { launchBrowser, openTab } from '../browser/browser';
import { completeProfile, fillEventForm } from '../journeys/events';
import { tapThrough } from '../stage';

import { newFolder, startNginx, startPgBouncer } from './gateways';

const SOURCES = {
  'npm pack': (folder) => {
    execFileSync('npm', ['pack', '--pack-destination', folder], {
      stdio: 'pipe',
    });
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz'))
    );
  },
  'a git URL': () => `git+${pathToFileURL(process.cwd())}`,
};

const SETUPS = {
  async alone() {
    const PORT = String(await freePort());
    return { url: `http://127.0.0.1:${PORT}`, settings: { PORT } };
  },
  async 'behind nginx and PgBouncer'(deploy) {
    const site = await startNginx(deploy);
    site.settings.DATABASE_URL = await startPgBouncer(deploy);
    return site;
  },
};

test.each([
  ['npm pack', 'behind nginx and PgBouncer'],
  ['a git URL', 'alone'],
])('installed from %s, it does the main job %s', async (source, setup) => {
  const cwd = newFolder();
  writeFileSync(join(cwd, 'package.json'), '{}');
  execFileSync('npm', ['install', '--no-audit', SOURCES[source](cwd)], {
    cwd,
    stdio: 'pipe',
  });
  const buildTools = ['expo', 'react-native', 'esbuild', 'typescript', 'tsx'];
  expect(
    buildTools.filter((name) => existsSync(join(cwd, 'node_modules', name)))
  ).toEqual([]);

  const bin = join(cwd, 'node_modules/.bin/agenda-legislativa');
  const { url, settings, smtp } = await SETUPS[setup](
    join(cwd, 'node_modules/agenda-legislativa/deploy')
  );
  const env = { PATH: process.env.PATH, ...settings };
  const server = spawn(bin, ['serve'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  onTestFinished(() => void server.kill());
  expect(String((await once(server.stdout, 'data'))[0])).toContain(url);

  const invitation = String(
    execFileSync(bin, ['staff', 'invite', 'equipe@example.org'], { cwd, env })
  );
  await submitPage(invitation.trim(), { password: PASSWORD });
  await ok(
    (await signInThroughPage(url, 'equipe@example.org')).put('/me', PROFILE)
  );

  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const [staff, member] = [
    await openTab(browser, url, { ignoreHTTPSErrors: true }),
    await openTab(browser, url, { ignoreHTTPSErrors: true }),
  ];
  await member.signUp(
    'deputada@example.org',
    () => smtp && until(() => signUpCodeIn(smtp.mails[0].text))
  );
  await member.choosePhoto();
  await member.see('Remover');
  await completeProfile(member);
  await staff.signIn('equipe@example.org');
  await fillEventForm(staff, 'Encontro Nacional', '2');
  await tapThrough(staff, 'Salvar', 'Salvar e avisar');
  await tapThrough(member, /Novo evento: Encontro Nacional/, 'Inscrever-se');
  await member.see('1/2 inscritos');
  expect([...staff.problems, ...member.problems]).toEqual([]);
});
