import { eventually, memberOnPhone, seeAll } from '../../e2e/stage';

import { journey } from './phone';

const load = (name) => jest.requireActual(`@app/${name}`);

journey(
  '500 cached events draw with no network, and only a changed row is redrawn',
  async (stage) => {
    const first = await stage.publish({
      title: 'Primeiro',
      startAt: new Date(Date.now() + 3_600_000).toISOString(),
    });
    for (let made = 1; made < 500; made += 50) {
      await Promise.all(
        Array.from({ length: Math.min(50, 500 - made) }, () => stage.publish())
      );
    }
    const { app } = await memberOnPhone(stage, { permission: 'denied' });
    const refreshList = (extraPages?) =>
      load('stores/cache').refresh(
        load('services/events').eventLists.all,
        extraPages
      );
    await refreshList();
    await refreshList(2);
    await app.reopen(() => stage.fault({ hang: true }));
    await app.tap('Eventos');
    await app.see('Primeiro');
    await app.seeNo('Sem conexão');
    const { pages } = load('stores/cache').useCache.getState();
    expect(
      load('stores/pages').itemsOf(
        pages[load('services/events').eventLists.all.path]
      )
    ).toHaveLength(500);

    await app.reopen(() => stage.fault({}));
    // A row that is drawn draws its date tile.
    const tiles = jest.spyOn(
      jest.requireActual('@components/DateTile'),
      'DateTile'
    );
    await app.tap('Eventos');
    await app.see('Primeiro');
    await refreshList();
    expect(tiles.mock.calls.length).toBeGreaterThan(1);
    tiles.mockClear();
    await refreshList();
    await app.see('Primeiro');
    expect(tiles).not.toHaveBeenCalled();
    await stage.edit(first, { capacity: 7 });
    await refreshList();
    await app.see('0/7 inscritos');
    expect(tiles).toHaveBeenCalledTimes(1);
  }
);

journey('an answer that comes after sign-out is discarded', async (stage) => {
  await stage.publish();
  const { app } = await memberOnPhone(stage);
  await stage.fault({ holdAnswerTo: 'GET /events.*' });
  const late = load('stores/cache').refresh(
    load('services/events').eventLists.all
  );
  await new Promise((resolve) => setImmediate(resolve));
  await load('stores/session').leave();
  await stage.fault({});
  expect(await late).toBe(false);
  await eventually(async () => expect(await app.stored()).toEqual([]));
  expect(load('stores/cache').useCache.getState().pages).toEqual({});
});

journey(
  'a release build refuses a plain-HTTP address, and probes only its own server',
  async (stage) => {
    const app = await stage.phone();
    await app.see('Entrar');
    expect(app.device.netInfoSettings.reachabilityUrl).toBe(
      `${stage.url}/health`
    );
    const development = jest.replaceProperty(globalThis, '__DEV__', false);
    await app.tap('Entrar');
    await seeAll(app, /endereço sem HTTPS/).finally(development.restore);
  }
);
