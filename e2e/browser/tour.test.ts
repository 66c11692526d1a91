// Walks every screen, checks it for accessibility and overflow, and saves a
// picture in .cache/screens. With SCREENSHOTS set it also renews the README's.
import axe from 'axe-core';
import sharp from 'sharp';

import { addSamples, COLLEAGUES } from '../../server/demo/samples';
import {
  linkIn,
  PASSWORD,
  signInRequest,
  UNCONFIRMED,
} from '../../server/test/client';
import { tapThrough } from '../stage';

import { journey } from './journey';

const IN_README = ['home', 'participants', 'event', 'agenda'];
const BACK = 'Voltar';

// Each stop is its name, the taps that lead to it, and a text that it shows.
const MEMBER_STOPS = [
  ['home', [], 'Últimas notícias'],
  ['inbox', [/^Avisos/], /^Novo horário e local/],
  ['event', ['Ver evento'], 'Data e horário'],
  [
    'event-history',
    ['Estou ciente', 'Silenciar este evento'],
    /^Você tem inscrição/,
  ],
  ['event-stays', ['Reservar hospedagem'], 'Hotel Esplanada'],
  ['stay', [/Hotel Esplanada/], 'Quartos'],
  [
    'booking',
    ['Reservar', 'Transporte', 'Revisar reserva'],
    'Confira os campos indicados.',
  ],
  ['booking-summary', ['Transporte', 'Revisar reserva'], 'Resumo da reserva'],
  ['reservation', ['Enviar reserva'], 'Pendente'],
  ['events', [BACK, BACK, BACK, BACK, BACK, 'Eventos'], 'Abertos'],
  ['stays', ['Estadias'], 'Hotel Esplanada'],
  ['reservations', ['Minhas reservas'], 'Histórico'],
  ['news', [BACK, 'Notícias'], 'Institucional'],
  ['article', [/Assembleias aprovam/], 'Principais pontos'],
  ['agenda', [BACK, 'Agenda'], 'Reunião da bancada'],
  ['agenda-week', ['Semana'], 'Semana anterior'],
  ['appointment', [/Reunião da bancada/], 'Excluir compromisso'],
  ['profile', [BACK, 'Perfil'], 'Suporte'],
  ['edit-profile', ['Editar perfil'], 'Nome completo'],
  ['notification-settings', [BACK, 'Notificações'], 'Novidades'],
  ['states', ['Estados de interesse'], 'AC'],
  ['quiet-hours', [BACK, 'Horário de silêncio', /^Das 22/], 'Hora de início'],
  ['privacy', [BACK, BACK, 'Privacidade e segurança'], 'Seus dados'],
  ['change-email', ['Alterar e-mail'], 'Senha atual'],
  ['delete-account', [BACK, 'Excluir conta'], 'Excluir minha conta'],
  ['support', [BACK, BACK, 'Suporte'], 'Credenciamento'],
  ['ticket', [/Credenciamento/], 'Chamado'],
];

const STAFF_STOPS = [
  ['staff', ['Gestão'], 'Gestão da associação'],
  ['queue', ['Pedidos'], 'Aprovar'],
  ['queue-approved', ['Aprovados'], 'Cancelar confirmação'],
  ['staff-events', [BACK, 'Gerenciar eventos'], /^Conferência/],
  ['manage-event', [/Conferência/], /^Destinatários/],
  ['participants', ['Participantes'], '5 de 7 cientes'],
  ['event-message', [BACK, 'Enviar aviso aos inscritos'], 'Revisar aviso'],
  ['notice-preview', [BACK, 'Cancelar evento'], 'Sim, cancelar'],
  ['event-form', [BACK, 'Editar evento'], 'Vagas'],
  [
    'staff-stays',
    [BACK, BACK, BACK, 'Gerenciar hospedagens'],
    'Hotel Esplanada',
  ],
  ['manage-stay', [/Hotel Esplanada/], 'Duplo'],
  ['room-form', ['Duplo'], 'Total de quartos'],
  ['stay-form', [BACK, 'Editar hospedagem'], 'Endereço'],
  ['staff-news', [BACK, BACK, BACK, 'Gerenciar notícias'], 'Institucional'],
  ['news-form', [/Assembleias aprovam/], 'Categoria'],
  ['news-preview', ['Prévia'], 'Principais pontos'],
  [
    'staff-tickets',
    [BACK, BACK, BACK, 'Chamados de suporte'],
    'Credenciamento',
  ],
  ['answer-ticket', [/Credenciamento/], 'Enviar resposta'],
];

/** Text that runs off the side of the screen. */
function overflowingText() {
  return [
    ...document.querySelectorAll(
      '[dir=auto]:not([aria-hidden=true] *), main *'
    ),
  ]
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

async function inspect(app, look, name) {
  const { page } = app;
  const picture = await page.screenshot({
    path: `.cache/screens/${look}/${name}.png`,
  });
  if (process.env.SCREENSHOTS && look === 'light' && IN_README.includes(name)) {
    await sharp(picture)
      .png({ palette: true })
      .toFile(`docs/screens/${name}.png`);
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })"
  );
  app.problems.push(
    ...violations.map(
      ({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`
    ),
    ...(await page.evaluate(overflowingText)).map(
      (text) => `${name}: cut off: ${text}`
    )
  );
}

/** What a phone does at its larger text sizes, for text that allows it. */
function enlargeText() {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(
      '[dir=auto]:not([data-enlarged], [role=tablist] a *)'
    )) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      element.dataset.enlarged = '';
      if (!/ionicons/i.test(fontFamily)) {
        element.style.fontSize = `${parseFloat(fontSize) * 1.3}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * 1.3}px`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

for (const [look, options] of Object.entries({
  light: { width: 390, deviceScaleFactor: 2 },
  'dark-large': { width: 360, colorScheme: 'dark' },
})) {
  journey(`every screen is accessible and whole: ${look}`, async (stage) => {
    const member = await stage.person({
      name: 'Helena Duarte',
      email: 'helena@example.org',
    });
    const colleagues = await Promise.all(
      COLLEAGUES.map(async (name) => (await stage.person({ name })).token)
    );
    await addSamples(stage.url, stage.staff.token, member.token, colleagues);
    async function open() {
      const app = await stage.phone(options);
      await (look === 'dark-large' && app.page.evaluate(enlargeText));
      return app;
    }

    for (const [person, stops] of [
      [member, MEMBER_STOPS],
      [stage.staff, STAFF_STOPS],
    ]) {
      const app = await open();
      await app.signIn(person.email);
      await app.see(/^Olá/);
      await (person === member &&
        app.tap(/novos avisos/).then(() => app.tap(BACK)));
      for (const [name, taps, text] of stops) {
        await tapThrough(app, ...taps);
        await app.see(text);
        await inspect(app, look, name);
      }
    }

    const newcomer = await open();
    await newcomer.see('Criar conta');
    await inspect(newcomer, look, 'welcome');
    await newcomer.signUp('nova@example.org');
    await newcomer.see('Nome completo');
    await inspect(newcomer, look, 'complete-profile');
    for (const page of ['sign-in', 'forgot', 'sign-up']) {
      await newcomer.page.goto(signInRequest(stage.url, page).address);
      await inspect(newcomer, look, page);
    }
    await newcomer.fill('E-mail', 'outra@example.org');
    await newcomer.fill('Senha', PASSWORD);
    await newcomer.tap('Mostrar senha');
    await newcomer.page.locator('#password[type=text]').press('Enter');
    await newcomer.see('Reenviar código');
    await inspect(newcomer, look, 'sign-up-code');

    const unproven = await stage.person(UNCONFIRMED);
    const app = await open();
    await app.signIn(unproven.email);
    await app.see('Corrigir e-mail');
    await inspect(app, look, 'home-unconfirmed');
    for (const name of ['email-confirmation', 'password-reset']) {
      await unproven.post(`/auth/${name}`);
      await app.page.goto(linkIn((await stage.mails()).at(-1)));
      await inspect(app, look, name);
    }
    await newcomer.page.goto(`${stage.url}/privacy`);
    await inspect(newcomer, look, 'privacy-notice');
  });
}
