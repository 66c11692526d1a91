import { DAY, items, ok, register } from '../../server/test/client';
import {
  dayIn,
  eventually,
  fillAll,
  memberOnPhone,
  seeAll,
  staffOnPhone,
  tapThrough,
} from '../stage';

export async function completeProfile(app, name = 'Maria da Conceição') {
  await fillAll(app, {
    'Nome completo': name,
    'Assembleia ou gabinete': 'ALEAC',
    Telefone: '068 99912-3456',
  });
  await app.pick('Função', 'Deputado(a)');
  await app.pick('Estado (UF)', 'AC');
  await tapThrough(app, /^Autorizo/, 'Salvar e continuar');
}

export async function fillEventForm(app, title, capacity) {
  await tapThrough(app, 'Gestão', 'Gerenciar eventos', 'Novo evento');
  await fillAll(app, {
    Título: title,
    'Data de início': dayIn(10).typed,
    'Hora de início': '09:00',
    'Data de término': dayIn(10).typed,
    'Hora de término': '17:00',
    Local: 'Plenário 2',
    Cidade: 'Brasília',
    Vagas: capacity,
  });
  await app.pick('Estado (UF)', 'DF');
}

export function eventJourneys(journey) {
  journey(
    'check 1: first sign-in, profile with consent, empty Home',
    async (stage) => {
      const app = await stage.phone();
      await app.signUp('maria@al.ac.leg.br');
      await app.fill('Telefone', '99912-3456');
      await app.tap('Salvar e continuar');
      await seeAll(
        app,
        /^Falta o DDD/,
        'Escolha a sua função.',
        /^Para continuar, autorize/
      );
      expect(await app.valueOf('Telefone')).toBe('99912-3456');

      await app.choosePhoto();
      await app.see('Remover');
      await completeProfile(app);
      await seeAll(
        app,
        'Olá, Maria',
        'Nenhum evento confirmado',
        'Nenhuma reserva ativa',
        'Nenhuma notícia publicada'
      );
      await app.seeNo('Gestão');
      await app.tap('Eventos');
      await app.see('Nenhum evento disponível');
      await app.tap('Perfil');
      await app.see('(68) 99912-3456');
      await app.seePhoto();

      await app.tap('Editar perfil');
      await app.fill('Nome completo', "Maria D'Ávila");
      await app.tap('Salvar');
      await seeAll(app, "Maria D'Ávila", 'maria@al.ac.leg.br');
    }
  );

  journey(
    'check 2: a new event is pushed and listed without refreshing',
    async (stage) => {
      const { app } = await memberOnPhone(stage);
      await app.tap('Eventos');
      await app.see('Nenhum evento disponível');
      const event = await stage.publish({ capacity: 2 });
      await seeAll(app, '0/2 inscritos', 'Avisos, 1 não lido');
      await app.see(`${dayIn(10).withWeekday}, 09:00 às 17:00`);
      await app[stage.zoned('') ? 'see' : 'seeNo']('Horários de Brasília');
      await eventually(async () =>
        expect(
          await items(stage.staff, `/staff/events/${event.id}/notices`)
        ).toMatchObject([{ received: 1 }])
      );
      await app.settled();
      expect(await app.banners()).toMatchObject([
        { title: 'Novo evento: Fórum das Assembleias' },
      ]);
    }
  );

  journey(
    'check 3: a full event shows Esgotado and cannot be joined',
    async (stage) => {
      const event = await stage.publish({ capacity: 2 });
      await ok(register(await stage.person(), event));
      await ok(register(await stage.person(), event));
      const { app } = await memberOnPhone(stage);
      await tapThrough(app, 'Eventos', /Fórum das Assembleias/);
      await seeAll(app, 'Participantes', '2/2 inscritos', 'Esgotado');
      expect(await app.isDisabled('Inscrever-se')).toBe(true);
    }
  );

  journey(
    'staff correct a form, see the notice, publish, and decide a request',
    async (stage) => {
      const member = await stage.person({ name: 'Rui Barbosa' });
      const { app } = await staffOnPhone(stage);
      await fillEventForm(app, 'Seminário de Orçamento', '2,5');
      await tapThrough(app, 'Inscrições dependem de aprovação', 'Salvar');
      await app.see(/^Informe um número inteiro/);
      await tapThrough(app, 'Voltar', 'Continuar editando');
      expect(await stage.rows('events')).toEqual([]);

      await fillAll(app, {
        Vagas: '2.000',
        'Coordenadas (opcional)': '(-15,7997, -47,8642)',
      });
      await app.tap('Salvar');
      await seeAll(
        app,
        '2 pessoas vão receber este aviso:',
        'Novo evento: Seminário de Orçamento'
      );
      await app.tap('Salvar e avisar');
      await app.see('0/2.000 inscritos');
      const [event] = await items(member, '/events');
      expect(event).toMatchObject({
        startAt: `${dayIn(10).iso}T12:00:00.000Z`,
        latitude: -15.7997,
      });

      await ok(register(member, event));
      await tapThrough(app, /Seminário de Orçamento/, 'Inscrições e reservas');
      await app.see(/^Rui Barbosa/);
      await app.tap('Aprovar');
      await app.see(/^Pedido (aprovado|recusado)$/);
      await app.tap('Aprovados');
      await app.see(/^Rui Barbosa/);
      await app.tap('Voltar');
      await seeAll(app, '1/2.000 inscritos', 'Destinatários: 2');
    }
  );

  journey(
    'a stale save keeps what was typed; staff cancel an event and delete a draft',
    async (stage) => {
      const event = await stage.publish();
      await stage.publish({ title: 'Ideia', status: 'draft' });
      const { app } = await staffOnPhone(stage);
      await tapThrough(
        app,
        'Gestão',
        'Gerenciar eventos',
        /Fórum das Assembleias/,
        'Editar evento'
      );
      await app.fill('Local', 'Auditório');
      await stage.edit(event, { capacity: 50 });
      await app.tap('Salvar');
      await app.see(/^Outra pessoa alterou/);
      await app.tap('Salvar');
      await app.see('Local: Plenário 2 → Auditório');
      await app.tap('Salvar e avisar');
      await seeAll(app, 'Auditório, Brasília/DF', '0/50 inscritos');

      await tapThrough(app, 'Cancelar evento', 'Sim, cancelar');
      await app.see('Cancelado');
      await tapThrough(
        app,
        'Voltar',
        /Ideia/,
        'Excluir rascunho',
        'Sim, excluir'
      );
      await app.see('Novo evento');
      await app.seeNo('Ideia');
      expect(await stage.rows('events')).toMatchObject([
        { status: 'cancelled' },
      ]);
    }
  );

  journey('an expired sign-in returns to the welcome screen', async (stage) => {
    const { app } = await memberOnPhone(stage);
    await app.reopen(() => stage.advance(91 * DAY));
    await seeAll(app, 'Sua sessão expirou. Entre novamente.', 'Criar conta');
  });
}
