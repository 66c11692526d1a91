// What a push costs a phone in requests, and that the cache is right without them.
import { onDay, publishMany, unreadOf } from '../../e2e/journeys/afterPush';
import { dayIn, eventually, memberOnPhone, seeAll } from '../../e2e/stage';
import {
  addStay,
  items,
  ok,
  register,
  reserve,
} from '../../server/test/client';

import { costOf, load, SPREAD_MS, waitingLongest } from './costs';
import { journey } from './phone';

const titlesInOrder = (app) =>
  app
    .screen()
    .getAllByText(/^(Primeiro|Segundo)$/)
    .map(({ props }) => props.children);

journey(
  'with 200 events an edit costs at most one small request, and none in the background',
  async (stage) => {
    await publishMany(stage, 199);
    const event = await stage.publish();
    const { app, member } = await memberOnPhone(stage);
    const edit = (fields) => costOf(app, () => stage.edit(event, fields));
    const itsRecord = [`GET /events/${event.id}`];

    expect(await edit({ city: 'Goiânia' })).toEqual([]);
    await app.see('Avisos, 1 não lido');
    expect(await app.badge()).toBe(1);
    await app.tap('Eventos');
    await app.see('Goiânia/DF');
    expect(await edit({ capacity: 7 })).toEqual([]);
    await app.see('0/7 inscritos');
    await app.tap('Avisos, 1 não lido');
    expect(await edit({ description: 'Nova pauta' })).toEqual(itsRecord);
    await app.see(/Vagas: 100 → 7\sDescrição atualizada/);
    expect(app.screen().getAllByText('Não lido')).toHaveLength(1);

    await app.tap(/^Novo local/);
    await app.see('Nova pauta');
    await costOf(app, () => undefined);

    app.moveTo('background');
    expect(await edit({ description: 'Outra pauta' })).toEqual([]);
    expect([await app.badge(), await unreadOf(member)]).toEqual([1, 1]);
    app.moveTo('active');
    await app.see('Outra pauta');
  }
);

journey(
  'a new start reorders the list, and survives a restart with no network',
  async (stage) => {
    await stage.publish({ title: 'Primeiro', ...onDay(5) });
    const second = await stage.publish({ title: 'Segundo', ...onDay(9) });
    const { app } = await memberOnPhone(stage);
    expect(await costOf(app, () => stage.edit(second, onDay(2)))).toEqual([]);
    await app.setOnline(false);
    await app.reopen();
    await app.tap('Eventos');
    await app.see('Primeiro');
    expect(titlesInOrder(app)).toEqual(['Segundo', 'Primeiro']);
  }
);

journey(
  'what is left to ask waits a random time, and is asked once',
  waitingLongest(async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    await app.clearLogs();
    await stage.edit(event, { description: 'Uma' });
    await stage.edit(event, { description: 'Outra' });
    await app.settled();
    expect(await app.requests()).toEqual([]);
    app.hurry(SPREAD_MS);
    await app.settled();
    expect(await app.requests()).toHaveLength(1);

    app.moveTo('background');
    await publishMany(stage, 6);
    app.moveTo('active');
    await app.listening();
    await app.clearLogs();
    app.hurry(SPREAD_MS);
    await app.settled();
    expect(await app.requests()).toEqual([]);
  })
);

journey(
  'an answer already on its way, or a late frame, does not bring the old place back',
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    await app.tap('Eventos');
    await ok(register(await stage.person(), event));
    await app.settled();

    const http = load('services/http');
    const { request } = http;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const slow = jest
      .spyOn(http, 'request')
      .mockImplementation((config) => request(config).finally(() => held));
    const loads = [
      load('services/events').eventLists.all,
      load('services/notices').inbox,
    ].map((source) => load('stores/cache').refresh(source));
    await eventually(() => expect(slow).toHaveBeenCalledTimes(2));
    await app.settled();
    slow.mockRestore();
    await stage.edit(event, { city: 'Goiânia' });
    await stage.edit(event, { city: 'Palmas' });
    await app.see('Palmas/DF');
    release();
    expect(await Promise.all(loads)).toEqual([true, true]);
    await seeAll(app, '1/100 inscritos', 'Palmas/DF', 'Avisos, 1 não lido');

    const late = (await app.frames()).find(({ changes }) => changes);
    app.device.log.link.key.emit(
      'message',
      Buffer.from(JSON.stringify(late)),
      false
    );
    await app.settled();
    await seeAll(app, 'Palmas/DF', 'Avisos, 1 não lido');
  }
);

journey(
  'a linked reservation warns at once of a move and of a cancellation, and stops when the move is undone',
  async (stage) => {
    const event = await stage.publish();
    const { room } = await addStay(stage.staff);
    const { app, member } = await memberOnPhone(stage);
    await app.reopen(async () => {
      await ok(register(member, event));
      await ok(
        reserve(member, room, dayIn(10).iso, dayIn(11).iso, {
          eventId: event.id,
        })
      );
    });
    await seeAll(app, 'Hotel Planalto', 'Inscrição confirmada');
    await app.listening();
    const edit = (fields) => costOf(app, () => stage.edit(event, fields));

    expect(await edit({ venue: 'Sala 1' })).toEqual([]);
    await app.see('O evento mudou de data ou local');
    expect(await edit({ venue: 'Plenário 2' })).toEqual([
      'GET /reservations?limit=200',
    ]);
    await app.seeNo('O evento mudou de data ou local');

    app.moveTo('background');
    expect(await edit({ status: 'cancelled' })).toEqual([]);
    await app.see('O evento foi cancelado');
    await app.seeNo('Inscrição confirmada');
  }
);

journey('a decision on a registration costs one request', async (stage) => {
  const event = await stage.publish({ requiresApproval: true });
  const { app, member } = await memberOnPhone(stage);
  const { id } = await ok(register(member, event));
  expect(
    await costOf(app, () =>
      ok(stage.staff.post(`/staff/registrations/${id}/approve`))
    )
  ).toEqual([`GET /events/${event.id}`]);
  await seeAll(app, 'Fórum das Assembleias', '1/100 inscritos');
});

journey(
  'a read on another device costs one request, in the background too',
  async (stage) => {
    const event = await stage.publish();
    const { app, member } = await memberOnPhone(stage);
    app.moveTo('background');
    await stage.edit(event, { venue: 'Sala 1' });
    const ids = (await items(member, '/notifications')).map(({ id }) => id);
    expect(
      await costOf(app, async () => {
        await ok(member.post('/notifications/read', { ids }));
        await eventually(async () =>
          expect(await app.frames()).toEqual([{ type: 'inbox_changed' }])
        );
      })
    ).toEqual(['GET /notifications']);
    expect([await app.tray(), await app.badge()]).toEqual([[], 0]);
  }
);
