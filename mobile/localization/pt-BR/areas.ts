export const areas = {
  news: {
    empty: 'Nenhuma notícia publicada',
    emptyHint: 'As publicações da associação aparecem aqui.',
    wideTable: 'Deslize a tabela para ver mais colunas.',
  },
  agenda: {
    month: { label: 'Mês', previous: 'Mês anterior', next: 'Próximo mês' },
    week: {
      label: 'Semana',
      previous: 'Semana anterior',
      next: 'Próxima semana',
    },
    empty: 'Nada marcado neste dia',
    new: 'Novo compromisso',
    notes: 'Anotações',
    private: 'Só você vê os seus compromissos.',
    saved: 'Compromisso salvo',
    delete: 'Excluir compromisso',
    gone: 'Este compromisso foi excluído',
    startsAt: 'Começa às {{time}}',
    reminder: {
      set: 'Lembrete {{minutes}} minutos antes.',
      tooSoon:
        'Sem lembrete: faltam menos de {{minutes}} minutos para o início.',
      off: 'Sem lembrete: os lembretes estão desligados em Notificações.',
      notAllowed: 'Sem lembrete: este aparelho não permite notificações.',
    },
    alarmsLate:
      'O Android pode atrasar os lembretes em até uma hora enquanto você não permitir alarmes.',
    allowAlarms: 'Permitir alarmes',
  },
  support: {
    new: 'Fale com a associação',
    subject: 'Assunto',
    message: 'Mensagem',
    send: 'Enviar',
    sent: 'Chamado enviado',
    mine: 'Seus chamados',
    empty: 'Nenhum chamado',
    reply: 'Resposta',
  },
} as const;
