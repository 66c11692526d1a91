// Single-use, expiring secrets: mailed links and sign-in codes.
import { DAY_MS, HOUR_MS, MINUTE_MS, shift } from '@agenda/contract';

import { newSecret, sha256 } from '../platform/cipher';
import { publicUrl } from '../platform/config';
import { RANKS } from '../platform/mail/queue';
import { DeadEnd, OPEN_APP } from '../platform/pages/page';
import type { Scope, Work } from '../platform/service';

import type { LinkPurpose } from './tables';

export const LIFETIMES: Record<LinkPurpose, number> = {
  'sign-in': 5 * MINUTE_MS,
  reset: HOUR_MS,
  'change-email': DAY_MS,
  invite: 3 * DAY_MS,
  confirm: 7 * DAY_MS,
};

export const PASSWORD_LINKS: LinkPurpose[] = ['reset', 'invite'];
export const EMAIL_LINKS: LinkPurpose[] = ['confirm', 'change-email'];

interface Link {
  userId: number;
  purpose: LinkPurpose;
  payload: string;
}

export async function issueSecret(work: Work, link: Link): Promise<string> {
  const secret = newSecret();
  await work.db
    .insertInto('links')
    .values({
      ...link,
      secretHash: sha256(secret),
      payload: work.cipher.seal(link.payload),
      expiresAt: shift(work.now, LIFETIMES[link.purpose]),
    })
    .execute();
  return secret;
}

export async function issueLink(work: Work, link: Link): Promise<string> {
  const page = PASSWORD_LINKS.includes(link.purpose) ? 'password' : 'confirm';
  const secret = await issueSecret(work, link);
  return `${publicUrl(work.service.config)}/auth/${page}?token=${secret}`;
}

export const spentLink = (purposes: LinkPurpose[]): DeadEnd =>
  purposes === PASSWORD_LINKS
    ? new DeadEnd(
        'Este link já foi usado ou expirou. Se era um convite para a equipe, peça outro a quem o enviou.',
        {
          label: 'Pedir um novo link',
          href: '/auth/forgot',
        }
      )
    : new DeadEnd(
        'Este link já foi usado ou expirou. Peça um novo no aplicativo, em Perfil > Privacidade e segurança.',
        OPEN_APP
      );

export async function findLink(
  { db, now, cipher }: Scope,
  secret: string,
  purposes: LinkPurpose[],
  otherwise: Error = spentLink(purposes)
): Promise<Link & { used: boolean }> {
  const link = await db
    .selectFrom('links')
    .select(['userId', 'purpose', 'payload', 'used'])
    .where('secretHash', '=', sha256(secret))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => otherwise);
  return { ...link, payload: cipher.open(link.payload), used: link.used === 1 };
}

/** `userId` is the account that the link led to. */
export async function markUsed(
  work: Work,
  secret: string,
  userId: number
): Promise<void> {
  await work.db
    .updateTable('links')
    .set({ used: 1, userId })
    .where('secretHash', '=', sha256(secret))
    .execute();
}

export async function dropLinks(
  work: Work,
  userId: number,
  exceptSecret = ''
): Promise<void> {
  await work.db
    .deleteFrom('links')
    .where('userId', '=', userId)
    .where('secretHash', '!=', sha256(exceptSecret))
    .execute();
  // Those not yet sent would carry a dead link.
  await work.db
    .deleteFrom('mailQueue')
    .where('userId', '=', userId)
    .where('rank', '=', RANKS.awaited)
    .execute();
}
