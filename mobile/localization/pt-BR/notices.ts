export const notices = {
  inbox: {
    bell_zero: 'Avisos',
    bell_one: 'Avisos, 1 não lido',
    bell_other: 'Avisos, {{count}} não lidos',
    summary: '{{count}} novos avisos',
    open: 'Toque para abrir',
    aware: 'Estou ciente',
    seeEvent: 'Ver evento',
    seeReservation: 'Ver reserva',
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
    blockedTitle: 'Avisos importantes bloqueados',
    blockedText:
      'Este aparelho não mostra mudanças nem cancelamentos. Ative-os nas notificações do aplicativo, nos ajustes do aparelho.',
    deniedInBrowser:
      'Permita-as nas configurações deste site no navegador. As listas e os avisos continuam se atualizando.',
    openSettings: 'Abrir ajustes do aparelho',
    device: 'Neste aparelho',
    whenClosed: {
      instant: 'Com o aplicativo fechado, os avisos chegam na hora',
      slow: 'Com o aplicativo fechado, os avisos podem levar horas',
      unsure: 'Com o aplicativo fechado, os avisos podem não chegar',
      never: 'Com o aplicativo fechado, nenhum aviso chega aqui',
      mailed: '; mudanças nos seus eventos vão também por e-mail.',
    },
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
        hint: 'Um dia antes de um evento e 30 minutos antes de um compromisso. O de compromisso toca mesmo no horário de silêncio.',
      },
      onlyMyEvents: {
        label: 'Só os meus eventos',
        hint: 'As mudanças dos outros, que já chegam sem som, deixam de chegar.',
      },
      quietHours: {
        label: 'Horário de silêncio',
        hint: 'Só tocam os lembretes de compromissos e a mudança de um evento seu das próximas 24 horas.',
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
  instant: {
    label: 'Entrega imediata',
    hint: 'Avisa na hora com o aplicativo fechado. Deixa uma notificação permanente e usa mais bateria.',
    offerTitle: 'Saber na hora se um evento mudar?',
    offerText:
      'Com a entrega imediata, este aparelho fica ligado à associação mesmo com o aplicativo fechado. O Android mostra uma notificação permanente, e a bateria dura um pouco menos. Você pode desligar em Perfil, Notificações.',
    turnOn: 'Ativar entrega imediata',
    batteryTitle: 'Falta liberar a bateria',
    batteryText:
      'A economia de bateria pode interromper a entrega. Nos ajustes, procure Agenda Legislativa entre todos os aplicativos e escolha Não otimizar ou Sem restrições.',
    openBattery: 'Abrir ajustes de bateria',
    runningTitle: 'Entrega imediata ativa',
    runningText: 'Você saberá na hora se um evento mudar.',
  },
} as const;
