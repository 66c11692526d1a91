// Run with the device in several zones: every date and time is Brasília's.
import {
  addStay,
  DAY,
  items,
  ok,
  register,
  reserve,
} from '../../server/test/client';
import {
  dayIn,
  eventually,
  fillAll,
  memberOnPhone,
  seeAll,
  tapThrough,
} from '../stage';

const nights = (from, to) => ({
  'Check-in': dayIn(from).typed,
  'Check-out': dayIn(to).typed,
});
export const stayOf = (member, room, from, to, fields?) =>
  ok(reserve(member, room, dayIn(from).iso, dayIn(to).iso, fields));
const approve = (stage, { id }) =>
  ok(stage.staff.post(`/staff/reservations/${id}/approve`));

/** Opens the calendar where the day shows. */
export async function openAgendaAt(app, days) {
  await app.tap('Agenda');
  if (dayIn(days).iso.slice(0, 7) !== dayIn(0).iso.slice(0, 7)) {
    await app.tap('Próximo mês');
  }
  await app.tap(new RegExp(`^${dayIn(days).spoken}`));
}

export function planningJourneys(journey) {
  journey(
    'check 4: cancelling a registration frees the seat and the calendar',
    async (stage) => {
      await ok(
        register(await stage.person(), await stage.publish({ capacity: 2 }))
      );
      const { app } = await memberOnPhone(stage, {
        system: { build: 'without the service' },
      });
      await tapThrough(app, 'Eventos', /Fórum das Assembleias/, 'Inscrever-se');
      await seeAll(app, '2/2 inscritos', 'Inscrição confirmada');
      await app.tap('Voltar');
      await openAgendaAt(app, 10);
      await seeAll(
        app,
        `${dayIn(10).spoken}, Evento`,
        `${dayIn(10).withWeekday}, 09:00 às 17:00`,
        ...(stage.zoned('') ? ['Horários de Brasília'] : [])
      );
      await tapThrough(
        app,
        /Fórum das Assembleias/,
        'Cancelar inscrição',
        'Sim, cancelar'
      );
      await app.see('1/2 inscritos');
      await app.tap('Voltar');
      await app.see('Nada marcado neste dia');
      await app.seeNo(`${dayIn(10).spoken}, Evento`);
    }
  );

  journey(
    'check 5: the last room is refused for overlapping nights',
    async (stage) => {
      const { room } = await addStay(stage.staff);
      await approve(stage, await stayOf(await stage.person(), room, 10, 12));
      const { app } = await memberOnPhone(stage);
      await app.tap('Estadias');
      await seeAll(app, '1 quarto livre', 'R$ 420,50 por noite');
      await fillAll(app, nights(11, 13));
      await seeAll(
        app,
        'Sem hospedagens para estas datas',
        'Sem quartos livres'
      );
      await app.tap(/Hotel Planalto/);
      await app.see(/^Sem disponibilidade nestas datas/);
      expect(await app.isDisabled('Reservar')).toBe(true);
      await app.tap('Voltar');
      await fillAll(app, nights(12, 14));
      await tapThrough(app, /1 quarto livre/, 'Reservar');
      await app.see('Revisar reserva');
      await fillAll(app, nights(11, 13));
      await tapThrough(app, 'Revisar reserva', 'Enviar reserva');
      await app.see('Sem disponibilidade');
      expect(await app.valueOf('Check-in')).toBe(dayIn(11).typed);
      expect(await stage.rows('reservations')).toHaveLength(1);
      await app.fill('Check-in', dayIn(12).typed);
      await app.seeNo('Sem disponibilidade');
    }
  );

  journey(
    'check 6, check 7: transport needs its place; staff approve and the member is told',
    async (stage) => {
      await addStay(stage.staff, {}, { city: 'BRASILIA' });
      await addStay(
        stage.staff,
        {},
        { name: 'Hotel Distante', city: 'Anápolis' }
      );
      const event = await stage.publish();
      const { app, member } = await memberOnPhone(stage);
      // The first stay offered is the one in the event's city.
      await tapThrough(
        app,
        'Eventos',
        /Fórum das Assembleias/,
        'Reservar hospedagem',
        /Hotel/,
        'Reservar',
        'Transporte'
      );

      await app.tap('Revisar reserva');
      await app.see('Informe o local de embarque.');
      await fillAll(app, {
        'Local de embarque': 'Aeroporto',
        'Hora do embarque': '23:30',
      });
      await app.tap('Revisar reserva');
      await seeAll(
        app,
        'Resumo da reserva',
        `${dayIn(10).typed} a ${dayIn(11).typed} (1 noite)`
      );
      await app.tap('Enviar reserva');
      await seeAll(app, 'Pendente', 'Solicitada', 'Hotel Planalto');
      const [booked] = await items(member, '/reservations');
      expect(booked).toMatchObject({
        eventId: event.id,
        status: 'pending',
        services: [
          { status: 'requested', pickupAt: `${dayIn(11).iso}T02:30:00.000Z` },
        ],
      });

      await approve(stage, booked);
      await app.expectBanners([{ title: 'Reserva confirmada' }]);
      await app.see('Confirmada');
      await stage.edit(event, { venue: 'Sala 1' });
      await app.see('O evento mudou de data ou local');
      await tapThrough(app, 'Cancelar reserva', 'Sim, cancelar');
      await seeAll(app, 'Cancelada', 'Encerrado com a reserva');
    }
  );

  journey(
    'check 8: a stay past its check-out is in the history as completed',
    async (stage) => {
      const { room } = await addStay(stage.staff);
      const { app, member } = await memberOnPhone(stage);
      await stage.advance(-5 * DAY);
      await approve(stage, await stayOf(member, room, -4, -1));
      await stage.advance(5 * DAY);
      await tapThrough(app, 'Minhas reservas', 'Histórico');
      await seeAll(app, 'Concluída', `${dayIn(-4).typed} a ${dayIn(-1).typed}`);
      await app.tap('Ativas');
      await app.see('Nenhuma reserva ativa');
    }
  );

  journey(
    'check 9: an appointment shows in both views, and cannot end before it starts',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage);
      await openAgendaAt(app, 1);
      await app.tap('Novo compromisso');
      await fillAll(app, {
        Título: 'Reunião da bancada',
        'Hora de início': '10:00',
        'Hora de término': '11:00',
      });
      await app.tap('Salvar');
      for (const view of ['Mês', 'Semana']) {
        await app.tap(view);
        await seeAll(
          app,
          `${dayIn(1).spoken}, Compromisso`,
          `${dayIn(1).withWeekday}, 10:00 às 11:00`
        );
      }
      await app.tap(/Reunião da bancada/);
      await app.fill('Hora de término', '09:00');
      await app.tap('Salvar');
      await app.see('O término deve ser depois do início.');
      expect(await items(member, '/appointments')).toMatchObject([
        { endAt: `${dayIn(1).iso}T14:00:00.000Z` },
      ]);
      await tapThrough(app, 'Excluir compromisso', 'Sim, excluir');
      await app.see('Nada marcado neste dia');
    }
  );

  journey('check 12: the member sees the reply to a ticket', async (stage) => {
    const { app } = await memberOnPhone(stage);
    await tapThrough(app, 'Perfil', 'Suporte');
    await fillAll(app, {
      Assunto: 'Crachá',
      Mensagem: 'Onde retiro o crachá?',
    });
    await app.tap('Enviar');
    await app.see('Aberto');
    await eventually(async () => expect(await app.valueOf('Assunto')).toBe(''));
    const [{ id }] = await items(stage.staff, '/staff/tickets');
    await ok(
      stage.staff.post(`/staff/tickets/${id}/reply`, { reply: 'Na recepção.' })
    );
    await app.tap(/O suporte respondeu/);
    await seeAll(app, 'Resposta', 'Na recepção.', 'Respondido');
  });
}
