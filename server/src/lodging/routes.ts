import {
  addDays,
  dayOf,
  DECISIONS,
  type nightsQuery,
  routes,
} from '@agenda/contract';
import type * as z from 'zod';

import { invalid } from '../platform/errors';
import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';
import { rulingIn } from '../platform/queueSource';
import type { Scope } from '../platform/service';

import { listReservations, readReservation } from './reading';
import {
  book,
  cancelReservation,
  decideReservation,
  decideService,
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

const { reservations, roomTypes, serviceRequests, stays } = routes;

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
  for (const forStaff of [false, true]) {
    handle(
      api,
      forStaff ? stays.listForStaff : stays.list,
      async ({ query }) => {
        const scope = service.read();
        return listStays(scope, query, viewOf(scope, forStaff, query));
      }
    );
    handle(
      api,
      forStaff ? stays.readForStaff : stays.read,
      async ({ params, query }) => {
        const scope = service.read();
        return readStay(scope, params.id, viewOf(scope, forStaff, query));
      }
    );
  }

  handle(api, stays.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, async (work) =>
      readStay(
        work,
        await createStay(work, viewer.userId, body),
        viewOf(work, true)
      )
    )
  );

  handle(api, stays.edit, (request) =>
    writeAs(service, request, async (work) => {
      const { viewer, params, body } = request;
      await editStay(work, viewer.userId, params.id, body);
      return readStay(work, params.id, viewOf(work, true));
    })
  );

  handle(api, stays.remove, (request) =>
    writeAs(service, request, async (work) => {
      const { viewer, params } = request;
      return (await removeStay(work, viewer.userId, params.id))
        ? undefined
        : readStay(work, params.id, viewOf(work, true));
    })
  );

  handle(api, roomTypes.remove, (request) =>
    writeAs(service, request, async (work) => {
      const { id } = request.params;
      return (await removeRoomType(work, id))
        ? undefined
        : loadRoomType(work, id);
    })
  );

  handle(api, roomTypes.create, ({ params, body }, reply) =>
    createOnce(service, reply, (work) => createRoomType(work, params.id, body))
  );

  handle(api, roomTypes.edit, (request) =>
    writeAs(service, request, (work) =>
      editRoomType(work, request.params.id, request.body)
    )
  );
};

export const reservationRoutes: Routes = (api, service) => {
  handle(api, reservations.list, async ({ viewer, query }) =>
    listReservations(service.read(), viewer.userId, query)
  );

  handle(api, reservations.read, async ({ viewer, params }) =>
    readReservation(service.read(), params.id, viewer.userId)
  );

  handle(api, reservations.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, async (work) =>
      readReservation(work, await book(work, viewer.userId, body))
    )
  );

  handle(api, reservations.cancelOwn, (request) =>
    writeAs(service, request, async (work) => {
      await cancelReservation(work, request.viewer.userId, request.params.id);
      return readReservation(work, request.params.id);
    })
  );

  for (const decision of DECISIONS) {
    handle(api, reservations[decision], (request) =>
      writeAs(service, request, async (work) => {
        const { params } = request;
        await decideReservation(work, params.id, rulingIn(request, decision));
        return readReservation(work, params.id);
      })
    );
  }

  for (const decision of ['approve', 'decline'] as const) {
    handle(api, serviceRequests[decision], (request) =>
      writeAs(service, request, (work) =>
        decideService(work, request.params.id, rulingIn(request, decision))
      )
    );
  }
};
