// Every form that creates something: how to reach it, fill it in and send it.
import { addStay, items } from '../../server/test/client';
import { dayIn, fillAll, memberOnPhone, tapThrough } from '../stage';

const inStaffArea = (...taps) => ({
  isStaff: true,
  taps: [/^Gestão/, ...taps],
});

export const FORMS = {
  appointment: {
    taps: ['Agenda', 'Novo compromisso'],
    field: 'Título',
    request: 'POST /appointments',
    stored: async (member) =>
      (await items(member, '/appointments')).map(({ title }) => title),
    deletion: 'Excluir compromisso',
  },
  event: {
    ...inStaffArea('Gerenciar eventos', 'Novo evento'),
    field: 'Título',
    rest: {
      'Data de início': dayIn(10).typed,
      'Hora de início': '09:00',
      'Data de término': dayIn(10).typed,
      'Hora de término': '17:00',
      Local: 'Plenário 2',
      Cidade: 'Brasília',
      Vagas: '10',
    },
    picks: { 'Estado (UF)': 'DF' },
    send: ['Salvar', /^Salvar (e avisar|sem aviso)$/],
    request: 'POST /staff/events',
    stored: async (member) =>
      (await items(member, '/events')).map(({ title }) => title),
  },
  article: {
    ...inStaffArea('Gerenciar notícias', 'Nova notícia'),
    field: 'Título',
    rest: { Categoria: 'Artigo', Texto: 'Olá' },
    request: 'POST /staff/news',
    stored: async (member) =>
      (await items(member, '/staff/news')).map(({ title }) => title),
    photo: async (member) =>
      (await items(member, '/staff/news'))[0]?.coverFileId,
    deletion: 'Excluir notícia',
  },
  stay: {
    ...inStaffArea('Gerenciar hospedagens', 'Nova hospedagem'),
    field: 'Nome',
    rest: { Cidade: 'Natal', Endereço: 'Rua 1', 'Preço por noite (R$)': '100' },
    request: 'POST /staff/stays',
    stored: async (member) =>
      (await items(member, '/staff/stays')).map(({ name }) => name),
    photo: async (member) =>
      (await items(member, '/staff/stays'))[0]?.photoFileId,
    deletion: 'Excluir hospedagem',
  },
  room: {
    ...inStaffArea(
      'Gerenciar hospedagens',
      /Hotel Planalto/,
      'Novo tipo de quarto'
    ),
    prepare: (stage) => addStay(stage.staff),
    field: 'Nome',
    rest: { 'Máximo de hóspedes': '3', 'Total de quartos': '3' },
    request: 'POST /staff/stays/.*/room-types',
    stored: async (member) =>
      (await items(member, '/stays'))[0].roomTypes
        .slice(1)
        .map(({ label }) => label),
    deletion: 'Excluir tipo de quarto',
  },
  booking: {
    taps: ['Estadias', /Hotel Planalto/, 'Reservar'],
    prepare: (stage) => addStay(stage.staff, { totalRooms: 5 }),
    field: 'Observações (opcional)',
    send: ['Revisar reserva', 'Enviar reserva'],
    request: 'POST /reservations',
    stored: async (member) =>
      (await items(member, '/reservations')).map(({ notes }) => notes),
    isFinal: true,
  },
  ticket: {
    taps: ['Perfil', 'Suporte'],
    field: 'Assunto',
    rest: { Mensagem: 'Onde retiro?' },
    send: ['Enviar'],
    request: 'POST /tickets',
    stored: async (member) =>
      (await items(member, '/tickets')).map(({ subject }) => subject),
    isFinal: true,
  },
  message: {
    ...inStaffArea('Gerenciar eventos', /Fórum/, 'Enviar aviso aos inscritos'),
    prepare: (stage) => stage.publish(),
    field: 'Mensagem',
    send: ['Revisar aviso', 'Enviar aviso'],
    request: 'POST /staff/events/.*/messages',
    async stored(member) {
      const [{ id }] = await items(member, '/events');
      const history = await items(member, `/events/${id}/history`);
      return history.flatMap(({ body }) => /Primeiro|Segundo/.exec(body) ?? []);
    },
    isFinal: true,
  },
};

/** A phone with the form filled in, and "Primeiro" in its main field. */
export async function filledForm(stage, form) {
  await form.prepare?.(stage);
  const { app, member } = await memberOnPhone(stage, { isStaff: form.isStaff });
  await tapThrough(app, ...form.taps);
  await fillAll(app, { [form.field]: 'Primeiro', ...form.rest });
  for (const [label, option] of Object.entries(form.picks ?? {})) {
    await app.pick(label, option);
  }
  return {
    app,
    member,
    send: () => tapThrough(app, ...(form.send ?? ['Salvar'])),
  };
}
