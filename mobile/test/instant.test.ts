// Entrega imediata: the link in Android's foreground service.
import {
  eventually,
  memberOnPhone,
  tapThrough,
  travellerOnPhone,
} from '../../e2e/stage';
import { items, MINUTE, ok } from '../../server/test/client';

import { isAndroid, journey } from './phone';

const TURN_ON = 'Ativar entrega imediata';
const openSettings = (app) => tapThrough(app, 'Perfil', 'Notificações');

async function serviceHoldsTheLink(app) {
  await eventually(() =>
    expect(app.device.log.link?.sent[0]).toMatchObject({ sparing: true })
  );
  await app.listening();
}

async function travellerWithService(stage) {
  const scene = await travellerOnPhone(stage, {
    system: { batteryExempt: true },
  });
  await openSettings(scene.app);
  await tapThrough(scene.app, 'Entrega imediata', TURN_ON);
  await scene.app.see(/^Com o aplicativo fechado, os avisos chegam na hora/);
  await serviceHoldsTheLink(scene.app);
  return scene;
}

for (const build of isAndroid ? ['Expo Go', 'without the service'] : ['iOS']) {
  journey(`there is no switch and no offer: ${build}`, async (stage) => {
    await stage.publish();
    const { app } = await memberOnPhone(stage, { system: { build } });
    await tapThrough(app, 'Eventos', /Fórum/, 'Inscrever-se');
    await app.see('Cancelar inscrição');
    await app.seeNo(TURN_ON);
    await app.tap('Voltar');
    await openSettings(app);
    await app.see(
      `Com o aplicativo fechado, os avisos podem ${isAndroid ? 'levar horas' : 'não chegar'}; mudanças nos seus eventos vão também por e-mail.`
    );
    await app.seeNo('Entrega imediata');
  });
}

if (isAndroid) {
  journey(
    'with no screens a move reaches the tray, also after a dropped link or a new network',
    async (stage) => {
      const { app, event, member } = await travellerWithService(stage);
      const moveTo = async (venue) => {
        await stage.edit(event, { venue });
        await app.expectTray([
          { body: `Local: Plenário 2 → ${venue}`, sound: true },
        ]);
        await app.listening();
      };
      app.swipeAway();
      await moveTo('Sala 1');

      app.device.log.link.key.terminate();
      await moveTo('Sala 2');

      // On leaving the Wi-Fi, the old socket hears nothing and stays open.
      app.device.log.link.key.pause();
      app.device.networkType = 'cellular';
      app.device.events.emit('network', app.device.network());
      await moveTo('Sala 3');
      expect(
        await items(stage.staff, `/staff/events/${event.id}/participants`)
      ).toMatchObject([{ reach: 'received' }]);

      await stage.advance(120 * MINUTE);
      await stage.runDue();
      expect(await stage.mails()).toMatchObject([
        expect.stringContaining('Subject: Novo local'),
      ]);

      const [{ id }] = await app.tray();
      await ok(member.post('/notifications/read', { ids: [id] }));
      await app.expectTray([]);

      await app.setOnline(false);
      app.comeBack();
      await app.tap(/^Fórum/);
      await app.see('Sala 3');
      expect(await app.banners()).toEqual([]);
    }
  );

  journey('the service pings every four minutes', async (stage) => {
    const { app } = await travellerWithService(stage);
    app.swipeAway();
    const { sent } = app.device.log.link;
    sent.length = 0;
    app.hurry(4 * MINUTE - 1);
    expect(sent).toEqual([]);
    app.hurry(4 * MINUTE);
    expect(sent).toEqual([{ type: 'ping' }]);
  });

  journey(
    'after the system ends it, the service starts again as soon as it may',
    async (stage) => {
      const { app, event } = await travellerWithService(stage);
      await app.quit();
      app.device.batteryExempt = false;
      app.launch('background');
      expect(await app.device.backgroundTask()).toBe('success');
      expect(app.device.service).toBeUndefined();

      app.device.batteryExempt = true;
      for (const venue of ['Sala 1', 'Sala 2']) {
        await app.device.backgroundTask();
        await serviceHoldsTheLink(app);
        await stage.edit(event, { venue });
        await app.expectTray([{ body: `Local: Plenário 2 → ${venue}` }]);
      }

      await app.reopen(() => (app.device.batteryExempt = false));
      await serviceHoldsTheLink(app);
    }
  );

  journey('the service stops at the switch, and at sign-out', async (stage) => {
    const { app, member } = await travellerWithService(stage);
    const stopped = () =>
      eventually(() =>
        expect([app.device.service, app.device.headlessTasks.size]).toEqual([
          undefined,
          0,
        ])
      );
    await app.tap('Entrega imediata');
    await stopped();
    await app.see(/^Com o aplicativo fechado, os avisos podem levar horas/);
    await tapThrough(app, 'Entrega imediata', TURN_ON);
    await app.see(/chegam na hora/);

    await tapThrough(app, 'Voltar', 'Sair', 'Sim, sair');
    await stopped();
    expect(app.device.log.link).toBeUndefined();
    await app.signIn(member.email);
    await app.listening();
    expect(app.device.service).toBeUndefined();
  });

  journey(
    'it is offered after the first registration only, and leads to the battery exemption',
    async (stage) => {
      await stage.publish();
      const { app } = await memberOnPhone(stage);
      expect(app.device.service).toBeUndefined();
      await tapThrough(app, 'Eventos', /Fórum/, 'Inscrever-se');
      await app.see(/notificação permanente, e a bateria/);
      await tapThrough(app, TURN_ON, 'Abrir ajustes de bateria');
      await serviceHoldsTheLink(app);
      expect(app.device.openedSettings).toEqual(['battery']);
      expect(app.device.service.notification.title).toBe(
        'Entrega imediata ativa'
      );

      await tapThrough(
        app,
        'Cancelar inscrição',
        'Sim, cancelar',
        'Inscrever-se'
      );
      await app.see('Cancelar inscrição');
      await app.seeNo(TURN_ON);
    }
  );
}
