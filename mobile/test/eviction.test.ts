// What the cache lets go of, in memory and on the device.
import { onDay, publishMany } from '../../e2e/journeys/afterPush';
import { memberOnPhone, seeAll, tapThrough } from '../../e2e/stage';

import { journey } from './phone';

const ALL_EVENTS = '/events?filter=all&limit=200';

const load = (name) => jest.requireActual(`@app/${name}`);
const refresh = (...args) => load('stores/cache').refresh(...args);
const flushVault = () => load('services/vault').readVault('index');

const bytesIn = (storage) =>
  [...storage.values()].reduce((sum, value) => sum + value.length, 0);

const pagesOf = ({ device }, path) =>
  [...device.storage.keys()].filter((name) => name.includes(`:${path}#`));

/** As Android's database does when it is full. */
function limitStorage({ device: { storage } }, limit) {
  storage.set = (name, value) => {
    if (
      bytesIn(storage) - (storage.get(name)?.length ?? 0) + value.length >
      limit
    ) {
      throw new Error('database or disk is full');
    }
    return Map.prototype.set.call(storage, name, value);
  };
}

journey(
  'memory holds what is on a screen, and only the latest 20 other sources',
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    await tapThrough(
      app,
      'Eventos',
      /Fórum das Assembleias/,
      'Reservar hospedagem'
    );
    await app.settled();
    const paths = () =>
      Object.keys(load('stores/cache').useCache.getState().pages);
    const inUse = paths();
    expect(inUse).toContain(`/events/${event.id}`);

    const visited = Array.from(
      { length: 30 },
      (_, index) => `/news?limit=${index + 1}`
    );
    for (const path of visited) {
      await refresh({ path });
    }
    expect(paths().sort()).toEqual([...inUse, ...visited.slice(-20)].sort());
  }
);

journey(
  'pages that no list needs are removed, those that an older version left too',
  async (stage) => {
    const { app } = await memberOnPhone(stage, { permission: 'denied' });
    await publishMany(stage, 60);
    const { inbox } = load('services/notices');
    await refresh(inbox);
    await refresh(inbox, 1);
    await flushVault();
    expect(pagesOf(app, inbox.path)).toHaveLength(2);
    await load('stores/inbox').syncInbox();
    await flushVault();
    expect(pagesOf(app, inbox.path)).toHaveLength(1);

    await app.settled();
    const names = [...app.device.storage.keys()].sort();
    const { readVault, writeVault } = load('services/vault');
    const page = { url: '/old', body: {} };
    await app.setOnline(false);
    await writeVault('index', {
      ...(await readVault('index')),
      '/old': { pageCount: 1, checkedAt: new Date().toISOString() },
    });
    await Promise.all(
      ['/old#0', `${ALL_EVENTS}#1`, '/news#7'].map((name) =>
        writeVault(name, page)
      )
    );
    await app.reopen();
    await app.see(/^Olá/);
    await flushVault();
    expect([...app.device.storage.keys()].sort()).toEqual(names);
  }
);

journey(
  'long lists stay within their budget, first pages first',
  async (stage) => {
    await stage.publish({ title: 'Primeiro', ...onDay(2) });
    for (let made = 0; made < 450; made += 50) {
      await Promise.all(
        Array.from({ length: 50 }, () =>
          stage.publish({ description: 'a'.repeat(3000) })
        )
      );
    }
    const { app } = await memberOnPhone(stage, { permission: 'denied' });
    const { all, open } = load('services/events').eventLists;
    await Promise.all([refresh(all, 2), refresh(open, 2)]);
    await flushVault();
    expect(bytesIn(app.device.storage)).toBeLessThan(2_600_000);
    expect([all, open].map(({ path }) => pagesOf(app, path).length)).toEqual([
      1, 1,
    ]);
    await app.setOnline(false);
    await app.reopen();
    await app.tap('Eventos');
    await app.see('Primeiro');
  }
);

journey(
  'a full device gives up lists, not the session or the ledger',
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage, { permission: 'denied' });
    await flushVault();
    limitStorage(app, bytesIn(app.device.storage));
    await stage.edit(event, { venue: 'Sala 1' });
    await publishMany(stage, 20);
    app.moveTo('active');
    await app.expectBanners([{ title: '21 novos avisos' }]);
    await app.settled();

    await app.setOnline(false);
    await app.reopen();
    await app.see(/^Olá/);
    await app.setOnline(true);
    await seeAll(app, 'Avisos, 21 não lidos');
    await app.settled();
    expect(await app.banners()).toHaveLength(1);
  }
);

journey(
  'the change log is emptied by the answers that make it needless',
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    const logged = () =>
      load('stores/changeLog').useChangeLog.getState().changes.length;
    app.moveTo('background');
    for (let capacity = 1; capacity <= 205; capacity++) {
      await stage.edit(event, { capacity });
    }
    await app.settled();
    app.hurry(3000);
    await app.settled();
    expect(logged()).toBeLessThan(20);
    app.moveTo('active');
    await app.listening();
    expect(logged()).toBe(0);
  }
);
