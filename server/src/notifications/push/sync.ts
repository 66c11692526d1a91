// The database side of the sockets, done for many at a time: signing in,
// recording acknowledgements and sending what a device has not confirmed.
import { CLOSE_CODES, timeOf } from '@agenda/contract';
import { sql } from 'kysely';

import { groupBy } from '../../platform/batch';
import { idList, parseIdList } from '../../platform/database/queries';
import type { Work } from '../../platform/service';
import { presentNotice } from '../present';
import { markReceived, unreadOfMembers } from '../progress';
import { asFlag, isQuietAt, isToBeSent } from '../rules';
import { RUN_COLUMNS, withWording } from '../runs';
import type { Signal } from '../signals';

import { sendNotice } from './channel';
import { type Connection, encodeFrame } from './connection';
import { listenersOf } from './listeners';

interface Greeting {
  kind: 'greeting';
  connection: Connection;
  tokenHash: string;
}
interface Ack {
  kind: 'ack';
  connection: Connection;
  noticeId: number;
}
interface Resync extends Pick<Signal, 'sinceId' | 'prefs' | 'agenda'> {
  kind: 'resync';
  connection: Connection;
}
export type SocketTask = Greeting | Ack | Resync;

const READY = encodeFrame({ type: 'ready' });
const CAUGHT_UP = encodeFrame({ type: 'caught_up' });
const INBOX_CHANGED = encodeFrame({ type: 'inbox_changed' });
const PREFS_CHANGED = encodeFrame({ type: 'inbox_changed', prefs: true });
const AGENDA_CHANGED = encodeFrame({ type: 'agenda_changed' });

async function recordAcks(work: Work, acks: Ack[]): Promise<void> {
  for (const [noticeId, group] of groupBy(acks, (ack) => ack.noticeId)) {
    const sessionIds = group.map(({ connection }) => connection.sessionId);
    await sql`
      insert into confirmations ("threadId", "noticeId", "sessionId", "userId")
      select "threadId", notices.id, sessions.id, "userId"
      from notices cross join sessions
      where notices.id = ${noticeId}
        and sessions.id in ${work.service.engine.integers(sessionIds)}
      on conflict ("threadId", "userId", "sessionId") do update
        set "noticeId" = excluded."noticeId"
        where confirmations."noticeId" < excluded."noticeId"`.execute(work.db);
    await markReceived(
      work,
      noticeId,
      group.map(({ connection }) => connection.userId)
    );
  }
  work.afterCommit(() =>
    acks.forEach(({ connection, noticeId }) => connection.forget(noticeId))
  );
}

/** Closes each socket whose sign-in is gone or has no push token. */
async function checkSessions(
  work: Work,
  tasks: (Greeting | Resync)[]
): Promise<void> {
  const hashes = tasks.flatMap((task) =>
    task.kind === 'greeting' ? task.tokenHash : []
  );
  const ids = tasks.map(({ connection }) => connection.sessionId);
  const sessions = await work.db
    .selectFrom('sessions')
    .select(['id', 'userId', 'tokenHash', 'pushToken', 'expiresAt'])
    .where((eb) =>
      eb('id', 'in', work.service.engine.integers(ids)).or(
        'tokenHash',
        'in',
        work.service.engine.texts(hashes)
      )
    )
    .execute();
  const byKey = new Map<string | number, (typeof sessions)[number]>();
  for (const session of sessions.filter(
    ({ expiresAt }) => expiresAt > work.now
  )) {
    byKey.set(session.id, session).set(session.tokenHash, session);
  }
  for (const task of tasks) {
    const { connection } = task;
    const session = byKey.get(
      task.kind === 'greeting' ? task.tokenHash : connection.sessionId
    );
    if (!session?.pushToken) {
      connection.close(
        session ? CLOSE_CODES.noPushToken : CLOSE_CODES.signedOut
      );
    } else if (task.kind === 'greeting' && connection.isOpen) {
      connection.userId = session.userId;
      connection.sessionId = session.id;
      listenersOf(work.service).add(connection);
    }
  }
}

async function sendBacklog(
  work: Work,
  connections: Connection[],
  sinceId: number
): Promise<void> {
  const bySession = groupBy(connections, ({ sessionId }) => sessionId);
  const { integers } = work.service.engine;
  const groups = await unreadOfMembers(work.db)
    .crossJoin('sessions')
    .crossJoin('notices')
    .selectAll('notices')
    .select([
      ...RUN_COLUMNS,
      'mine',
      'hushed',
      asFlag(isQuietAt(timeOf(work.now))).as('quiet'),
      idList('sessions.id').as('sessionIds'),
    ])
    .where(
      'prefs.userId',
      'in',
      integers(connections.map(({ userId }) => userId))
    )
    .$if(sinceId > 0, (all) =>
      all.where(
        'threads.id',
        'in',
        work.db
          .selectFrom('notices')
          .select('threadId')
          .where('id', '>=', sinceId)
      )
    )
    .whereRef('sessions.userId', '=', 'prefs.userId')
    .whereRef('notices.id', '=', 'unread.noticeId')
    .where(isToBeSent)
    .where(
      sql<boolean>`not exists (select 1 from confirmations
        where confirmations."threadId" = threads.id
        and confirmations."userId" = sessions."userId"
        and confirmations."sessionId" = sessions.id
        and confirmations."noticeId" >= unread."noticeId")`
    )
    .groupBy(['notices.id', ...RUN_COLUMNS, 'mine', 'hushed', 'quiet'])
    .orderBy('notices.id')
    .execute();
  const worded = await withWording(work, groups);
  for (const [id, alike] of groupBy(worded, ([group]) => group.id)) {
    const sendings = alike.map(([group, wording]) => ({
      connections: parseIdList(group.sessionIds).flatMap(
        (sessionId) => bySession.get(sessionId) ?? []
      ),
      notice: presentNotice(group, wording, group, work.now),
    }));
    work.afterCommit(() => sendNotice(work.service, id, sendings));
  }
}

export async function runSocketTasks(
  work: Work,
  tasks: SocketTask[]
): Promise<void> {
  // First, so that what a device has just confirmed is not sent to it again.
  await recordAcks(
    work,
    tasks.filter((task) => task.kind === 'ack')
  );
  const syncs = tasks.filter((task) => task.kind !== 'ack');
  if (!syncs.length) {
    return;
  }
  await checkSessions(work, syncs);
  const live = syncs.filter(({ connection }) => connection.isOpen);
  const greeted = live.filter((task) => task.kind === 'greeting');
  const sinceIds = live.map(
    (task) => (task.kind === 'resync' && task.sinceId) || 0
  );
  work.afterCommit(() => {
    for (const { connection } of greeted) {
      connection.ready = true;
      connection.sendFrame(READY);
    }
  });
  if (live.length) {
    await sendBacklog(
      work,
      live.map(({ connection }) => connection),
      Math.min(...sinceIds)
    );
  }
  work.afterCommit(() => {
    for (const task of live) {
      if (task.kind === 'greeting') {
        task.connection.sendFrame(CAUGHT_UP);
      } else if (task.agenda) {
        task.connection.sendFrame(AGENDA_CHANGED);
      } else if (!task.sinceId) {
        task.connection.sendFrame(task.prefs ? PREFS_CHANGED : INBOX_CHANGED);
      }
    }
  });
}
