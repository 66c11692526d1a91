// What a member sees after a push, with polling off.
import { HOUR, items, ok } from '../../server/test/client';
import {
  eventually,
  memberOnPhone,
  nineOClockIn,
  seeAll,
  tapThrough,
  travellerOnPhone,
} from '../stage';

export const onDay = (days) => ({
  startAt: new Date(nineOClockIn(days)).toISOString(),
  endAt: new Date(nineOClockIn(days) + HOUR).toISOString(),
});

export const unreadOf = async (member) =>
  (await ok(member.get('/notifications'))).unreadCount;

export async function receivedOf(stage, event) {
  const reports = await items(stage.staff, `/staff/events/${event.id}/notices`);
  return reports[0].received;
}

export async function publishMany(stage, count) {
  for (let made = 0; made < count; made += 50) {
    await Promise.all(
      Array.from({ length: Math.min(50, count - made) }, (_, index) =>
        stage.publish({ title: `Sessão ${made + index}`, ...onDay(20) })
      )
    );
  }
}

export function afterPushJourneys(journey) {
  journey(
    'Abertos follows a closing and a reopening, and shows a new event',
    async (stage) => {
      const event = await stage.publish();
      const { app } = await memberOnPhone(stage);
      await tapThrough(app, 'Eventos', 'Abertos');
      await app.see('0/100 inscritos');
      await stage.edit(event, { status: 'closed' });
      await app.see('Não há inscrições abertas no momento.');
      await tapThrough(app, 'Todos', 'Abertos');
      await app.settled();

      await app.clearLogs();
      await stage.edit(event, { status: 'open' });
      await app.see('0/100 inscritos');
      expect(await app.requests()).toEqual([]);
      const added = await stage.publish({ capacity: 7 });
      await app.see('0/7 inscritos');
      expect(await app.requests()).toMatchObject([
        { path: `/events/${added.id}` },
      ]);
    }
  );

  journey(
    'after a restore, the phone drops what the server lost',
    async (stage) => {
      const { app, event } = await travellerOnPhone(stage);
      await stage.backUp();
      await stage.edit(event, { city: 'Vila Perdida' });
      await stage.publish({ title: 'Sessão Perdida' });
      await tapThrough(app, 'Eventos', /^Fórum/);
      await app.see(/^Vila Perdida/);
      await app.tap('Voltar');
      await app.see('Sessão Perdida');
      await app.settled();

      const before = await app.banners();
      await stage.beginRestore();
      await eventually(async () =>
        expect(await app.frames()).toContainEqual(
          expect.objectContaining({ restored: true })
        )
      );
      await app.expectBanners([
        ...before,
        {
          title: '2 novos avisos',
          body: expect.stringMatching(/^Confira data e local: Fórum/),
        },
      ]);
      await app.seeNo(/Perdida/);
      // This version number was once the lost move's.
      await stage.edit(event, { city: 'Gama' });
      await app.see('Gama/DF');
    }
  );

  for (const permission of ['granted', 'denied']) {
    journey(
      `with the permission ${permission}, 70 missed notices are announced as 70`,
      async (stage) => {
        const { app } = await memberOnPhone(stage, { permission });
        await app.reopen(() => publishMany(stage, 70));
        await app.see('Avisos, 70 não lidos');
        await app.expectBanners([{ title: '70 novos avisos' }]);
        await app.settled();
        expect(await app.banners()).toHaveLength(1);
      }
    );
  }

  journey(
    'a banner raised by polling counts as received, and a hidden app confirms nothing',
    async (stage) => {
      const { app, event } = await travellerOnPhone(stage, {
        permission: 'denied',
        pollMs: 1000,
      });
      await stage.edit(event, { venue: 'Sala 1' });
      await app.expectBanners([{ body: 'Local: Plenário 2 → Sala 1' }]);
      await eventually(async () =>
        expect(await receivedOf(stage, event)).toBe(1)
      );

      await app.moveTo('background');
      await app.settled();
      await stage.edit(event, { venue: 'Sala 2' });
      await app.setOnline(false);
      await app.setOnline(true);
      await app.settled();
      expect(await receivedOf(stage, event)).toBe(0);

      await app.moveTo('active');
      await app.expectBanners([{}, { body: 'Local: Plenário 2 → Sala 2' }]);
      await eventually(async () =>
        expect(await receivedOf(stage, event)).toBe(1)
      );
    }
  );

  journey(
    'a notice opened offline shows as read, and the server hears of it after a restart',
    async (stage) => {
      const event = await stage.publish();
      const { app, member } = await memberOnPhone(stage);
      await stage.edit(event, { venue: 'Sala 1' });
      await app.see('Avisos, 1 não lido');
      await app.settled();
      await app.setOnline(false);
      await app.reopen();
      await tapThrough(app, 'Avisos, 1 não lido', /^Novo local/);
      await seeAll(app, 'O que mudou', 'Sala 1');
      await app.tap('Voltar');
      await app.see(/^Os avisos ficam guardados/);
      await app.seeNo('Não lido');
      await eventually(async () => expect(await app.badge()).toBe(0));

      await app.reopen();
      await app.see('Avisos');
      expect(await unreadOf(member)).toBe(1);
      await app.setOnline(true);
      await eventually(async () => expect(await unreadOf(member)).toBe(0));
    }
  );
}
