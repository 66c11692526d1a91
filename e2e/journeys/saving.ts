import {
  addStay,
  eventAt,
  HOUR,
  items,
  ok,
  PROFILE,
  register,
} from '../../server/test/client';
import {
  dayIn,
  eventually,
  fillAll,
  memberOnPhone,
  nineOClockIn,
  seeAll,
  tapThrough,
} from '../stage';

import { filledForm, FORMS } from './forms';

const PROFILE_FORM = {
  taps: ['Perfil', 'Editar perfil'],
  field: 'Nome completo',
  photo: async (member) => (await ok(member.get('/me'))).photoFileId,
};
const formsWith = (key) =>
  Object.entries({ ...FORMS, profile: PROFILE_FORM }).filter(
    ([, form]) => form[key]
  );

const expectValues = (app, values) =>
  eventually(async () => {
    for (const [label, value] of Object.entries(values)) {
      expect([label, await app.valueOf(label)]).toEqual([label, value]);
    }
  });

export function savingJourneys(journey) {
  for (const [name, form] of formsWith('photo')) {
    journey(`${name}: a save waits for its photo`, async (stage) => {
      const { app, member, send } = await filledForm(stage, form);
      await stage.fault({ holdAnswerTo: 'POST /files' });
      await app.choosePhoto();
      await eventually(async () =>
        expect(await stage.rows('files')).toHaveLength(1)
      );
      await send();
      await eventually(async () =>
        expect(await app.isDisabled('Salvar')).toBe(true)
      );
      await stage.fault({});
      await app.seeToast(/salv[ao]/);
      expect(await form.photo(member)).toEqual(expect.any(String));
    });
  }

  for (const [name, form] of formsWith('deletion')) {
    journey(
      `${name}: a write shows though no read follows it`,
      async (stage) => {
        const { app, send } = await filledForm(stage, form);
        await app.settled();
        await stage.fault({ lose: 'GET .*' });
        await send();
        await app.seeToast(/salv[ao]/);
        await tapThrough(app, /Primeiro/, form.deletion, 'Sim, excluir');
        await app.seeToast('Exclusão concluída');
        await app.see(form.taps.at(-1));
        await app.seeNo('Primeiro');
      }
    );
  }

  journey(
    'a save keeps what another device changed meanwhile',
    async (stage) => {
      const { app, member, send } = await filledForm(stage, PROFILE_FORM);
      await ok(member.put('/me', { ...PROFILE, office: 'Gabinete 7' }));
      await send();
      await app.seeToast('Perfil salvo');
      expect(await ok(member.get('/me'))).toMatchObject({
        name: 'Primeiro',
        office: 'Gabinete 7',
      });

      const { id } = await ok(
        member.post('/appointments', eventAt(nineOClockIn(0)))
      );
      await tapThrough(app, 'Voltar', 'Agenda', /Fórum/);
      await app.fill('Título', 'Bancada');
      await ok(member.patch(`/appointments/${id}`, { place: 'Sala 3' }));
      await app.settled();
      await send();
      await app.seeToast('Compromisso salvo');
      expect(await items(member, '/appointments')).toMatchObject([
        { title: 'Bancada', place: 'Sala 3' },
      ]);
    }
  );

  journey('"Esgotado" goes once a seat is free', async (stage) => {
    const event = await stage.publish({ capacity: 1 });
    const { app } = await memberOnPhone(stage);
    await tapThrough(app, 'Eventos', /Fórum/);
    await app.settled();
    const other = await stage.person();
    const { id } = await ok(register(other, event));
    await app.tap('Inscrever-se');
    await seeAll(app, 'Esgotado', '1/1 inscritos');
    await ok(other.delete(`/registrations/${id}`));
    await app.moveTo('active');
    await app.seeNo('Esgotado');

    await app.settled();
    await stage.fault({ lose: 'GET .*' });
    await app.tap('Inscrever-se');
    await seeAll(app, 'Inscrição confirmada', '1/1 inscritos');
    expect(await app.shows('Esgotado')).toBe(false);
  });

  for (const name of ['appointment', 'event']) {
    journey(
      `${name}: the end follows the start, and a mended error goes`,
      async (stage) => {
        const { app } = await filledForm(stage, FORMS[name]);
        await fillAll(app, {
          'Hora de término': '10:30',
          'Data de início': dayIn(6).typed,
          'Hora de início': '23:00',
        });
        await expectValues(app, {
          'Data de término': dayIn(7).typed,
          'Hora de término': '00:30',
        });

        await app.fill('Data de término', dayIn(6).typed);
        await app.tap('Salvar');
        await seeAll(
          app,
          'O término deve ser depois do início.',
          'Confira os campos indicados.'
        );
        await app.fill('Data de início', dayIn(5).typed);
        await app.seeNo(/^(O término deve|Confira os campos)/);
        await expectValues(app, { 'Data de término': dayIn(6).typed });
      }
    );
  }

  journey('check-out and pickup follow the check-in', async (stage) => {
    const { app } = await filledForm(stage, FORMS.booking);
    await app.tap('Transporte');
    await fillAll(app, {
      'Check-out': dayIn(3).typed,
      'Check-in': dayIn(10).typed,
    });
    await expectValues(app, {
      'Check-out': dayIn(13).typed,
      'Data do embarque': dayIn(10).typed,
    });
  });

  journey(
    'the server’s time decides, with the phone three hours fast',
    async (stage) => {
      await ok(
        stage.staff.post('/staff/events', eventAt(Date.now() + 2 * HOUR))
      );
      const { app } = await memberOnPhone(stage);
      await app.setClockAhead(3 * HOUR);
      await tapThrough(app, 'Eventos', /Fórum/, 'Inscrever-se');
      await app.see('Inscrição confirmada');
    }
  );

  journey(
    'Estadias moves on at midnight, and names what is wrong with its dates',
    async (stage) => {
      await addStay(stage.staff);
      const { app } = await memberOnPhone(stage);
      await app.tap('Estadias');
      await app.see('Hotel Planalto');
      await stage.advance(24 * HOUR);
      await app.moveTo('active');
      await expectValues(app, {
        'Check-in': dayIn(1).typed,
        'Check-out': dayIn(2).typed,
      });
      await app.see('Hotel Planalto');
      await app.fill('Check-out', dayIn(1).typed);
      await seeAll(
        app,
        'Confira as datas',
        'O check-out deve ser depois do check-in.'
      );
      expect(await app.shows(/^Sem hospedagens/)).toBe(false);
    }
  );
}
