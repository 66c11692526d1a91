export const areas = {
  news: {
    empty: 'Nenhuma notícia publicada',
    emptyHint: 'As publicações da associação aparecem aqui.',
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
