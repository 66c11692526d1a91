import type { FastifyRequest } from 'fastify';

import { sha256 } from '../platform/cipher';
import { prepared } from '../platform/database/queries';
import { Refusal } from '../platform/errors';
import { type Api, signedOut, type Viewer } from '../platform/http/api';
import type { Service } from '../platform/service';

const findSession = prepared((db, by: { tokenHash: string; now: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'isStaff', 'consentAt'])
    .select(db.selectFrom('meta').select('eventsRevision').as('revision'))
    .where('tokenHash', '=', by.tokenHash)
    .where('expiresAt', '>', by.now)
);

export async function authenticate(
  service: Service,
  request: FastifyRequest
): Promise<Viewer> {
  const { url = '', config } = request.routeOptions;
  const [, token] =
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const { db, now } = service.read();
  const [session] = token
    ? await findSession(db, { tokenHash: sha256(token), now })
    : [];
  if (!session) {
    throw signedOut();
  }
  if (!session.consentAt && config.access !== 'signedIn') {
    throw new Refusal(403, 'Complete o seu perfil para continuar.');
  }
  if (!session.isStaff && url.startsWith('/staff/')) {
    throw new Refusal(403, 'Apenas a equipe da associação pode fazer isso.');
  }
  return {
    userId: session.userId,
    sessionId: session.id,
    isStaff: session.isStaff === 1,
    eventsRevision: session.revision ?? '',
  };
}

/** Every route is private unless it says otherwise. */
export function guardRoutes(api: Api, service: Service): void {
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request) => {
    if (!request.is404 && request.routeOptions.config.access !== 'public') {
      request.viewer = await authenticate(service, request);
    }
  });
}
