import {
  addStay,
  eventAt,
  linkIn,
  ok,
  PASSWORD,
  register,
  submitPage,
} from '../../server/test/client';
import {
  eventually,
  fillAll,
  memberOnPhone,
  nineOClockIn,
  seeAll,
  tapThrough,
} from '../stage';
import { PATIENCE_MS } from '../wait';

import { completeProfile } from './events';
import { openAgendaAt, stayOf } from './planning';

const REQUEST_TIMEOUT_MS = 10_000;

const addAppointment = (member, title) =>
  ok(member.post('/appointments', eventAt(nineOClockIn(1), { title })));

export function privacyJourneys(journey) {
  journey(
    'check 10: after a restart offline, everything reads and nothing writes',
    async (stage) => {
      const member = await stage.person({ name: 'Jabuticaba Silva' });
      await ok(
        register(member, await stage.publish({ title: 'Meu encontro' }))
      );
      await stage.publish();
      await stayOf(member, (await addStay(stage.staff)).room, 3, 4);
      await addAppointment(member, 'Café da jabuticaba');
      await ok(
        stage.staff.post('/staff/news', {
          title: 'Carta',
          category: 'Artigo',
          body: 'Corpo da carta',
          published: true,
        })
      );
      const app = await stage.phone();
      await app.signIn(member.email);
      await seeAll(app, 'Meu encontro', 'Avisos, 3 não lidos');
      await eventually(async () =>
        expect((await app.stored()).join()).toMatch(
          /(?=.*filter=all)(?=.*\/appointments)(?=.*\/news)/
        )
      );
      await app.tap('Perfil');
      await app.see(member.email);
      expect((await app.stored()).join()).not.toMatch(
        /jabuticaba|Corpo da carta/i
      );

      await app.reopen(() => app.setOnline(false));
      await seeAll(
        app,
        'Sem conexão',
        /^Atualizado em \d\d\/\d\d\/\d{4} \d\d:\d\d/,
        'Meu encontro',
        'Hotel Planalto'
      );
      await tapThrough(app, 'Notícias', /Carta/);
      await seeAll(app, 'Corpo da carta', 'Sem conexão');
      await tapThrough(app, 'Voltar', /^Avisos/);
      await app.see('Novo evento: Meu encontro');
      await app.tap('Voltar');
      await openAgendaAt(app, 1);
      await seeAll(app, 'Café da jabuticaba', 'Sem conexão');
      await tapThrough(app, 'Eventos', /Fórum das Assembleias/, 'Inscrever-se');
      await app.seeToast('Sem conexão');

      await app.setOnline(true);
      await app.seeNo(/^Atualizado em/);
      await app.listening();
      expect(await stage.rows('registrations')).toHaveLength(1);
    }
  );

  journey(
    'a lost answer keeps the form, and the retry makes one reservation',
    async (stage) => {
      await addStay(stage.staff, { totalRooms: 5 });
      const { app } = await memberOnPhone(stage);
      await tapThrough(app, 'Estadias', /Hotel Planalto/, 'Reservar');
      await app.fill('Observações (opcional)', 'Andar baixo');
      await stage.fault({ loseAnswerTo: 'POST /reservations' });
      await tapThrough(app, 'Revisar reserva', 'Enviar reserva');
      await app.seeToast('Sem conexão');
      expect(await app.valueOf('Observações (opcional)')).toBe('Andar baixo');
      await stage.fault({});
      await tapThrough(app, /Sem conexão/, 'Enviar reserva');
      await app.see('Pendente');
      expect(await stage.rows('reservations')).toHaveLength(1);
    }
  );

  journey(
    'a link that hangs falls back to the cache, and does not sign out',
    async (stage) => {
      await stage.publish();
      const { app } = await memberOnPhone(stage);
      await eventually(async () =>
        expect((await app.stored()).join()).toContain('filter=all')
      );
      await app.tap('Perfil');
      await app.see('Editar perfil');
      await app.reopen(() => stage.fault({ hang: true }));
      await app.tap('Eventos');
      await app.see('Fórum das Assembleias');
      await app.see('Sem conexão', REQUEST_TIMEOUT_MS + PATIENCE_MS);
    }
  );

  journey(
    'a member exports their data and changes e-mail and password',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage);
      await addAppointment(member, 'Café reservado');
      await tapThrough(app, 'Perfil', 'Privacidade e segurança');
      const exported = JSON.parse(
        await app.shared(() => app.tap('Exportar meus dados'))
      );
      expect(exported).toMatchObject({
        profile: { email: member.email },
        appointments: [{ title: 'Café reservado' }],
      });

      await app.tap('Alterar e-mail');
      await fillAll(app, {
        'Novo e-mail': ' Nova@Example.org ',
        'Senha atual': 'errada',
      });
      await app.tap('Enviar link');
      await app.see('Senha incorreta.');
      await app.fill('Senha atual', PASSWORD);
      await app.tap('Enviar link');
      await app.seeToast(/^Se o novo e-mail/);
      await submitPage(linkIn((await stage.mails())[0]), {});
      await tapThrough(app, 'Voltar', 'Privacidade e segurança');
      await app.see('nova@example.org');
      await app.tap('Alterar senha');
      await app.seeToast('Enviamos um link para o seu e-mail');
      await submitPage(
        linkIn(
          (await stage.mails()).find((mail) => mail.includes('nova senha'))
        ),
        { password: 'senha bem diferente' }
      );
      await app.see('Sua sessão expirou. Entre novamente.');
      await eventually(async () => expect(await app.stored()).toEqual([]));
    }
  );

  journey(
    'check 11: after deletion, signing in again starts a new, empty profile',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage);
      await addAppointment(member, 'Compromisso antigo');
      await openAgendaAt(app, 1);
      await app.see('Compromisso antigo');
      await tapThrough(
        app,
        'Perfil',
        'Privacidade e segurança',
        'Excluir conta'
      );
      await app.fill('Digite EXCLUIR para confirmar', 'exclui');
      expect(await app.isDisabled('Excluir minha conta')).toBe(true);
      await app.fill('Digite EXCLUIR para confirmar', ' excluir ');
      await app.tap('Excluir minha conta');
      await app.seeToast('Sua conta foi excluída');
      await app.see('Criar conta');
      await app.settled();
      await app.seeNo(/^Sua sessão expirou/);
      expect(await app.stored()).toEqual([]);

      await app.signUp(member.email);
      await completeProfile(app, 'Nova Pessoa');
      await app.see('Olá, Nova');
      await openAgendaAt(app, 1);
      await app.see('Nada marcado neste dia');
    }
  );
}
