import { routes } from '@agenda/contract';

import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';

import {
  createNews,
  deleteNews,
  editNews,
  listNews,
  readNews,
} from './articles';

export const newsRoutes: Routes = (api, service) => {
  const { news } = routes;

  handle(api, news.list, ({ query }) => listNews(service.read(), query, false));

  handle(api, news.listForStaff, ({ query }) =>
    listNews(service.read(), query, true)
  );

  handle(api, news.read, ({ viewer, params }) =>
    readNews(service.read(), params.id, viewer.isStaff)
  );

  handle(api, news.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, (work) => createNews(work, viewer.userId, body))
  );

  handle(api, news.edit, (request) =>
    writeAs(service, request, (work) =>
      editNews(work, request.viewer.userId, request.params.id, request.body)
    )
  );

  handle(api, news.remove, (request) =>
    writeAs(service, request, (work) => deleteNews(work, request.params.id))
  );
};
