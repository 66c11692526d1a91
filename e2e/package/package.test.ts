// Installs the program outside the checkout, as an operator would, and does
// the main job with it.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../scripts/postgres.mjs';
import {
  ok,
  PASSWORD,
  PROFILE,
  signInThroughPage,
  submitPage,
} from '../../server/test/client';
import { launchBrowser, openTab } from '../browser/browser';
import { completeProfile, fillEventForm } from '../journeys/events';
import { tapThrough } from '../stage';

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

test.each(Object.keys(SOURCES))(
  'installed from %s, it does the main job',
  async (source) => {
    const cwd = mkdtempSync(join(tmpdir(), 'agenda-package-'));
    onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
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
    const env = { PATH: process.env.PATH, PORT: String(await freePort()) };
    const url = `http://127.0.0.1:${env.PORT}`;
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
      await openTab(browser, url),
      await openTab(browser, url),
    ];
    await member.signUp('deputada@example.org');
    await member.choosePhoto();
    await member.see('Remover');
    await completeProfile(member);
    await staff.signIn('equipe@example.org');
    await fillEventForm(staff, 'Encontro Nacional', '2');
    await tapThrough(staff, 'Salvar', 'Salvar e avisar');
    await tapThrough(member, /Novo evento: Encontro Nacional/, 'Inscrever-se');
    await member.see('1/2 inscritos');
    expect([...staff.problems, ...member.problems]).toEqual([]);
  }
);
