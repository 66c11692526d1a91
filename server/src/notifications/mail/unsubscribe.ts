// One-click unsubscription (RFC 8058), which turns off one kind of mail.
import type { Routes } from '../../platform/http/api';
import { actionUrl, hostAction } from '../../platform/pages/mailedActions';
import { messagePage } from '../../platform/pages/page';
import type { Scope } from '../../platform/service';
import { signalMembers } from '../signals';
import type { MailSwitch } from '../tables';

const PATH = '/unsubscribe';

const KINDS: Record<MailSwitch, string> = {
  emailFallback: 'e-mails sobre mudanças e cancelamentos dos seus eventos',
  emailDigest: 'o resumo diário de novos eventos',
};

interface Subscription {
  userId: number;
  kind: MailSwitch;
}

export const unsubscribeUrl = (
  scope: Scope,
  userId: number,
  kind: MailSwitch
): Promise<string> => actionUrl<Subscription>(scope, PATH, { userId, kind });

export const unsubscribePage: Routes = (api, service) =>
  hostAction<Subscription>(api, service, PATH, {
    ask: async (_scope, { kind }) => ({
      title: 'Parar de receber',
      text: `Você deixará de receber ${KINDS[kind]}. Os avisos no aplicativo continuam.`,
      button: 'Não quero mais receber',
    }),
    async act(work, { userId, kind }) {
      await work.db
        .updateTable('prefs')
        .set({ [kind]: 0 })
        .where('userId', '=', userId)
        .execute();
      await signalMembers(work, [userId], { prefs: true });
      return messagePage(
        'E-mails desativados',
        `Você não receberá mais ${KINDS[kind]}. Para voltar atrás, abra Perfil > Notificações no aplicativo.`
      );
    },
  });
