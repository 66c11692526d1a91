import { items, ok } from '../../server/test/client';
import {
  dayIn,
  eventually,
  fillAll,
  seeAll,
  staffOnPhone,
  tapThrough,
} from '../stage';

import { stayOf } from './planning';

export function managementJourneys(journey) {
  journey(
    'staff set up a stay and its stock, and decide a booking',
    async (stage) => {
      const { app } = await staffOnPhone(stage);
      await tapThrough(
        app,
        'Gestão',
        'Gerenciar hospedagens',
        'Nova hospedagem'
      );
      await fillAll(app, {
        Nome: 'Hotel Acre',
        Cidade: 'Rio Branco',
        Endereço: 'Av. Ceará, 10',
        'Preço por noite (R$)': '1,250',
      });
      await app.tap('Salvar');
      await app.see(/^Depois da vírgula/);
      await app.fill('Preço por noite (R$)', '1.250');
      await tapThrough(app, 'Salvar', /Hotel Acre/, 'Novo tipo de quarto');
      await fillAll(app, {
        Nome: 'Suíte',
        'Máximo de hóspedes': '2',
        'Total de quartos': '3',
      });
      await app.tap('Salvar');
      await seeAll(app, 'R$ 1.250,00 por noite', '3 quartos · Até 2 hóspedes');

      const member = await stage.person();
      const [{ roomTypes }] = await items(member, '/stays');
      await stayOf(member, roomTypes[0], 3, 5);
      await app.tap('Reservas e serviços');
      await app.see(new RegExp(`^${dayIn(3).typed} a`));
      await app.tap('Aprovar');
      await app.see('Pedido aprovado');
      await tapThrough(app, 'Voltar', 'Suíte');
      await app.fill('Total de quartos', '0');
      await app.tap('Salvar');
      await app.see(/^O estoque não pode/);
      await tapThrough(app, 'Excluir tipo de quarto', 'Sim, excluir');
      await app.see('Indisponível');
      expect(await items(member, '/reservations')).toMatchObject([
        { status: 'confirmed' },
      ]);
    }
  );

  journey(
    'staff publish, edit and delete an article, and answer a ticket',
    async (stage) => {
      const member = await stage.person();
      await ok(
        member.post('/tickets', { subject: 'Crachá', message: 'Onde retiro?' })
      );
      const { app } = await staffOnPhone(stage);
      await tapThrough(app, 'Gestão', 'Gerenciar notícias', 'Nova notícia');
      await fillAll(app, {
        Título: 'Carta de Brasília',
        Categoria: 'Institucional',
        Texto: 'Olá',
      });
      await app.choosePhoto();
      await app.see('Remover');
      await app.tap('Salvar');
      await app.see('Rascunho');
      await tapThrough(app, /Carta de Brasília/, /^Publicada/, 'Salvar');
      await app.see(dayIn(0).typed);
      expect(await items(member, '/news')).toMatchObject([
        { coverFileId: expect.any(String) },
      ]);
      await tapThrough(
        app,
        /Carta de Brasília/,
        'Excluir notícia',
        'Sim, excluir'
      );
      await app.see('Nenhuma notícia cadastrada');

      await tapThrough(app, 'Voltar', 'Chamados de suporte', /Crachá/);
      await app.fill('Resposta', 'Na recepção.');
      await tapThrough(
        app,
        'Enviar resposta',
        'Respondidos',
        /Crachá/,
        'Encerrar chamado',
        'Sim, encerrar'
      );
      await eventually(async () =>
        expect(await items(member, '/tickets')).toMatchObject([
          { status: 'closed', reply: 'Na recepção.' },
        ])
      );
    }
  );
}
