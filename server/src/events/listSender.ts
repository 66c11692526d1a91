// Answers a list request with the least that will do: a 304, a delta from the
// page that the client holds, or the whole page.
import { DELTA_FORMAT, DELTA_STATUS } from '@agenda/contract';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import { chooseGzip } from '../platform/http/compression';
import type { Service } from '../platform/service';

import { gzippedPage, plainPage } from './listBody';
import { pageDelta } from './listDelta';
import { EventListing } from './listing';
import type { ListQuery } from './listQuery';
import { noteEventsShown } from './notices';

/** The page's digest, then the reader's. A proxy may have put `W/` before it. */
const ETAG = /"([\w-]+)\.([\w-]+)"/;

export function listSender(
  service: Service
): (reply: FastifyReply, query: ListQuery) => Promise<never> {
  const listing = new EventListing();
  return async (reply, query) => {
    const { viewer, headers } = reply.request;
    const list = await listing.open(service.read(), viewer, query);
    const { page } = list;
    const [heldTag, heldPage = '', heldOwn] =
      ETAG.exec(headers['if-none-match'] ?? '') ?? [];
    reply.type('application/json; charset=utf-8');
    if (heldPage === page.digest && heldOwn === list.ownDigest) {
      return reply.code(304).header('etag', heldTag).send() as never;
    }
    const own = await list.loadOwn();
    const etag = `"${page.digest}.${own.digest}"`;
    if (etag === heldTag) {
      return reply.code(304).header('etag', etag).send() as never;
    }
    await noteEventsShown(service.read(), viewer.userId, page.shown);
    reply.header('etag', etag);

    const wantsDelta = negotiate(String(headers['a-im'] ?? ''), [DELTA_FORMAT]);
    const shown = wantsDelta && list.recall(heldPage);
    if (shown) {
      const base = { shown, sameRegistrations: heldOwn === own.digest };
      return reply
        .code(DELTA_STATUS)
        .headers({ im: DELTA_FORMAT, 'delta-base': heldTag })
        .send(pageDelta(base, page, own.byEvent)) as never;
    }
    const bytes = page.fragments.reduce(
      (sum, { json }) => sum + json.length,
      0
    );
    const write = chooseGzip(reply, bytes) ? gzippedPage : plainPage;
    return reply.send(write(page, own.byEvent)) as never;
  };
}
