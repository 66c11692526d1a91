export const account = {
  welcome: {
    tagline: 'Eventos, hospedagem e notícias da sua associação.',
    invitation: 'Inscreva-se nos eventos e saiba quando algo mudar.',
    signIn: 'Entrar',
    openApp: 'Abrir o evento no aplicativo',
    signUp: 'Criar conta',
    expired: 'Sua sessão expirou. Entre novamente.',
    maybeDeleted:
      'Você pediu a exclusão, e a sua conta pode ter sido excluída. Para ter certeza, tente entrar: se ela não existe mais, a entrada é recusada.',
    unreadable: 'Não foi possível abrir a sua sessão neste aparelho.',
    unsafeAddress:
      'Este aplicativo foi configurado com um endereço sem HTTPS. Avise a associação.',
  },
  profile: {
    intro:
      'A associação usa estes dados para organizar as suas inscrições e reservas.',
    photo: 'Foto (opcional)',
    name: 'Nome completo',
    role: 'Função',
    roles: {
      representative: 'Deputado(a)',
      advisor: 'Assessor(a) parlamentar',
      team: 'Equipe legislativa',
      other: 'Outra função',
    },
    office: 'Assembleia ou gabinete',
    phone: 'Telefone',
    phoneHint: 'Com DDD. Exemplo: (68) 99912-3456',
    email: 'E-mail',
    consent:
      'Autorizo o tratamento dos meus dados conforme o aviso de privacidade (LGPD).',
    readNotice: 'Ler o aviso de privacidade',
    saveAndContinue: 'Salvar e continuar',
    saved: 'Perfil salvo',
    signOut: 'Sair',
    signOutTitle: 'Sair da conta?',
    signOutText:
      'Este aparelho deixa de receber avisos e lembretes, e os dados guardados nele são apagados.',
    signOutNow: 'Sim, sair',
    version: 'Versão {{version}}',
  },
  consent: {
    title: 'O aviso de privacidade mudou',
    meanwhile: 'Até você aceitar, vale a versão anterior.',
    accept: 'Aceitar a nova versão',
    accepted: 'Consentimento registrado',
  },
  email: {
    unconfirmed: {
      title: 'Confirme o seu e-mail',
      text: 'Enquanto {{email}} não for confirmado, você não recebe e-mail quando um evento seu muda.',
    },
    refused: {
      title: 'O seu e-mail não está recebendo',
      text: 'Uma mensagem para {{email}} foi recusada. Até resolver, você não recebe e-mail quando um evento seu muda.',
    },
    taken: {
      title: 'Informe outro e-mail',
      text: '{{email}} pertence a outra pessoa. Os seus dados continuam só seus, mas você não recebe e-mails nem pode recuperar a senha.',
    },
    correct: 'Corrigir e-mail',
    confirm: 'Está certo: enviar link',
  },
  privacy: {
    access: 'Acesso',
    data: 'Seus dados',
    password: 'Alterar senha',
    passwordHint:
      'A senha é trocada por um link enviado ao seu e-mail. A troca encerra a sessão em todos os aparelhos.',
    passwordSent: 'Enviamos um link para o seu e-mail',
    emailIntro:
      'A troca vale quando você abrir o link enviado ao novo endereço. O endereço atual será avisado.',
    newEmail: 'Novo e-mail',
    currentPassword: 'Senha atual',
    sendLink: 'Enviar link',
    consent: 'Consentimento registrado em',
    export: 'Exportar meus dados',
    deleteText:
      'O seu perfil, a foto, os compromissos, os chamados e as preferências serão apagados. As inscrições e reservas futuras serão canceladas.',
    deleteHistory:
      'As participações passadas ficam apenas como estatística, sem identificar você.',
    typeWord: 'Digite {{word}} para confirmar',
    wordMissing: 'Falta digitar {{word}}.',
    lastStaffTitle: 'Você é a única pessoa da equipe',
    lastStaffText:
      'Sem a sua conta, ninguém poderá alterar eventos nem responder a pedidos, até que quem cuida do servidor convide outra pessoa.',
    deleteAnyway: 'Excluir mesmo assim',
    unconfirmedDeletion:
      'A resposta não chegou. A sua conta pode ter sido excluída.',
    deleteNow: 'Excluir minha conta',
    deleted: 'Sua conta foi excluída',
  },
} as const;
