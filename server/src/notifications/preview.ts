import type { NoticePreview } from '@agenda/contract';
import { sql } from 'kysely';

import { rowCount } from '../platform/database/queries';
import type { Scope } from '../platform/service';

import { combinedIn, headCount, membersOf, type Plan, planFor } from './plan';
import { takesMail } from './rules';
import type { Announcement } from './types';

/** A traveller can be told if a push or a mail may reach them. */
async function travellersIn(
  { db, service }: Scope,
  { deliveries, withheld }: Plan
): Promise<NoticePreview['travellers']> {
  const addressed = membersOf(deliveries.filter(({ mine }) => mine));
  const { told } = await db
    .selectFrom('users')
    .innerJoin('prefs', 'prefs.userId', 'users.id')
    .select(rowCount.as('told'))
    .where('id', 'in', service.engine.integers(addressed))
    .where(
      sql<boolean>`(${takesMail('emailFallback')} or exists (select 1 from sessions
        where sessions."userId" = users.id and "pushToken" is not null))`
    )
    .executeTakeFirstOrThrow();
  return { told, untold: addressed.length - told + headCount(withheld) };
}

export async function previewAnnouncement(
  scope: Scope,
  announcement: Announcement | null
): Promise<NoticePreview> {
  if (!announcement) {
    return { notice: null, recipients: 0 };
  }
  const { title, body, important, affectsTravel } = announcement.content;
  const plan = await planFor(scope, announcement);
  return {
    notice: { type: announcement.type, title, body, important },
    recipients: headCount(plan.deliveries),
    travellers: affectsTravel ? await travellersIn(scope, plan) : undefined,
    combined: combinedIn(announcement, plan.deliveries),
  };
}
