// What the app puts right by itself: a lost link, the tray, a lost receipt.
import { receivedOf } from '../../e2e/journeys/afterPush';
import { eventually, memberOnPhone, travellerOnPhone } from '../../e2e/stage';
import { ok, register } from '../../server/test/client';

import { costOf, load, waitingLongest } from './costs';
import { journey } from './phone';

const RECONNECTION_MS = { link: 5000, refresh: 15_000 };

journey(
  'a dropped link waits a random time to return, and again before it refreshes',
  waitingLongest(async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    await app.tap('Eventos');
    await ok(register(await stage.person(), event));
    await app.settled();
    await app.clearLogs();
    const links = app.device.sockets.length;
    app.device.log.link.key.terminate();
    await eventually(() => expect(app.device.log.link).toBeUndefined());
    await ok(register(await stage.person(), event));
    app.hurry(RECONNECTION_MS.link / 2);
    expect(app.device.sockets).toHaveLength(links);
    app.hurry(RECONNECTION_MS.link);
    await app.listening();
    expect(await app.requests()).toEqual([]);
    app.hurry(RECONNECTION_MS.refresh);
    await app.see('2/100 inscritos');
  })
);

journey(
  'an app that started while the server was down catches up when the link opens',
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    const { apiUrl } = app.device;
    await app.reopen(async () => {
      await ok(register(await stage.person(), event));
      app.device.apiUrl = () => 'http://127.0.0.1:1';
    });
    await app.tap('Eventos');
    await app.see('Sem conexão');
    await app.settled();
    app.device.apiUrl = apiUrl;
    app.hurry(2 * RECONNECTION_MS.link);
    await app.listening();
    app.hurry(RECONNECTION_MS.refresh);
    await app.see('1/100 inscritos');
    await app.seeNo('Sem conexão');
  }
);

journey(
  'a publication in the tray follows an update silently, unless it was swiped away',
  async (stage) => {
    const { app } = await memberOnPhone(stage);
    const [kept, swiped] = [
      await stage.publish(),
      await stage.publish({ title: 'Outro' }),
    ];
    await costOf(app, () => undefined);
    app.moveTo('background');
    const [publication, other] = await app.tray();
    app.device.dismiss(other.id);
    const reworded = async () =>
      (await app.trayLog()).filter(({ title }) =>
        title.startsWith('Novo evento')
      );

    expect(
      await costOf(app, () => stage.edit(kept, { venue: 'Sala 1' }))
    ).toEqual([]);
    expect(await reworded()).toEqual([
      {
        ...publication,
        action: 'replaced',
        sound: false,
        body: publication.body.replace('Plenário 2', 'Sala 1'),
      },
    ]);
    expect(app.device.tray.get(publication.id).content.interruptionLevel).toBe(
      'passive'
    );
    expect(
      await costOf(app, () => stage.edit(swiped, { venue: 'Sala 1' }))
    ).toEqual([]);
    expect(await reworded()).toEqual([]);

    // Published in the background, so the phone has no copy to go by.
    const unseen = await stage.publish({ title: 'Terceiro' });
    expect(
      await costOf(app, () => stage.edit(unseen, { venue: 'Sala 3' }))
    ).toEqual([`GET /events/${unseen.id}`]);
    expect(await reworded()).toMatchObject([
      { sound: false, body: expect.stringContaining('Sala 3') },
    ]);
  }
);

journey('a confirmation that fails is sent after a restart', async (stage) => {
  const { app, event } = await travellerOnPhone(stage, {
    permission: 'denied',
  });
  await stage.edit(event, { venue: 'Sala 1' });
  jest
    .spyOn(load('services/notices'), 'confirmReceived')
    .mockRejectedValue(load('services/http').noConnection());
  app.moveTo('active');
  await app.expectBanners([{}]);
  await app.settled();
  expect(await receivedOf(stage, event)).toBe(0);
  await app.reopen();
  await eventually(async () => expect(await receivedOf(stage, event)).toBe(1));
  expect(await app.banners()).toHaveLength(1);
});
