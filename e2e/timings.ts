// Times the screens of the web build on little and on much data, with the
// processor slowed to stand for a phone: npm run bench:screens
import { addStay, eventAt, ok, register } from '../server/test/client';

import { launchBrowser, openTab } from './browser/browser';
import { HOME_ZONE, nineOClockIn, openStage, tapThrough } from './stage';

const SLOWDOWN = 4;
const ROUNDS = 5;
const SIZES = {
  small: { events: 5, news: 5, stays: 2, appointments: 5, travellers: 50 },
  large: {
    events: 500,
    news: 200,
    stays: 100,
    appointments: 500,
    travellers: 5000,
  },
};

// The control that is tapped, and a text that only the next screen shows.
const SCREENS = {
  Eventos: '0/100 inscritos',
  Estadias: '1 quarto livre',
  Notícias: 'Artigo longo 4',
  Agenda: 'Compromisso do dia',
  Avisos: 'Não lido',
};

async function fill(stage, member, size) {
  const repeat = async (times, make) => {
    for (let n = 0; n < times; n++) {
      await make(n, times - 1 - n);
    }
  };
  const body = 'Parágrafo de uma notícia. '.repeat(150);
  await repeat(size.events, (n) => stage.publish(eventAt(nineOClockIn(n + 1))));
  await repeat(size.stays, () => addStay(stage.staff));
  await repeat(size.news, (_n, age) =>
    ok(
      stage.staff.post('/staff/news', {
        title: `Artigo longo ${age + 1}`,
        category: 'Artigo',
        body,
        published: true,
      })
    )
  );
  await repeat(size.appointments, (n) =>
    ok(
      member.post(
        '/appointments',
        eventAt(nineOClockIn(n), { title: 'Compromisso do dia' })
      )
    )
  );
}

/** Runs in the page. With no control, it counts from the start of loading. */
async function timeUntil([control, text]) {
  const start = control ? performance.now() : 0;
  document.querySelector(`[aria-label^="${control}"]`)?.click();
  do {
    await new Promise(requestAnimationFrame);
  } while (!document.body.textContent.includes(text));
  return performance.now() - start;
}

const median = (all) => Math.round(all.sort((a, b) => a - b)[all.length >> 1]);

async function slowDown({ page }) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN });
}

async function measureParticipants(browser, { travellers }) {
  const stage = await openStage(process.cwd());
  const event = await stage.publish({ capacity: travellers });
  for (let seated = 0; seated < travellers; seated += 50) {
    await Promise.all(
      Array.from({ length: 50 }, async (_, n) =>
        ok(
          register(await stage.person({ name: `Pessoa ${n} ${seated}` }), event)
        )
      )
    );
  }
  await stage.edit(event, { venue: 'Sala 1' });
  const app = await openTab(browser, stage.url, { watched: false });
  await app.signIn(stage.staff.email);
  await tapThrough(app, 'Gestão', 'Gerenciar eventos', /^Fórum/);
  await app.see('Participantes');
  const eventPage = app.page.url();
  await slowDown(app);
  const times = [];
  while (times.length < ROUNDS) {
    await app.page.goto(eventPage, { waitUntil: 'networkidle' });
    await app.page
      .getByText('Participantes')
      .evaluate((row) => (row.ariaLabel = 'Participantes'));
    times.push(
      await app.page.evaluate(timeUntil, ['Participantes', 'Não alcançado'])
    );
  }
  await app.close();
  await stage.close();
  return ['Participantes', median(times)];
}

async function measure(browser, size) {
  const stage = await openStage(process.cwd());
  const member = await stage.person();
  await fill(stage, member, size);
  const app = await openTab(browser, stage.url, {
    timezoneId: HOME_ZONE,
    // The app as it ships: polling, and with no log to slow it.
    watched: false,
  });
  await app.signIn(member.email);
  await app.see('Artigo longo 1');
  await app.page.waitForLoadState('networkidle');
  await slowDown(app);

  const times = {};
  for (let round = 0; round < ROUNDS; round++) {
    await app.page.goto(`${stage.url}/app/`, { waitUntil: 'commit' });
    await app.page.waitForSelector('body', { state: 'attached' });
    for (const step of [['', 'Artigo longo 1'], ...Object.entries(SCREENS)]) {
      (times[step[0] || 'Start to Início'] ??= []).push(
        await app.page.evaluate(timeUntil, step)
      );
      await app.page.waitForTimeout(700);
    }
  }
  await app.close();
  await stage.close();
  return Object.entries(times).map(([name, all]) => [name, median(all)]);
}

const browser = await launchBrowser();
const [small, large] = [
  await measure(browser, SIZES.small),
  await measure(browser, SIZES.large),
];
small.push(await measureParticipants(browser, SIZES.small));
large.push(await measureParticipants(browser, SIZES.large));
await browser.close();
small.forEach(([name, ms], row) =>
  process.stdout.write(`${name}: ${ms} ms small, ${large[row][1]} ms large\n`)
);
