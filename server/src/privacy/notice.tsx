import { formatDay, NOTICE_RETENTION_DAYS } from '@agenda/contract';

import { CONSENT_VERSION } from '../accounts/consent';
import { appRequestIn, searchOf } from '../accounts/pages/hosting';
import { redirectAddresses } from '../accounts/signIn';
import type { Config } from '../platform/config';
import { PUBLIC_PAGE, type Routes } from '../platform/http/api';
import { type PageContent, sendPage } from '../platform/pages/page';

const sections = (config: Config): Record<string, string[]> => ({
  'Quem cuida dos seus dados': [
    `Controlador: ${config.CONTROLLER_NAME ?? config.ASSOCIATION_NAME}.`,
    config.DPO_NAME && config.DPO_EMAIL
      ? `Encarregado de proteção de dados: ${config.DPO_NAME}, ${config.DPO_EMAIL}.`
      : 'Esta é uma instalação de teste, sem encarregado de proteção de dados indicado.',
  ],
  'O que guardamos e para quê': [
    'E-mail e senha, para você entrar e receber mensagens da conta, mudanças dos seus eventos e o resumo de novos eventos.',
    'Nome, função, estado, assembleia ou gabinete, telefone e, se você quiser, foto, para identificar você perante a associação.',
    'Inscrições, reservas e pedidos de serviço, para organizar os eventos e a hospedagem.',
    'Compromissos, para montar a sua agenda, e chamados, para prestar suporte.',
    'Preferências, avisos e um código de cada aparelho conectado, para entregar as notificações.',
    'Uma agenda pode revelar opinião política, e uma observação de reserva pode revelar dados de saúde. Por isso, tratamos tudo com base no seu consentimento, registrado com a data e a versão deste aviso.',
  ],
  'Quem vê o quê': [
    'A equipe da associação vê o seu nome, função, assembleia ou gabinete e estado junto das suas inscrições, reservas (com as observações), pedidos de serviço e chamados.',
    'Nos eventos em que você tem inscrição ou reserva, a equipe vê também o seu telefone e se você recebeu e confirmou os avisos importantes, ou por que não os recebeu, e anota se avisou você por telefone.',
    'Só você vê os seus compromissos e a sua foto. Os outros associados veem apenas o total de inscritos.',
    'Não vendemos dados. O serviço não envia nada a hotéis nem a qualquer outro terceiro.',
    'O mapa de um local é desenhado pelo provedor de mapas do seu celular, que recebe a área exibida.',
  ],
  'Por quanto tempo': [
    'Os dados da conta ficam guardados até você excluí-la.',
    `Os avisos, e o registro de quem os confirmou, são apagados após ${NOTICE_RETENTION_DAYS} dias. Um aviso importante sem confirmação fica até o fim do evento.`,
    'Depois da exclusão, inscrições e reservas permanecem apenas como estatística, sem identificação nem textos seus. Cópias de segurança anteriores duram até a associação descartá-las.',
  ],
  'Como protegemos': [
    'A conexão é criptografada. Os dados do perfil, a foto e os textos que você escreve são criptografados no servidor, assim como tudo o que fica no seu aparelho.',
  ],
  'Os seus direitos': [
    'Em Perfil, você consulta e corrige os seus dados.',
    'Em Perfil > Privacidade e segurança, você exporta tudo e exclui a conta a qualquer momento, o que revoga o consentimento. Sem ele, não é possível usar o aplicativo.',
    'Para os demais direitos do artigo 18 da LGPD (Lei 13.709/2018), fale com o encarregado. Você também pode recorrer à ANPD.',
  ],
});

function wayBack(config: Config, query: unknown): PageContent['other'] {
  const signUp = appRequestIn(config, query);
  const { redirect_uri: asked } = query as Record<string, unknown>;
  return signUp
    ? {
        label: 'Voltar para Criar conta',
        href: `/auth/sign-up${searchOf(signUp)}`,
      }
    : {
        label: 'Voltar ao aplicativo',
        href:
          redirectAddresses(config).find((known) => known === asked) ?? '/app/',
      };
}

export const privacyNotice: Routes = (api, { config }) => {
  api.get('/privacy', PUBLIC_PAGE, ({ query }, reply) =>
    sendPage(reply, config, {
      title: 'Aviso de privacidade',
      wide: true,
      other: wayBack(config, query),
      body: (
        <>
          <small>Versão de {formatDay(CONSENT_VERSION)}</small>
          {Object.entries(sections(config)).map(([heading, paragraphs]) => (
            <section key={heading}>
              <h2>{heading}</h2>
              {paragraphs.map((text) => (
                <p key={text}>{text}</p>
              ))}
            </section>
          ))}
        </>
      ),
    })
  );
};
