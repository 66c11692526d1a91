// A device cache of format 1, as release d9c89c1 wrote it, under today's app.
// Never regenerate the file with later code.
import { seeAll, tapThrough } from '../../e2e/stage';

import { journey } from './phone';
import released from './released/format1.json';

journey(
  'a released device cache opens whole, with no network',
  async (stage) => {
    const app = await stage.phone();
    await app.setOnline(false);
    await app.reopen(() => {
      app.device.keychain = new Map(Object.entries(released.testOnlyKeychain));
      app.device.storage = new Map(Object.entries(released.storage));
    });
    await seeAll(
      app,
      'Olá, Ana',
      'Fórum das Assembleias',
      'Hotel Planalto',
      'Nova sede'
    );
    await app.seePhoto();
    for (const filter of ['Eventos', 'Abertos', 'Meus']) {
      await app.tap(filter);
      await app.see('Fórum das Assembleias');
    }
    await app.tap('Avisos, 3 não lidos');
    await app.see(/Plenário 2 → Sala C/);
    await tapThrough(app, 'Voltar', 'Perfil', 'Notificações');
    await app.see(/^Das 23:00/);

    const load = (name) => jest.requireActual(`@app/${name}`);
    const { cached } = load('stores/cache');
    expect(cached(load('services/agenda').myAppointments).items).toMatchObject([
      { title: 'Reunião da bancada' },
    ]);
    const { items } = cached(load('services/notices').inbox);
    expect(await load('services/push').push.unshown(items)).toEqual([]);
  }
);
