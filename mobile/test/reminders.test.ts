import {
  eventually,
  memberOnPhone,
  nineOClockIn,
  tapThrough,
} from '../../e2e/stage';
import { eventAt, HOUR, MINUTE, ok, setPrefs } from '../../server/test/client';

import { journey } from './phone';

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
