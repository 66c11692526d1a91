import type { Notice } from '@agenda/contract';

import type { Service } from '../../platform/service';
import { presentNotice } from '../present';
import { sightingsOf } from '../sightings';
import { signalNotices } from '../signals';
import type { Channel } from '../types';

import { type Connection, encodeFrame } from './connection';
import { listenersOf } from './listeners';
import { ParallelWriter } from './parallelWrite';

const writer = new ParallelWriter();

/** One notice, in the words that each group of sockets gets. */
export function sendNotice(
  service: Service,
  id: number,
  groups: { connections: Connection[]; notice: Notice }[]
): void {
  const targets: Connection[] = [];
  writer.writeAll(
    groups.map(({ connections, notice }) => {
      const waiting = connections.filter((one) => one.wants(id));
      waiting.forEach((one) => targets.push(one));
      return {
        streams: waiting.map(({ stream }) => stream),
        frame: encodeFrame(notice),
      };
    })
  );
  targets.forEach((target) => target.markSent(id));
  sightingsOf(service).note({
    noticeIds: [id],
    userIds: targets.map(({ userId }) => userId),
    of: 'notice',
  });
}

export const socketChannel: Channel = async (work, dispatch) => {
  const { service, now } = work;
  const { announcement, notice, deliveries } = dispatch;
  work.afterCommit(() => {
    const listeners = listenersOf(service);
    const groups = deliveries.flatMap((delivery) => {
      const connections = listeners.ofAll(delivery.userIds);
      return connections.length
        ? {
            connections,
            notice: presentNotice(notice, delivery, delivery, now),
          }
        : [];
    });
    sendNotice(service, notice.id, groups);
  });
  if (deliveries.length) {
    await signalNotices(work, notice.id, announcement.onlyFor);
  }
};
