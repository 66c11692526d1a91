// Where Android, iOS and Expo Go differ from what their libraries' types suggest.
import {
  eventually,
  memberOnPhone,
  tapThrough,
  travellerOnPhone,
} from '../../e2e/stage';
import { clientOf, HOUR, items } from '../../server/test/client';

import { isAndroid, journey } from './phone';
import { AndroidImportance, present } from './system/notifications';

const channelNamed = ({ device }, wanted) =>
  [...device.channels.values()].filter(({ name }) => name === wanted);

const block = (app, name) =>
  channelNamed(app, name).forEach(
    (channel) => (channel.importance = AndroidImportance.NONE)
  );

journey(
  'a move that the system would swallow is not confirmed, and the member is warned',
  async (stage) => {
    const { app, event } = await travellerOnPhone(stage);
    app.moveTo('background');
    block(app, 'Avisos importantes');
    app.device.alertsOff = !isAndroid;
    await stage.edit(event, { venue: 'Sala 1' });
    await eventually(async () =>
      expect((await app.frames()).at(-1).type).toBe('event_updated')
    );
    await app.settled({ unconfirmed: 1 });
    expect(
      await items(stage.staff, `/staff/events/${event.id}/participants`)
    ).toMatchObject([{ reach: 'unreached' }]);

    app.moveTo('active');
    await app.see('Avisos importantes bloqueados');
    await app.expectBanners([{ title: 'Novo local: Fórum das Assembleias' }]);
  }
);

journey(
  'a pin stays in the tray through a minor edit, with silent notices blocked',
  async (stage) => {
    const { app, event } = await travellerOnPhone(stage);
    app.moveTo('background');
    block(app, 'Avisos silenciosos');
    await stage.edit(event, { venue: 'Sala 1' });
    await app.expectTray([{ sound: true }]);
    await stage.edit(event, { description: 'Nova' });
    await app.expectTray([
      { title: 'Novo local: Fórum das Assembleias', sound: false },
    ]);
  }
);

journey('an empty inbox leaves a reminder in the tray', async (stage) => {
  const { app } = await memberOnPhone(stage);
  await present({ identifier: 'reminder-1', content: { title: 'Bancada' } });
  app.moveTo('active');
  await app.listening();
  expect(await app.tray()).toMatchObject([{ title: 'Bancada' }]);
});

journey('notices show in Expo Go, where channels fail', async (stage) => {
  const { app } = await memberOnPhone(stage, { system: { build: 'Expo Go' } });
  await stage.publish();
  await app.expectBanners([{ title: 'Novo evento: Fórum das Assembleias' }]);
  await app.expectTray([{ title: 'Novo evento: Fórum das Assembleias' }]);
});

journey(
  'a reinstall starts signed out, and ends the old sign-in',
  async (stage) => {
    const { app } = await memberOnPhone(stage);
    const old = clientOf(stage.url, app.device.keychain.get('session'));
    await app.reopen(() => app.device.storage.clear());
    await app.see('Criar conta');
    await eventually(async () =>
      expect((await old.get('/me')).status).toBe(401)
    );
    expect(app.device.keychain.has('session')).toBe(false);
  }
);

journey(
  'an export is there for the app that was chosen, and gone after an hour or a sign-out',
  async (stage) => {
    const { app } = await memberOnPhone(stage);
    const share = () => app.shared(() => app.tap('Exportar meus dados'));
    await tapThrough(app, 'Perfil', 'Privacidade e segurança');
    await share();
    app.moveTo('active');
    expect(JSON.parse(app.device.readShared())).toHaveProperty('profile');
    app.device.files.forEach((file) => (file.at -= HOUR + 1));
    app.moveTo('active');
    expect(app.device.files.size).toBe(0);

    app.device.readShared = undefined;
    await share();
    await tapThrough(app, 'Voltar', 'Sair', 'Sim, sair');
    await eventually(() => expect(app.device.files.size).toBe(0));
  }
);

if (isAndroid) {
  journey(
    'important notices vibrate, also on a phone that had the channel before',
    async (stage) => {
      const name = 'Avisos importantes';
      const channels = new Map([['important', { name, importance: 6 }]]);
      const { app } = await memberOnPhone(stage, { system: { channels } });
      expect(channelNamed(app, name)).toMatchObject([{ enableVibrate: true }]);
    }
  );
}
