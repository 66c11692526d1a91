import { items, ok, register } from '../../server/test/client';
import {
  dayIn,
  eventually,
  fillAll,
  memberOnPhone,
  seeAll,
  staffOnPhone,
  tapThrough,
  travellerOnPhone,
} from '../stage';

const MANAGE = ['Gestão', 'Gerenciar eventos', /Fórum das Assembleias/];

const reachOf = async (stage, { id }) =>
  (await items(stage.staff, `/staff/events/${id}/participants`)).map(
    ({ reach }) => reach
  );

export function travellerJourneys(journey) {
  journey(
    'a move stays pinned until "Estou ciente", and other events stay quiet',
    async (stage) => {
      const other = await stage.publish({ title: 'Outro' });
      const { app, event } = await travellerOnPhone(stage);
      await stage.edit(other, { venue: 'Sala 9' });
      await app.see('Avisos, 1 não lido');
      await stage.edit(event, {
        city: 'Manaus',
        state: 'AM',
        message: 'Veja https://example.org/mapa.',
      });
      await app.expectBanners([{ title: 'Novo local: Fórum das Assembleias' }]);
      await seeAll(app, 'Estou ciente', 'Alterado');
      await app.tap(/Toque para abrir/);
      await seeAll(
        app,
        'Histórico de avisos',
        'Início: 09:00 em Brasília, 08:00 em Manaus'
      );
      expect(await app.links()).toContain('https://example.org/mapa');
      await tapThrough(
        app,
        'Voltar',
        'Avisos, 2 não lidos',
        'Marcar todos como lidos'
      );
      await app.seeNo('Marcar todos como lidos');
      await app.settled();
      expect(await reachOf(stage, event)).toEqual(['received']);

      await tapThrough(app, 'Estou ciente', 'Voltar');
      await app.see('Avisos');
      await app.seeNo('Alterado');
      await eventually(async () =>
        expect(await reachOf(stage, event)).toEqual(['aware'])
      );
    }
  );

  journey(
    'someone who muted sees a cancellation on Início and in Meus, and confirms there',
    async (stage) => {
      const { app, event, member } = await travellerOnPhone(stage);
      await ok(member.put(`/events/${event.id}/mute`));
      await stage.edit(event, { status: 'cancelled' });
      await app.see('Evento cancelado: Fórum das Assembleias');
      await tapThrough(app, 'Eventos', 'Meus');
      await app.see('Cancelado');
      await app.tap('Estou ciente');
      await app.seeNo('Estou ciente');
      await eventually(async () =>
        expect(await reachOf(stage, event)).toEqual(['aware'])
      );
      expect([await app.banners(), await app.trayLog()]).toEqual([[], []]);
    }
  );

  journey(
    'staff explain a move, send a message, see who knows and mark a call',
    async (stage) => {
      const event = await stage.publish({ latitude: -15.8, longitude: -47.9 });
      const [ana, bia] = [
        await stage.person({ name: 'Ana Sá' }),
        await stage.person({ name: 'Bia Luz' }),
      ];
      await Promise.all([ana, bia].map((one) => ok(register(one, event))));
      await ok(bia.put(`/events/${event.id}/mute`));
      const { app } = await staffOnPhone(stage);
      await tapThrough(app, ...MANAGE, 'Editar evento');
      await fillAll(app, {
        Local: 'Auditório',
        'Data de início': dayIn(-355).typed,
        'Mensagem no aviso (opcional)': 'Obra.',
      });
      await app.tap('Salvar');
      await app.see('O início está no passado');
      await app.tap('Continuar editando');
      await app.fill('Data de início', dayIn(10).typed);
      await app.pick('Estado (UF)', 'AC');
      await app.see(/09:00 em Brasília, 07:00 em Rio Branco/);
      await tapThrough(app, 'Salvar', 'Manter o ponto');
      await seeAll(
        app,
        '1 inscrito será avisado.',
        /^1 não pode ser avisado/,
        /associação: Obra\./
      );
      await tapThrough(app, 'Salvar e avisar', 'Enviar aviso aos inscritos');
      await app.fill('Mensagem', 'Traga o crachá.');
      await tapThrough(app, 'Revisar aviso', 'Enviar aviso');
      await app.seeToast('Aviso enviado');

      const pins = await items(ana, '/notifications');
      expect(pins).toMatchObject([
        { body: 'Traga o crachá.' },
        { pinned: true },
      ]);
      await ok(
        ana.post('/notifications/read', { ids: pins.map(({ id }) => id) })
      );
      await app.tap('Participantes');
      await seeAll(
        app,
        '1 de 2 cientes',
        'Ciente',
        'Não alcançado: avisos desativados',
        'Ligar para Bia Luz'
      );
      await app.tap('Não cientes');
      await app.seeNo('Ana Sá');
      await app.tap('Avisei Bia Luz por telefone');
      await seeAll(app, '2 de 2 cientes', 'Ninguém nesta lista');
      await app.tap('Todos');
      await app.fill('Buscar pelo nome', 'LUZ');
      await app.seeNo('Ana Sá');
      await app.see('Avisado por telefone');

      await tapThrough(app, 'Voltar', 'Cancelar evento');
      await app.fill('Motivo (opcional)', 'Greve.');
      await app.tap('Sim, cancelar');
      await app.see(/associação: Greve\./);
    }
  );

  journey('a link opens its event after sign-in', async (stage) => {
    const event = await stage.publish({ title: 'Pelo link' });
    const member = await stage.person();
    const app = await stage.phone();
    await app.openLink(`eventos/${event.id}`);
    await app.signIn(member.email);
    await seeAll(app, 'Pelo link', 'Inscrever-se');
    await app.tap('Voltar');
    await app.see(/^Olá/);
    await app.openLink(`eventos/${event.id}`);
    await app.see('Inscrever-se');
  });

  journey(
    'a changed privacy notice is shown and asked again, and states can be chosen',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage, {
        columns: { consentVersion: '2027-01-06' },
      });
      await app.see(/a equipe passa a ver o seu telefone/);
      await app.tap('Aceitar a nova versão');
      await app.seeNo('O aviso de privacidade mudou');
      await tapThrough(
        app,
        'Perfil',
        'Notificações',
        'Estados de interesse',
        'RO',
        'AC',
        'Salvar'
      );
      await app.see('AC, RO');
      expect((await ok(member.get('/me'))).newConsent).toBeNull();
    }
  );
}
