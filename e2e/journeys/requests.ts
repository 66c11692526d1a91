import { addStay, items, ok, register } from '../../server/test/client';
import {
  dayIn,
  eventually,
  memberOnPhone,
  seeAll,
  staffOnPhone,
  tapThrough,
} from '../stage';

import { filledForm, FORMS } from './forms';
import { stayOf } from './planning';

const transportIn = (days) => ({
  type: 'transport',
  pickupPlace: 'Aeroporto',
  pickupAt: `${dayIn(days).iso}T12:00:00Z`,
});

export function requestJourneys(journey) {
  journey(
    'a decided card keeps its place, and a confirmation can be withdrawn',
    async (stage) => {
      const event = await stage.publish({ requiresApproval: true });
      const ana = await stage.person({ name: 'Ana Lima' });
      await ok(register(ana, event));
      await ok(register(await stage.person({ name: 'Bruno Reis' }), event));
      await ok(ana.post('/tickets', { subject: 'Crachá', message: 'Onde?' }));
      const { app } = await staffOnPhone(stage);
      await app.tap('Gestão, 3 pendentes');
      await seeAll(app, '2 pendentes', '1 pendente');
      await tapThrough(app, 'Pedidos', 'Aprovar');
      await app.see('Pedido aprovado');
      await app.settled();
      await seeAll(app, 'Ana Lima', 'Bruno Reis', /^Deputado\(a\) · /);

      await app.pick(
        'Evento ou hospedagem',
        `${dayIn(10).typed} · Fórum das Assembleias`
      );
      await tapThrough(app, 'Aprovados', 'Cancelar confirmação');
      await app.fill('Motivo (opcional)', 'Aprovada por engano.');
      await app.tap('Sim, cancelar');
      await app.see('Confirmação cancelada');
      expect((await items(ana, '/notifications'))[0]).toMatchObject({
        title: 'Inscrição cancelada: Fórum das Assembleias',
        body: expect.stringContaining('Aprovada por engano.'),
      });
    }
  );

  journey(
    'staff are warned of a deactivated hotel and of a smaller room',
    async (stage) => {
      const { stay, room } = await addStay(stage.staff);
      const guest = await stage.person();
      await stayOf(guest, room, 3, 5, {
        guests: 2,
        services: [transportIn(3)],
      });
      await ok(stage.staff.patch(`/staff/stays/${stay.id}`, { active: false }));
      const { app } = await staffOnPhone(stage);
      await tapThrough(app, /^Gestão/, 'Pedidos', 'Aprovar');
      await app.see('Esta hospedagem foi desativada.');
      await app.tap('Sim, aprovar');
      await seeAll(app, 'Pedido aprovado', 'Serviço: Transporte');
      await app.tap('Aprovar');
      await app.seeNo('Aprovar');
      expect(await items(guest, '/reservations')).toMatchObject([
        { status: 'confirmed', services: [{ status: 'approved' }] },
      ]);
      await app.tap('Aprovados');
      await app.pick('Tipo de pedido', 'Transportes');
      await seeAll(app, 'Serviço: Transporte', /^Hotel Planalto, /);

      await tapThrough(
        app,
        'Voltar',
        'Gerenciar hospedagens',
        /Hotel Planalto/,
        'Duplo'
      );
      await app.fill('Máximo de hóspedes', '1');
      await app.tap('Salvar');
      await app.see('Há reserva para 2 hóspedes neste quarto');
      await app.tap('Salvar mesmo assim');
      await app.see('1 quarto · 1 hóspede');
    }
  );

  journey('a guest sees a new address pinned', async (stage) => {
    const { stay, room } = await addStay(stage.staff);
    const { app, member } = await memberOnPhone(stage, {
      name: 'Dep. Bruno Lima',
    });
    await app.see('Olá, Bruno');
    await stayOf(member, room, 3, 5);
    await ok(
      stage.staff.patch(`/staff/stays/${stay.id}`, { address: 'SHS Quadra 6' })
    );
    await app.tap('Ver reserva');
    await app.see('SHS Quadra 6');
  });

  journey(
    'the summary gives the price, and warns of nights already held',
    async (stage) => {
      const { app, member } = await filledForm(stage, FORMS.booking);
      await stayOf(
        member,
        (await items(member, '/stays'))[0].roomTypes[0],
        2,
        4
      );
      await app.moveTo('active');
      await app.fill('Check-out', dayIn(3).typed);
      await app.tap('Revisar reserva');
      await seeAll(
        app,
        'R$ 1.261,50 (R$ 420,50 por noite)',
        'Você já tem reserva nestas noites'
      );
    }
  );

  journey(
    'closing a ticket sends the typed reply, and the last of staff is warned',
    async (stage) => {
      const member = await stage.person();
      await ok(
        member.post('/tickets', { subject: 'Crachá', message: 'Onde?' })
      );
      const app = await stage.phone();
      await app.signIn(stage.staff.email);
      await tapThrough(app, /^Gestão/, 'Chamados de suporte', /Crachá/);
      await app.fill('Resposta', 'Na recepção.');
      await tapThrough(app, 'Encerrar chamado', 'Sim, encerrar');
      await eventually(async () =>
        expect(await items(member, '/tickets')).toMatchObject([
          { status: 'closed', reply: 'Na recepção.' },
        ])
      );
      await app.see('Respondidos');
      await tapThrough(
        app,
        'Voltar',
        'Perfil',
        'Privacidade e segurança',
        'Excluir conta'
      );
      await app.fill('Digite EXCLUIR para confirmar', 'EXCLUIR');
      await app.tap('Excluir minha conta');
      await app.see('Você é a única pessoa da equipe');
      await app.tap('Voltar');
      await app.settled();
      await ok(stage.staff.get('/me'));
    }
  );
}
