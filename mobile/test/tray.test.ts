// What only a phone has: the tray, cold starts and the background task.
import { eventually, memberOnPhone, seeAll, tapThrough } from '../../e2e/stage';
import { items, ok, register, setPrefs } from '../../server/test/client';

import { journey } from './phone';

async function listeningMember(stage) {
  const { app, member } = await memberOnPhone(stage);
  await eventually(() =>
    expect(app.device.backgroundOptions).toEqual({ minimumInterval: 15 })
  );
  return { app, member };
}

journey(
  'in the background a merged edit replaces its entry, and rings only for news that matters',
  async (stage) => {
    const event = await stage.publish();
    const { app, member } = await listeningMember(stage);
    await ok(register(member, event));
    app.moveTo('background');
    await stage.edit(event, { venue: 'Sala 1' });
    await app.expectTray([{ body: 'Local: Plenário 2 → Sala 1', sound: true }]);
    await stage.edit(event, { description: 'Nova' });
    await app.expectTray([
      {
        body: 'Local: Plenário 2 → Sala 1\nDescrição atualizada',
        sound: false,
      },
    ]);
    await stage.edit(event, { status: 'cancelled' });
    await app.expectTray([
      { title: 'Evento cancelado: Fórum das Assembleias', sound: true },
    ]);
    await eventually(async () => expect(await app.badge()).toBe(1));
    const channels = app.device.posted.map(
      ({ trigger }) => app.device.channels.get(trigger?.channelId)?.name
    );
    expect(channels).toEqual(
      process.env.EXPO_OS === 'ios'
        ? [undefined, undefined, undefined]
        : Array(3).fill('Avisos importantes')
    );
    // In the foreground the system adds no banner to the app's own.
    expect(
      await app.device.foregroundHandler.handleNotification({
        request: app.device.posted[0],
      })
    ).toMatchObject({ shouldShowBanner: false, shouldShowList: true });

    await ok(
      member.post('/notifications/read', { ids: [(await app.tray())[0].id] })
    );
    await app.expectTray([]);
    await eventually(async () => expect(await app.badge()).toBe(0));
    await app.settled();
    expect((await app.trayLog()).map(({ action }) => action)).toEqual([
      'shown',
      'dismissed',
      'shown',
      'dismissed',
      'shown',
      'dismissed',
    ]);
    expect(await app.banners()).toEqual([]);
  }
);

journey(
  'the background task collects for a closed app, and a tap opens the event once',
  async (stage) => {
    const { app } = await listeningMember(stage);
    await app.quit();
    const event = await stage.publish();
    app.launch('background');
    expect(await app.device.backgroundTask()).toBe('success');
    expect(await app.device.backgroundTask()).toBe('success');
    expect([app.device.posted.length, await app.badge()]).toEqual([1, 1]);
    expect(
      await items(stage.staff, `/staff/events/${event.id}/notices`)
    ).toMatchObject([{ received: 1 }]);

    await app.reopen(() => app.tapInTray(app.device.posted[0]));
    await seeAll(app, 'Participantes', 'Fórum das Assembleias');
    await app.tap('Voltar');
    await app.see(/^Olá/);
    await app.reopen();
    await app.listening();
    await app.see(/^Olá/);
    expect([await app.banners(), app.device.posted.length]).toEqual([[], 1]);
  }
);

journey(
  'a dropped link comes back by itself, and what was missed is one summary',
  async (stage) => {
    const { app } = await listeningMember(stage);
    app.device.online = false;
    app.device.sockets.forEach((socket) => socket.terminate());
    await Promise.all([1, 2, 3, 4].map(() => stage.publish()));
    app.device.online = true;
    await app.expectTray([{ title: '4 novos avisos' }]);
  }
);

journey('a locked keychain is not a sign-out', async (stage) => {
  const { app } = await listeningMember(stage);
  await app.reopen(() => (app.device.keychainLocked = true));
  await app.see(/^Não foi possível abrir a sua sessão/);
  app.device.keychainLocked = false;
  await app.tap('Tentar novamente');
  await app.see(/^Olá/);
});

journey(
  'signing out clears the tray, the pending tap and the background task',
  async (stage) => {
    const { app } = await listeningMember(stage);
    await stage.publish();
    await app.expectTray([{ title: 'Novo evento: Fórum das Assembleias' }]);
    app.device.lastTap = {
      notification: { request: app.device.posted[0], date: 1 },
    };
    await tapThrough(app, 'Perfil', 'Sair', 'Sim, sair');
    await app.expectTray([]);
    expect([app.device.lastTap, app.device.backgroundOptions]).toEqual([
      null,
      undefined,
    ]);
  }
);

journey(
  'the PushService gives a token only with permission, and a test can emit through it',
  async (stage) => {
    const event = await stage.publish();
    const { app, member } = await memberOnPhone(stage, {
      permission: 'denied',
    });
    const { push } = jest.requireActual('@app/services/push');
    expect(await push.register()).toBeNull();
    app.device.permission = 'granted';
    expect(await push.register()).toMatch(/^local-/);

    await setPrefs(member, { eventUpdates: false });
    await app.tap('Eventos');
    await app.see('0/100 inscritos');
    await stage.edit(event, { capacity: 7 });
    const received = [];
    push.onReceive((notice) => received.push(notice));
    await push.emit({ type: 'event_updated', eventId: event.id });
    expect(received).toMatchObject([
      { type: 'event_updated', eventId: event.id },
    ]);
    await app.see('0/7 inscritos');
  }
);

journey(
  'a venue with coordinates has a map on iOS, and only its address on Android with no key',
  async (stage) => {
    await stage.publish({ latitude: -15.8, longitude: -47.9 });
    const { app } = await memberOnPhone(stage);
    await tapThrough(app, 'Eventos', /Fórum das Assembleias/);
    await app.see('Plenário 2');
    const markers = app
      .screen()
      .queryAllByTestId('marker', { includeHiddenElements: true });
    expect(markers.map(({ props }) => props.coordinate)).toEqual(
      process.env.EXPO_OS === 'ios'
        ? [{ latitude: -15.8, longitude: -47.9 }]
        : []
    );
  }
);

journey(
  'in the background a dropped link is opened again, with no help from timers',
  async (stage) => {
    const { app } = await listeningMember(stage);
    app.moveTo('background');
    app.device.sockets.forEach((socket) => socket.terminate());
    await stage.publish();
    await app.expectTray([{ title: 'Novo evento: Fórum das Assembleias' }]);
  }
);
