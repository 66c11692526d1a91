// Who would be told what. It writes nothing, so a preview shares it.
import type { CombinedNotices } from '@agenda/contract';

import { groupBy } from '../platform/batch';
import type { Scope } from '../platform/service';

import { type Cohort, findCohorts, subjectIdOf } from './audience';
import { idsBehind, loadLog, stepsOf } from './runs';
import { noticeSetupOf } from './setup';
import type { Announcement, Delivery } from './types';

const MAX_COMBINED_TEXTS = 3;

export interface Plan {
  /** The thread that the notice continues. */
  threadId?: number;
  deliveries: Delivery[];
  /** Attendees who want no notices. It is pinned for them, and not sent. */
  withheld: Delivery[];
  /** With what they had unread, it comes to nothing. */
  undone: Cohort[];
  leftOut: Cohort[];
}

export const membersOf = (groups: { userIds: number[] }[]): number[] =>
  ([] as number[]).concat(...groups.map(({ userIds }) => userIds));

export const headCount = (groups: { userIds: number[] }[]): number =>
  groups.reduce((sum, { userIds }) => sum + userIds.length, 0);

export async function planFor(
  scope: Scope,
  announcement: Announcement
): Promise<Plan> {
  const { type, content, step } = announcement;
  const merge = noticeSetupOf(scope.service).merges[type];
  const thread =
    merge &&
    (await scope.db
      .selectFrom('threads')
      .select('id')
      .where('subjectId', '=', subjectIdOf(announcement))
      .where('type', '=', type)
      .where('ended', '=', 0)
      .executeTakeFirst());
  const cohorts = await findCohorts(scope, announcement, thread?.id);
  const runs = cohorts.flatMap(({ run }) => run ?? []);
  const log =
    thread && runs.length ? await loadLog(scope, thread.id, runs) : [];
  const latest = { content, detail: step?.detail, seen: false };
  const plan: Plan = {
    threadId: thread?.id,
    deliveries: [],
    withheld: [],
    undone: [],
    leftOut: [],
  };
  for (const cohort of cohorts) {
    const { run, wanted, ...members } = cohort;
    const earlier = run ? stepsOf(log, run) : [];
    const told = run && merge ? merge([...earlier, latest]) : content;
    if (!wanted && !(cohort.mine && (told?.affectsTravel ?? !told))) {
      plan.leftOut.push(cohort);
    } else if (told) {
      const replaces = run ? idsBehind(run, earlier) : [];
      (wanted ? plan.deliveries : plan.withheld).push({
        content: told,
        replaces,
        ...members,
      });
    } else {
      plan.undone.push(cohort);
    }
  }
  return plan;
}

/** The other words that some get, because they had left a notice unread. */
export function combinedIn(
  { content }: Announcement,
  deliveries: Delivery[]
): CombinedNotices | undefined {
  const others = deliveries.filter((one) => one.content.body !== content.body);
  const texts = Array.from(
    groupBy(others, (one) => one.content.body),
    ([body, alike]) => ({
      body,
      important: alike[0].content.important,
      recipients: headCount(alike),
    })
  )
    .sort((a, b) => b.recipients - a.recipients)
    .slice(0, MAX_COMBINED_TEXTS);
  return others.length ? { recipients: headCount(others), texts } : undefined;
}
