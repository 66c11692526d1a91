// Single-use, expiring secrets: mailed links and sign-in codes.
import { DAY_MS, HOUR_MS, MINUTE_MS, shift } from '@agenda/contract';

import { newSecret, sha256 } from '../platform/cipher';
import { publicUrl } from '../platform/config';
import { Refusal } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import type { LinkPurpose } from './tables';

const LIFETIMES: Record<LinkPurpose, number> = {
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

export async function findLink(
  { db, now, cipher }: Scope,
  secret: string,
  purposes: LinkPurpose[]
): Promise<Link> {
  const link = await db
    .selectFrom('links')
    .select(['userId', 'purpose', 'payload'])
    .where('secretHash', '=', sha256(secret))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(
      () => new Refusal(400, 'Este link já foi usado ou expirou. Peça um novo.')
    );
  return { ...link, payload: cipher.open(link.payload) };
}

export async function redeemLink(
  work: Work,
  secret: string,
  purposes: LinkPurpose[]
): Promise<Link> {
  const link = await findLink(work, secret, purposes);
  await work.db
    .deleteFrom('links')
    .where('secretHash', '=', sha256(secret))
    .execute();
  return link;
}

export async function dropLinks(work: Work, userId: number): Promise<void> {
  await work.db.deleteFrom('links').where('userId', '=', userId).execute();
}
