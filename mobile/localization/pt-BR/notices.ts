export const notices = {
  inbox: {
    bell_zero: 'Avisos',
    bell_one: 'Avisos, 1 não lido',
    bell_other: 'Avisos, {{count}} não lidos',
    summary: '{{count}} novos avisos',
    open: 'Toque para abrir',
    unread: 'Não lido',
    readAll: 'Marcar todos como lidos',
    empty: 'Nenhum aviso',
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
    what: 'O que receber',
    fewer: 'Menos interrupções',
    whenClosed: 'Com o aplicativo fechado',
    prefs: {
      newEvents: {
        label: 'Novos eventos',
        hint: 'Quando a associação publica um evento.',
      },
      eventUpdates: {
        label: 'Atualizações de eventos',
        hint: 'Mudanças, cancelamentos e respostas às suas inscrições.',
      },
      reservations: {
        label: 'Situação das reservas',
        hint: 'Respostas sobre hospedagem e serviços.',
      },
      news: { label: 'Notícias', hint: 'Quando sai uma publicação.' },
      reminders: {
        label: 'Lembretes de compromissos',
        hint: '30 minutos antes do início.',
      },
      onlyMyEvents: {
        label: 'Só os meus eventos',
        hint: 'Atualizações apenas dos eventos em que você tem inscrição ou reserva.',
      },
      quietHours: {
        label: 'Horário de silêncio',
        hint: 'Os avisos chegam sem som, exceto os importantes sobre um evento seu nas próximas 24 horas.',
      },
      emailFallback: {
        label: 'Avisar por e-mail',
        hint: 'Com o aplicativo fechado, os avisos podem demorar; se a mudança de horário ou local, ou o cancelamento, de um evento seu não chegar em {{minutes}} minutos, enviamos um e-mail.',
      },
    },
    updatesOff:
      'Você não receberá aviso nem e-mail se um evento mudar ou for cancelado.',
    quietRange: 'Das {{start}} às {{end}}',
    test: 'Enviar notificação de teste',
  },
} as const;
