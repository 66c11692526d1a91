import { items, ok, register, setPrefs } from '../../server/test/client';
import {
  eventually,
  memberOnPhone,
  seeAll,
  tapThrough,
  travellerOnPhone,
} from '../stage';

export function notificationJourneys(journey) {
  journey(
    'a move shows one banner, whose tap highlights the change',
    async (stage) => {
      const event = await stage.publish();
      const { app, member } = await memberOnPhone(stage);
      await ok(register(member, event));
      await stage.edit(event, { venue: 'Sala 1' });
      const first = { body: 'Local: Plenário 2 → Sala 1' };
      await app.expectBanners([first]);
      await stage.edit(event, { venue: 'Auditório Nereu Ramos' });
      const merged = { body: 'Local: Plenário 2 → Auditório Nereu Ramos' };
      await app.expectBanners([first, merged]);
      await app.see('Avisos, 1 não lido');
      await app.tap(/Toque para abrir/);
      await seeAll(app, 'Alterado', 'Auditório Nereu Ramos');
      await app.tap('Estou ciente');
      await eventually(async () =>
        expect((await ok(member.get('/notifications'))).unreadCount).toBe(0)
      );
      await app.see('O que mudou');

      await app.tap('Voltar');
      await app.see('Avisos');
      await app.tap(/Fórum das Assembleias/);
      await app.see('Participantes');
      await app.settled();
      await app.seeNo('O que mudou');
      await stage.edit(event, { status: 'cancelled' });
      await app.see(/^O evento não vai acontecer/);
      await app.expectBanners([
        first,
        merged,
        { title: 'Evento cancelado: Fórum das Assembleias' },
      ]);
    }
  );

  journey(
    'after time away, more than three notices are one summary, shown once',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage);
      await app.reopen(async () => {
        for (const title of ['Um', 'Dois', 'Três', 'Quatro']) {
          await stage.publish({ title });
        }
      });
      await app.tap(/4 novos avisos/);
      await seeAll(app, /^Hoje, /, 'Novo evento: Um', 'Novo evento: Quatro');
      await app.settled();
      await app.reopen();
      await app.see('Avisos, 4 não lidos');
      await app.listening();
      expect(await app.banners()).toMatchObject([{ title: '4 novos avisos' }]);

      const [newest] = await items(member, '/notifications');
      await ok(member.post('/notifications/read', { ids: [newest.id] }));
      await tapThrough(app, 'Avisos, 3 não lidos', 'Marcar todos como lidos');
      await app.seeNo('Não lido');
      await eventually(async () => expect(await app.badge()).toBe(0));
    }
  );

  journey(
    'in the background a move goes to the tray once, and never to a banner',
    async (stage) => {
      const { app, event } = await travellerOnPhone(stage);
      await app.tap('Eventos');
      await app.see('1/100 inscritos');
      await app.settled();
      await app.moveTo('background');
      await stage.edit(event, { city: 'Taguatinga' });
      const entry = { body: 'Cidade: Brasília → Taguatinga', sound: true };
      await app.expectTray([entry]);
      await app.settled();

      await app.moveTo('active');
      await seeAll(app, 'Taguatinga/DF', 'Avisos, 1 não lido');
      await app.listening();
      await app.reopen();
      await app.listening();
      expect(await app.banners()).toEqual([]);
      expect(await app.trayLog()).toMatchObject([
        { action: 'shown', ...entry },
      ]);
    }
  );

  journey(
    'switches and mutes are stored, follow other devices and stop notices',
    async (stage) => {
      const event = await stage.publish();
      const { app, member } = await memberOnPhone(stage);
      const prefs = () => ok(member.get('/me/notification-prefs'));
      await tapThrough(
        app,
        'Eventos',
        /Fórum das Assembleias/,
        'Silenciar este evento'
      );
      await tapThrough(
        app,
        'Voltar',
        'Perfil',
        'Notificações',
        'Novos eventos'
      );
      await setPrefs(member, { quietHours: true });
      await app.tap(stage.zoned('Das 22:00 às 07:00'));
      await app.fill('Hora de término', '06:30');
      await app.tap('Salvar');
      await app.see(stage.zoned('Das 22:00 às 06:30'));
      expect(await prefs()).toMatchObject({
        newEvents: false,
        quietEnd: '06:30',
        mutedEventIds: [event.id],
      });

      await stage.publish({ title: 'Outro' });
      await stage.edit(event, { venue: 'Sala 1' });
      await app.tap('Enviar notificação de teste');
      await app.expectBanners([{ title: 'Notificação de teste' }]);
      expect(await items(member, '/notifications')).toMatchObject([
        { type: 'test' },
      ]);
    }
  );

  journey(
    'permission is explained first; denied, lists still poll; granted later, pushes start',
    async (stage) => {
      const { app } = await memberOnPhone(stage, {
        permission: 'undetermined',
        pollMs: 1000,
      });
      const pushTokens = async () =>
        (await stage.rows('sessions')).at(-1).pushToken;
      await app.see('Saiba se um evento mudar');
      await app.answerPermission('denied', () =>
        app.tap('Ativar notificações')
      );
      await app.tap('Eventos');
      await app.see('Nenhum evento disponível');
      await stage.publish();
      await seeAll(app, '0/100 inscritos', 'Avisos, 1 não lido');
      await app.expectBanners([
        { title: 'Novo evento: Fórum das Assembleias' },
      ]);
      await tapThrough(app, 'Perfil', 'Notificações');
      await app.see('Notificações bloqueadas');
      expect(await pushTokens()).toBeNull();

      await app.allowInSettings();
      await app.seeNo('Notificações bloqueadas');
      await eventually(async () =>
        expect(await pushTokens()).toMatch(/^local-/)
      );
      await app.listening();
      expect(await app.banners()).toHaveLength(1);
      expect(await app.trayLog()).toEqual([]);
    }
  );

  journey(
    'signing out offline leaves nothing for the next account, and is told later',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage, {
        name: 'Primeira Conta',
      });
      await stage.publish();
      await app.tap(/Toque para abrir/);
      await eventually(async () =>
        expect((await ok(member.get('/notifications'))).unreadCount).toBe(0)
      );
      await stage.publish({ title: 'Outro' });
      await tapThrough(app, 'Voltar', 'Avisos, 1 não lido', 'Voltar');
      const sessions = (await stage.rows('sessions')).length;
      await app.setOnline(false);
      await tapThrough(app, 'Perfil', 'Sair', 'Sim, sair');
      await app.see('Criar conta');
      await eventually(async () =>
        expect([await app.badge(), await app.stored()]).toEqual([0, []])
      );

      await app.setOnline(true);
      await eventually(async () =>
        expect(await stage.rows('sessions')).toHaveLength(sessions - 1)
      );
      await app.signIn((await stage.person({ name: 'Segunda Conta' })).email);
      await app.see('Olá, Segunda');
      await app.tap('Avisos');
      await app.see('Nenhum aviso');
    }
  );

  journey(
    'a tray that fails stops neither the link, the inbox nor the banner',
    async (stage) => {
      const { app, event } = await travellerOnPhone(stage, {
        system: { trayFails: true },
      });
      await app.moveTo('background');
      const links = await app.linksOpened();
      await stage.edit(event, { venue: 'Sala 1' });
      await app.see('Avisos, 1 não lido');
      await app.settled({ unconfirmed: 1 });
      expect(await app.linksOpened()).toBe(links);

      await app.moveTo('active');
      await app.expectBanners([{ body: 'Local: Plenário 2 → Sala 1' }]);
      await app.listening();
      await stage.edit(event, { venue: 'Sala 2' });
      await app.expectBanners([{}, { body: 'Local: Plenário 2 → Sala 2' }]);
    }
  );
}
