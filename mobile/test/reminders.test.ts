import {
  dayIn,
  eventually,
  fillAll,
  memberOnPhone,
  nineOClockIn,
  tapThrough,
} from '../../e2e/stage';
import { eventAt, HOUR, MINUTE, ok, setPrefs } from '../../server/test/client';

import { isAndroid, journey } from './phone';

const expectTimes = ({ device }, times) =>
  eventually(() =>
    expect(
      [...device.scheduled.values()].map(({ trigger }) => Number(trigger.date))
    ).toEqual(times)
  );

journey(
  'a reminder is set 30 minutes ahead and follows edits, the switch, deletion and sign-out',
  async (stage) => {
    const { app, member } = await memberOnPhone(stage);
    const start = nineOClockIn(2);
    const add = (at) =>
      ok(member.post('/appointments', eventAt(at, { title: 'Bancada' })));
    const { id } = await add(start);
    await add(Date.now() + 10 * MINUTE);
    app.moveTo('active');
    await expectTimes(app, [start - 30 * MINUTE]);

    await app.reopen(() => app.setOnline(false));
    await app.see('Sem conexão');
    app.tapInTray([...app.device.scheduled.values()][0]);
    await app.fill('Hora de início', '10:00');
    await app.setOnline(true);
    await app.tap('Salvar');
    await expectTimes(app, [start + 30 * MINUTE]);

    await setPrefs(member, { reminders: false });
    await expectTimes(app, []);
    await setPrefs(member, { reminders: true });
    await ok(member.delete(`/appointments/${id}`));
    const later = Array.from(
      { length: 70 },
      (_, hours) => start + (hours + 5) * HOUR
    );
    await Promise.all(later.map(add));
    app.moveTo('active');
    await expectTimes(
      app,
      later.slice(0, 60).map((at) => at - 30 * MINUTE)
    );

    await tapThrough(app, 'Perfil', 'Sair', 'Sim, sair');
    await expectTimes(app, []);
  }
);

const addAt = (member, at) =>
  ok(member.post('/appointments', eventAt(at, { title: 'Bancada' })));

for (const state of ['active', 'background']) {
  journey(
    `a reminder follows what another device does while this one is ${state}`,
    async (stage) => {
      const { app, member } = await memberOnPhone(stage);
      app.moveTo(state);
      await app.listening();
      const start = nineOClockIn(2);
      const { id } = await addAt(member, start);
      await expectTimes(app, [start - 30 * MINUTE]);
      const startAt = new Date(start - HOUR).toISOString();
      await ok(member.patch(`/appointments/${id}`, { startAt }));
      await expectTimes(app, [start - 90 * MINUTE]);
      await ok(member.delete(`/appointments/${id}`));
      await expectTimes(app, []);
    }
  );
}

journey(
  'a reminder goes with its appointment, though the network drops after the answer',
  async (stage) => {
    const { app, member } = await memberOnPhone(stage);
    await addAt(member, nineOClockIn(2));
    app.moveTo('active');
    await expectTimes(app, [nineOClockIn(2) - 30 * MINUTE]);
    app.tapInTray([...app.device.scheduled.values()][0]);
    await app.tap('Excluir compromisso');
    await app.listening();
    await stage.fault({ lose: 'GET .*' });
    await app.tap('Sim, excluir');
    await expectTimes(app, []);
  }
);

journey(
  'a reminder that the system is late with is shown, not cancelled',
  async (stage) => {
    const { app, member } = await memberOnPhone(stage);
    const start = Math.ceil(Date.now() / MINUTE) * MINUTE + 35 * MINUTE;
    await addAt(member, start);
    app.moveTo('active');
    await expectTimes(app, [start - 30 * MINUTE]);
    await stage.advance(10 * MINUTE);
    app.setClockAhead(10 * MINUTE);
    await app.reopen();
    await app.expectTray([{ title: 'Bancada', sound: true }]);
    await app.reopen();
    await app.listening();
    expect([app.device.posted.length, app.device.scheduled.size]).toEqual([
      1, 0,
    ]);
  }
);

journey('the form says when there will be no reminder', async (stage) => {
  const { app } = await memberOnPhone(stage);
  const [day, time] = new Date(Date.now() + 20 * MINUTE)
    .toLocaleString('pt-BR', { dateStyle: 'short', timeStyle: 'short' })
    .split(', ');
  await tapThrough(app, 'Agenda', 'Novo compromisso');
  await fillAll(app, { 'Data de início': day, 'Hora de início': time });
  await app.see('Sem lembrete: faltam menos de 30 minutos para o início.');
  await app.fill('Data de início', dayIn(3).typed);
  await app.see('Lembrete 30 minutos antes.');
});

if (isAndroid) {
  journey(
    'exact alarms are asked for, and reminders set again once allowed',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage, {
        system: { exactAlarms: false },
      });
      await addAt(member, nineOClockIn(2));
      await expectTimes(app, [nineOClockIn(2) - 30 * MINUTE]);
      const [inexact] = app.device.scheduled.values();
      await tapThrough(app, 'Perfil', 'Notificações', 'Permitir alarmes');
      await eventually(() =>
        expect(app.device.openedSettings).toEqual(['alarms'])
      );
      app.device.exactAlarms = true;
      app.moveTo('active');
      await app.seeNo('Permitir alarmes');
      await app.listening();
      const [exact] = app.device.scheduled.values();
      expect(exact).toEqual(inexact);
      expect(exact).not.toBe(inexact);
    }
  );
}
