// What every mail of notices shares.
import type { Mail } from '../../platform/mail/transport';
import type { Scope, Work } from '../../platform/service';
import { isAt } from '../progress';
import { tally } from '../reports';
import { takesMail } from '../rules';
import { recordSighting } from '../sightings';
import type { MailSwitch } from '../tables';

import { unsubscribeUrl } from './unsubscribe';

/** Nothing if the member takes no mail of this kind. */
export async function subscriber(
  scope: Scope,
  userId: number,
  kind: MailSwitch,
  because: string
): Promise<Pick<Mail, 'to' | 'subscription'> | undefined> {
  const user = await scope.db
    .selectFrom('users')
    .innerJoin('prefs', 'prefs.userId', 'users.id')
    .select('email')
    .where('id', '=', userId)
    .where(takesMail(kind))
    .executeTakeFirst();
  return (
    user && {
      to: scope.cipher.open(user.email),
      subscription: {
        reason: `Você recebe este e-mail porque ${because}.`,
        unsubscribeUrl: await unsubscribeUrl(scope, userId, kind),
      },
    }
  );
}

export async function markEmailed(
  work: Work,
  userId: number,
  noticeIds: number[]
): Promise<void> {
  const userIds = [userId];
  const repeated = await work.db
    .selectFrom('unread')
    .select('noticeId')
    .where(isAt(work, noticeIds, userIds))
    .where('emailedAt', 'is not', null)
    .execute();
  for (const id of noticeIds) {
    await tally(
      work,
      id,
      'emailed',
      repeated.some(({ noticeId }) => noticeId === id) ? 0 : 1
    );
  }
  await work.db
    .updateTable('unread')
    .set({ mailDueAt: null, emailedAt: work.now })
    .where(isAt(work, noticeIds, userIds))
    .execute();
  await recordSighting(work, { noticeIds, userIds, of: 'notice' });
}
