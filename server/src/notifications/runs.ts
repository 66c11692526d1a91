// Reads a member's run of the log as one notice.
import { LRUCache } from 'lru-cache';

import { groupBy } from '../platform/batch';
import { perService, type Scope } from '../platform/service';

import { withMessages } from './messages';
import { noticeSetupOf } from './setup';
import type { NoticeRow } from './tables';
import type { Content, Step, Wording } from './types';

const MAX_REPLACED_IDS = 50;
const CACHED_RUNS = 2000;

export interface Run {
  firstId: number;
  noticeId: number;
  unseenSince: number | null;
  missed: string;
  replaces: string | null;
}

export const RUN_COLUMNS = [
  'firstId',
  'noticeId',
  'unseenSince',
  'missed',
  'replaces',
] as const;

type Entry = Omit<Step, 'seen'> & Pick<NoticeRow, 'id' | 'version'>;

export const contentOf = (row: NoticeRow): Content => ({
  title: row.title,
  body: row.body,
  important: row.important === 1,
  urgentFrom: row.urgentFrom,
  endsAt: row.endsAt,
  message: row.message,
  affectsTravel: row.affectsTravel === 1,
});

/** As much of the thread as these runs cover. */
export async function loadLog(
  { db }: Scope,
  threadId: number,
  runs: Run[]
): Promise<Entry[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('id', '>=', Math.min(...runs.map(({ firstId }) => firstId)))
    .where('id', '<=', Math.max(...runs.map(({ noticeId }) => noticeId)))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    version: row.version,
    content: contentOf(row),
    detail: row.detail && JSON.parse(row.detail),
  }));
}

export function stepsOf(log: Entry[], run: Run): (Step & { id: number })[] {
  const unseen = Array.from(run.missed.matchAll(/(\d+)-(\d+)/g), (gap) => ({
    from: Number(gap[1]),
    until: Number(gap[2]),
  })).concat({ from: run.unseenSince ?? Infinity, until: Infinity });
  return log
    .filter(
      ({ id, version }) =>
        id === run.firstId ||
        (version !== null && id > run.firstId && id <= run.noticeId)
    )
    .map(({ id, content, detail }) => ({
      id,
      content,
      detail,
      seen: !unseen.some(({ from, until }) => from <= id && id < until),
    }));
}

export const latestIds = (ids: number[]): number[] =>
  ids.sort((a, b) => a - b).slice(-MAX_REPLACED_IDS);

export const idsBehind = (
  { replaces }: Pick<Run, 'replaces'>,
  steps: { id: number }[] = []
): number[] =>
  latestIds([
    ...(replaces ? (JSON.parse(replaces) as number[]) : []),
    ...steps.map(({ id }) => id),
  ]);

/** Gives the function that adds what staff wrote in the notices replaced. */
export async function messageCarrier(
  { db, service }: Scope,
  noticeIds: number[]
): Promise<(wording: Wording) => Content> {
  const rows = noticeIds.length
    ? await db
        .selectFrom('notices')
        .select(['id', 'message'])
        .where('id', 'in', service.engine.integers(noticeIds))
        .where('message', 'is not', null)
        .execute()
    : [];
  const byId = new Map(rows.map(({ id, message }) => [id, message]));
  return ({ content, replaces }) =>
    byId.size
      ? {
          ...content,
          body: withMessages(
            content.body,
            replaces.map((id) => byId.get(id)),
            'Mensagem anterior'
          ),
        }
      : content;
}

// The log only grows, so what a run says never changes.
const mergedRuns = perService(
  () => new LRUCache<string, Wording | 'undone'>({ max: CACHED_RUNS })
);

const keyOf = (run: Run): string =>
  `${run.firstId},${run.noticeId},${run.unseenSince},${run.missed},${run.replaces}`;

/** Gives each row its words, and leaves out those that cancel out. */
export async function withWording<Row extends NoticeRow & Run>(
  scope: Scope,
  rows: Row[]
): Promise<[Row, Wording][]> {
  const { merges } = noticeSetupOf(scope.service);
  const cache = mergedRuns(scope.service);
  const carry = await messageCarrier(
    scope,
    rows.flatMap((row) =>
      row.replaces && !merges[row.type] ? idsBehind(row) : []
    )
  );
  const wordAlone = (row: Row): Wording => {
    const replaces = idsBehind(row);
    return { content: carry({ content: contentOf(row), replaces }), replaces };
  };
  const wordings = new Map(
    rows.map((row) => [
      row,
      merges[row.type] ? cache.get(keyOf(row)) : wordAlone(row),
    ])
  );
  const unknown = rows.filter((row) => !wordings.get(row));
  for (const [threadId, runs] of groupBy(unknown, (row) => row.threadId)) {
    const log = await loadLog(scope, threadId, runs);
    for (const run of runs) {
      const steps = stepsOf(log, run);
      const content = merges[run.type]?.(steps);
      const wording = content
        ? { content, replaces: idsBehind(run, steps.slice(0, -1)) }
        : 'undone';
      cache.set(keyOf(run), wording);
      wordings.set(run, wording);
    }
  }
  return [...wordings].filter(
    (pair): pair is [Row, Wording] => pair[1] !== 'undone'
  );
}
