import {
  newsContent,
  newsInput,
  newsItem,
  pageOf,
  pageQuery,
} from '@agenda/contract';

import {
  answers,
  byId,
  createOnce,
  noContent,
  type Routes,
  writeAs,
} from '../platform/http/api';

import {
  createNews,
  deleteNews,
  editNews,
  listNews,
  readNews,
} from './articles';

export const newsRoutes: Routes = (api, service) => {
  const response = answers(newsItem);

  for (const prefix of ['', '/staff']) {
    api.get(
      `${prefix}/news`,
      {
        schema: { querystring: pageQuery, response: answers(pageOf(newsItem)) },
      },
      ({ query }) => listNews(service.read(), query, prefix !== '')
    );
  }

  api.get(
    '/news/:id',
    { schema: { params: byId, response } },
    ({ viewer, params }) => readNews(service.read(), params.id, viewer.isStaff)
  );

  api.post(
    '/staff/news',
    { schema: { body: newsInput, response } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, (work) =>
        createNews(work, viewer.userId, body)
      )
  );

  api.patch(
    '/staff/news/:id',
    { schema: { params: byId, body: newsContent.partial(), response } },
    (request) =>
      writeAs(service, request, (work) =>
        editNews(work, request.viewer.userId, request.params.id, request.body)
      )
  );

  api.delete(
    '/staff/news/:id',
    { schema: { params: byId } },
    async (request, reply) => {
      await writeAs(service, request, (work) =>
        deleteNews(work, request.params.id)
      );
      return noContent(reply);
    }
  );
};
