import { DAY_MS, MINUTE_MS } from '@agenda/contract';

import { queueMail } from '../platform/mail/queue';
import type { Work } from '../platform/service';

import { issueLink, LIFETIMES } from './links';

export const CODE_MINUTES = 30;

const IGNORE = 'Se não foi você que pediu, ignore esta mensagem.';

const LINK_MAILS = {
  confirm: {
    subject: 'Confirme o seu e-mail',
    lead: 'Confirme este endereço para receber por e-mail as mudanças urgentes dos seus eventos. O link vale por 7 dias:',
  },
  reset: {
    subject: 'Defina uma nova senha',
    lead: 'Abra o link para escolher uma nova senha. Ele vale por 1 hora e encerra as sessões abertas da sua conta:',
  },
  'change-email': {
    subject: 'Confirme o seu novo e-mail',
    lead: 'Abra o link para passar a entrar com este endereço. Ele vale por 24 horas:',
  },
};

export async function mailLink(
  work: Work,
  userId: number,
  purpose: keyof typeof LINK_MAILS,
  to: string
): Promise<void> {
  const link = await issueLink(work, { userId, purpose, payload: to });
  const { subject, lead } = LINK_MAILS[purpose];
  await queueMail(
    work,
    {
      to,
      subject: `Agenda Legislativa: ${subject}`,
      text: `${lead}\n\n${link}\n\n${IGNORE}`,
    },
    { userId, rank: 'awaited', lifetimeMs: LIFETIMES[purpose] }
  );
}

export const mailCode = (work: Work, to: string, code: string): Promise<void> =>
  queueMail(
    work,
    {
      to,
      subject: 'Agenda Legislativa: O seu código',
      text: `Digite este código na página Criar conta. Ele vale por ${CODE_MINUTES} minutos:\n\n${code}\n\nNão o informe a ninguém. ${IGNORE}`,
    },
    { rank: 'awaited', lifetimeMs: CODE_MINUTES * MINUTE_MS }
  );

export const mailEmailChanged = (
  work: Work,
  userId: number,
  oldAddress: string,
  newAddress: string
): Promise<void> =>
  queueMail(
    work,
    {
      to: oldAddress,
      subject: 'Agenda Legislativa: O e-mail da sua conta mudou',
      text: `A sua conta agora entra com ${newAddress}.\n\nSe não foi você que fez a troca, avise imediatamente: ${work.service.config.ASSOCIATION_NAME}.`,
    },
    { userId, rank: 'other', lifetimeMs: 3 * DAY_MS }
  );
