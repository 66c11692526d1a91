// Drives the web build in Chromium. mobile/test/phone.tsx has the same verbs.
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

import { PASSWORD } from '../../server/test/client';
import { photo } from '../../server/test/photos';
import { logVerbs, newLog } from '../log';
import { eventually, PATIENCE_MS } from '../wait';

import { setHidden, watchPage } from './watchPage';

const ROLES = ['button', 'tab', 'link', 'checkbox', 'switch'];
/** A banner may cover a control for this long. */
const BANNER_MS = 8000;

export function launchBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
      join(folder, name)
    )
  );
  return chromium.launch({
    executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
    args: ['--disable-quic', '--disable-background-networking'],
  });
}

export async function openTab(
  browser,
  url,
  {
    permission = 'granted',
    pollMs = null,
    system,
    watched = true,
    width = 390,
    height = 800,
    ...options
  } = {}
) {
  const context = await browser.newContext({
    viewport: { width, height },
    locale: 'pt-BR',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const problems = [];
  context.on('weberror', (error) => problems.push(error.error().stack));
  context.on('request', (request) => {
    if (
      !/^(data|blob):/.test(request.url()) &&
      new URL(request.url()).origin !== url
    ) {
      problems.push(`contacted ${request.url()}`);
    }
  });
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) {
      problems.push(message.text());
    }
  });
  // A browser with no network still has the app's own files, as a phone does.
  // A page served that way has no address, so Chromium takes it for a public
  // site, which needs this permission to open a socket to loopback.
  await context.grantPermissions(['local-network-access'], { origin: url });
  let online = true;
  await context.route(`${url}/app/**`, (route) => {
    const file = new URL(route.request().url()).pathname.replace(
      '/app/',
      'dist/web/'
    );
    return online
      ? route.fallback()
      : route.fulfill({
          path: file.includes('.') ? file : 'dist/web/index.html',
        });
  });
  const page = await context.newPage();
  const log = newLog();
  await page.exposeFunction('record', ([name, ...args]) => log[name](...args));
  if (watched) {
    await page.addInitScript(watchPage, { ...system, settings: { pollMs } });
  }
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).host !== new URL(url).host) {
      problems.push(`contacted ${socket.url()}`);
    }
  });

  const devtools = await browser.newBrowserCDPSession();
  const { targetInfo } = await (
    await context.newCDPSession(page)
  ).send('Target.getTargetInfo');
  const setPermission = (state) =>
    devtools.send('Browser.setPermission', {
      origin: url,
      browserContextId: targetInfo.browserContextId,
      permission: { name: 'notifications' },
      setting: state === 'undetermined' ? 'prompt' : state,
    });
  await setPermission(permission);
  await page.goto(url);

  // Screens underneath stay in the page, hidden from readers.
  const showing = (locator) =>
    locator
      .and(page.locator(':not([aria-hidden=true] *):not([inert] *)'))
      .filter({ visible: true });
  const control = (name) =>
    showing(
      ROLES.flatMap((role) => [
        page.getByRole(role, { name, exact: true }),
        page
          .getByRole(role)
          .filter({ has: page.getByText(name, { exact: true }) }),
      ]).reduce((a, b) => a.or(b))
    )
      // A sheet covers the rest.
      .and(page.locator('[aria-modal] *, body:not(:has([aria-modal])) *'))
      .first();
  const field = (label) =>
    showing(page.getByLabel(label, { exact: true })).first();
  const text = (words) =>
    showing(
      page
        .getByText(words, { exact: true })
        .or(page.getByLabel(words, { exact: true }))
    );

  async function enter(button, email, password, readCode?) {
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      control(button).click(),
    ]);
    await popup.getByLabel('E-mail').fill(email);
    let last = popup.getByLabel('Senha', { exact: true });
    await last.fill(password);
    if (button === 'Criar conta') {
      await last.press('Enter');
      last = popup.getByLabel('Código');
      await last.fill(
        await (readCode?.() ?? popup.getByText(/^\d{6}$/).textContent())
      );
    }
    await Promise.all([
      popup.waitForEvent('close'),
      last.press('Enter').catch(() => undefined),
    ]);
  }

  return {
    page,
    problems,
    ...logVerbs(log, {
      // The page's reports arrive in order, so they are in before this answer.
      flush: () => page.evaluate('0'),
      ping: () => page.evaluate('pushLink.send(\'{"type":"ping"}\')'),
    }),
    moveTo: (state) => page.evaluate(setHidden, state !== 'active'),
    setClockAhead: (ms) => page.clock.setSystemTime(Date.now() + ms),
    async tap(name) {
      await control(name).waitFor();
      await control(name).click({ timeout: PATIENCE_MS + BANNER_MS });
    },
    isDisabled: (name) => control(name).isDisabled(),
    fill: (label, value) => field(label).fill(value),
    pick: (label, option) => field(label).selectOption({ label: option }),
    valueOf: (label) => field(label).inputValue(),
    see: (words, timeout?) => text(words).first().waitFor({ timeout }),
    shows: async (words) => (await text(words).count()) > 0,
    seeNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    seePhoto: () =>
      page
        .locator('img[src^="data:image/jpeg"]')
        .first()
        .waitFor({ state: 'attached' }),
    signIn: (email, password = PASSWORD) => enter('Entrar', email, password),
    signUp: (email, readCode?) =>
      enter('Criar conta', email, PASSWORD, readCode),
    async choosePhoto(file?, button = 'Galeria') {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(button).click(),
      ]);
      await chooser.setFiles(
        file ?? {
          name: 'foto.png',
          mimeType: 'image/png',
          buffer: await photo().png().toBuffer(),
        }
      );
    },
    async reopen(whileClosed?) {
      // Leaving the origin would make the browser forget that it is offline.
      await page.goto(`${url}/app/metadata.json`);
      log.appEnded();
      await whileClosed?.();
      await page.goto(`${url}/app/`);
    },
    openLink: (path) => page.goto(`${url}/app/${path}`),
    async setOnline(value) {
      online = value;
      await context.setOffline(!value);
    },
    async answerPermission(answer, ask) {
      await setPermission(answer);
      await ask();
    },
    async allowInSettings() {
      await setPermission('granted');
      await eventually(async () =>
        expect(await page.evaluate('Notification.permission')).toBe('granted')
      );
      await page.evaluate(setHidden, false);
    },
    badge: async () => Number(/\d+/.exec(await page.title()) ?? 0),
    /** The app's own storage, apart from what stands for the keychain. */
    stored: () =>
      page.evaluate(
        "Object.keys(localStorage).filter((key) => !key.startsWith('secret:')).map((key) => key + localStorage[key])"
      ),
    async shared(share) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        share(),
      ]);
      return readFileSync(await download.path(), 'utf8');
    },
    links: () => showing(page.getByRole('link')).allTextContents(),
    async linkOpenedBy(open) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), open()]);
      await popup.waitForURL(/^http/);
      return popup.url();
    },
    close: () => context.close(),
  };
}
