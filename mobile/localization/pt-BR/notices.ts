export const notices = {
  inbox: {
    bell_zero: 'Avisos',
    bell_one: 'Avisos, 1 não lido',
    bell_other: 'Avisos, {{count}} não lidos',
    summary: '{{count}} novos avisos',
    open: 'Toque para abrir',
    aware: 'Estou ciente',
    seeEvent: 'Ver evento',
    unread: 'Não lido',
    readAll: 'Marcar todos como lidos',
    empty: 'Nenhum aviso',
    noOthers: 'Nenhum outro aviso',
    emptyHint: 'Novos eventos e mudanças aparecem aqui.',
    retention: 'Os avisos ficam guardados por {{days}} dias.',
  },
  notifications: {
    channels: { important: 'Avisos importantes', silent: 'Avisos silenciosos' },
    askTitle: 'Saiba se um evento mudar',
    askText:
      'Permita as notificações para receber mudanças de horário, de local e cancelamentos antes de viajar.',
    ask: 'Ativar notificações',
    deniedTitle: 'Notificações bloqueadas',
    deniedText:
      'Este aparelho não mostra os avisos. Com o aplicativo aberto, as listas e os avisos continuam se atualizando.',
    deniedInBrowser:
      'Permita-as nas configurações deste site no navegador. As listas e os avisos continuam se atualizando.',
    openSettings: 'Abrir ajustes do aparelho',
    mine: 'Seus eventos e reservas',
    others: 'Novidades',
    allStates: 'Todos os estados',
    statesHint:
      'Você recebe aviso de novos eventos só destes estados. Todos continuam na lista de eventos.',
    fewer: 'Menos interrupções',
    prefs: {
      newEvents: {
        label: 'Novos eventos',
        hint: 'Quando a associação publica um evento.',
      },
      eventUpdates: {
        label: 'Atualizações de eventos',
        hint: 'Mudanças, cancelamentos, mensagens e respostas.',
      },
      reservations: {
        label: 'Situação das reservas',
        hint: 'Respostas sobre hospedagem e serviços.',
      },
      news: { label: 'Notícias', hint: 'Quando sai uma publicação.' },
      reminders: {
        label: 'Lembretes',
        hint: 'Um dia antes de um evento e 30 minutos antes de um compromisso.',
      },
      onlyMyEvents: {
        label: 'Só os meus eventos',
        hint: 'As mudanças dos outros, que já chegam sem som, deixam de chegar.',
      },
      quietHours: {
        label: 'Horário de silêncio',
        hint: 'Só toca a mudança de um evento seu das próximas 24 horas.',
      },
      emailFallback: {
        label: 'Avisar por e-mail',
        hint: 'Se você não tocar em Estou ciente num aviso importante.',
      },
      emailDigest: {
        label: 'Resumo por e-mail',
        hint: 'Às 8h, com os novos eventos que não chegaram ao seu aparelho.',
      },
    },
    updatesOff:
      'Você não receberá aviso nem e-mail se um evento mudar ou for cancelado.',
    quietRange: 'Das {{start}} às {{end}}',
    test: 'Enviar notificação de teste',
  },
} as const;
