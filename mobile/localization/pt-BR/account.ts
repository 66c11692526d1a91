export const account = {
  welcome: {
    tagline: 'Eventos, hospedagem e notícias da sua associação.',
    invitation: 'Inscreva-se nos eventos e saiba quando algo mudar.',
    signIn: 'Entrar',
    signUp: 'Criar conta',
    expired: 'Sua sessão expirou. Entre novamente.',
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
} as const;
