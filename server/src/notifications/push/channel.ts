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

export function sendNotice(
  service: Service,
  connections: Connection[],
  notice: Notice
): void {
  const id = Number(notice.id);
  const targets = connections.filter((one) => one.accept(id));
  writer.writeToAll(
    targets.map(({ stream }) => stream),
    encodeFrame(notice)
  );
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
    for (const delivery of deliveries) {
      const connections = listenersOf(service).ofAll(delivery.userIds);
      if (connections.length) {
        const told = presentNotice(notice, delivery, delivery, now);
        sendNotice(service, connections, told);
      }
    }
  });
  if (deliveries.length) {
    await signalNotices(work, notice.id, announcement.onlyFor);
  }
};
