export const events = {
  events: {
    filters: { all: 'Todos', open: 'Abertos', mine: 'Meus' },
    empty: 'Nenhum evento disponível',
    emptyHint: {
      all: 'Os eventos aparecem aqui assim que forem publicados.',
      open: 'Não há inscrições abertas no momento.',
      mine: 'Inscreva-se em um evento para acompanhá-lo aqui.',
    },
    standing: {
      draft: 'Rascunho',
      open: 'Inscrições abertas',
      soldOut: 'Esgotado',
      closed: 'Inscrições encerradas',
      underWay: 'Em andamento',
      finished: 'Realizado',
      cancelled: 'Cancelado',
    },
    mine: {
      pending: 'Aguardando aprovação',
      confirmed: 'Inscrição confirmada',
      declined: 'Inscrição recusada',
    },
    seats: '{{taken}}/{{capacity}} inscritos',
    when: 'Data e horário',
    where: 'Local',
    participants: 'Participantes',
    description: 'Descrição',
    needsApproval: 'A inscrição depende de aprovação da associação.',
    whatChanged: 'O que mudou',
    changed: 'Alterado',
    cancelledTitle: 'Evento cancelado',
    cancelledText:
      'Ele não vai acontecer. Se você reservou hospedagem ou passagens, reveja os seus planos.',
    register: 'Inscrever-se',
    registered: 'Sua vaga está garantida',
    requested: 'Pedido enviado para aprovação',
    cancelRegistration: 'Cancelar inscrição',
    cancelTitle: 'Cancelar a sua inscrição?',
    cancelText:
      'A vaga fica livre para outra pessoa. As reservas de hospedagem continuam valendo.',
    registrationCancelled: 'Inscrição cancelada',
    mute: 'Silenciar este evento',
    muteHint: 'Sem avisos nem e-mails de mudança ou cancelamento.',
    unwarned:
      'Você tem inscrição e não receberá aviso se este evento mudar ou for cancelado.',
  },
} as const;
