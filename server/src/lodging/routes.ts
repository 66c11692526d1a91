import {
  addDays,
  dayOf,
  DECISIONS,
  nightsQuery,
  pageOf,
  pageQuery,
  reservation,
  reservationInput,
  roomType,
  roomTypeContent,
  roomTypeInput,
  serviceRequest,
  stay,
  stayContent,
  stayInput,
  stayQuery,
} from '@agenda/contract';
import type * as z from 'zod';

import { invalid } from '../platform/errors';
import {
  answers,
  byId,
  createOnce,
  noContent,
  type Routes,
  writeAs,
} from '../platform/http/api';
import type { Scope } from '../platform/service';

import { listReservations, readReservation } from './reading';
import {
  book,
  cancelReservation,
  decideReservation,
  decideService,
  overdueReservations,
  settleReservations,
} from './reservations';
import {
  createRoomType,
  createStay,
  editRoomType,
  editStay,
  listStays,
  loadRoomType,
  readStay,
  removeRoomType,
  removeStay,
  type StayView,
} from './stays';

function viewOf(
  { now }: Scope,
  forStaff: boolean,
  query: z.output<typeof nightsQuery> = {}
): StayView {
  const { from = dayOf(now), to = addDays(from, 1) } = query;
  if (to <= from) {
    throw invalid({ to: 'O check-out deve ser depois do check-in.' });
  }
  return { forStaff, nights: { checkIn: from, checkOut: to } };
}

export const stayRoutes: Routes = (api, service) => {
  for (const prefix of ['', '/staff']) {
    api.get(
      `${prefix}/stays`,
      { schema: { querystring: stayQuery, response: answers(pageOf(stay)) } },
      async ({ query }) => {
        const scope = service.read();
        return listStays(scope, query, viewOf(scope, prefix !== '', query));
      }
    );
    api.get(
      `${prefix}/stays/:id`,
      {
        schema: {
          params: byId,
          querystring: nightsQuery,
          response: answers(stay),
        },
      },
      async ({ params, query }) => {
        const scope = service.read();
        return readStay(scope, params.id, viewOf(scope, prefix !== '', query));
      }
    );
  }

  api.post(
    '/staff/stays',
    { schema: { body: stayInput, response: answers(stay) } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, async (work) =>
        readStay(
          work,
          await createStay(work, viewer.userId, body),
          viewOf(work, true)
        )
      )
  );

  api.patch(
    '/staff/stays/:id',
    {
      schema: {
        params: byId,
        body: stayContent.partial(),
        response: answers(stay),
      },
    },
    (request) =>
      writeAs(service, request, async (work) => {
        await editStay(
          work,
          request.viewer.userId,
          request.params.id,
          request.body
        );
        return readStay(work, request.params.id, viewOf(work, true));
      })
  );

  // Both answer with the record if it was only deactivated.
  api.delete(
    '/staff/stays/:id',
    { schema: { params: byId } },
    async (request, reply) => {
      const { viewer, params } = request;
      const kept = await writeAs(service, request, async (work) =>
        (await removeStay(work, viewer.userId, params.id))
          ? undefined
          : readStay(work, params.id, viewOf(work, true))
      );
      return kept ?? noContent(reply);
    }
  );

  api.delete(
    '/staff/room-types/:id',
    { schema: { params: byId } },
    async (request, reply) => {
      const { id } = request.params;
      const kept = await writeAs(service, request, async (work) =>
        (await removeRoomType(work, id)) ? undefined : loadRoomType(work, id)
      );
      return kept ?? noContent(reply);
    }
  );

  api.post(
    '/staff/stays/:id/room-types',
    {
      schema: {
        params: byId,
        body: roomTypeInput,
        response: answers(roomType),
      },
    },
    ({ params, body }, reply) =>
      createOnce(service, reply, (work) =>
        createRoomType(work, params.id, body)
      )
  );

  api.patch(
    '/staff/room-types/:id',
    {
      schema: {
        params: byId,
        body: roomTypeContent.partial(),
        response: answers(roomType),
      },
    },
    (request) =>
      writeAs(service, request, (work) =>
        editRoomType(work, request.params.id, request.body)
      )
  );
};

export const reservationRoutes: Routes = (api, service) => {
  const one = { schema: { params: byId, response: answers(reservation) } };

  /** So that a stay is complete from midnight, not from the next timed run. */
  async function settled(): Promise<Scope> {
    if ((await overdueReservations(service.read())).length) {
      await service.write(settleReservations);
    }
    return service.read();
  }

  api.get(
    '/reservations',
    {
      schema: {
        querystring: pageQuery,
        response: answers(pageOf(reservation)),
      },
    },
    async ({ viewer, query }) =>
      listReservations(await settled(), viewer.userId, query)
  );

  api.get('/reservations/:id', one, async ({ viewer, params }) =>
    readReservation(await settled(), params.id, viewer.userId)
  );

  api.post(
    '/reservations',
    { schema: { body: reservationInput, response: answers(reservation) } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, async (work) =>
        readReservation(work, await book(work, viewer.userId, body))
      )
  );

  api.post('/reservations/:id/cancel', one, (request) =>
    writeAs(service, request, async (work) => {
      await cancelReservation(work, request.viewer.userId, request.params.id);
      return readReservation(work, request.params.id);
    })
  );

  for (const decision of DECISIONS) {
    api.post(`/staff/reservations/:id/${decision}`, one, (request) =>
      writeAs(service, request, async (work) => {
        await decideReservation(
          work,
          request.viewer.userId,
          request.params.id,
          decision
        );
        return readReservation(work, request.params.id);
      })
    );
    api.post(
      `/staff/service-requests/:id/${decision}`,
      { schema: { params: byId, response: answers(serviceRequest) } },
      (request) =>
        writeAs(service, request, (work) =>
          decideService(
            work,
            request.viewer.userId,
            request.params.id,
            decision
          )
        )
    );
  }
};
