import type { AddressInfo } from 'node:net';

import { guardRoutes } from './accounts/access';
import { accountPages } from './accounts/pages/routes';
import { accountRoutes } from './accounts/routes';
import { agendaRoutes } from './agenda/routes';
import { reachRoutes } from './events/reachRoutes';
import { eventRoutes, staffEventRoutes } from './events/routes';
import { mergeUpdates } from './events/wording';
import { fileRoutes } from './files/routes';
import { type Jobs, startJobs } from './jobs';
import { reservationRoutes, stayRoutes } from './lodging/routes';
import { newsRoutes } from './news/routes';
import { awarePage } from './notifications/mail/aware';
import { mailChannel } from './notifications/mail/escalation';
import { unsubscribePage } from './notifications/mail/unsubscribe';
import { socketChannel } from './notifications/push/channel';
import { type GatewayTiming, openGateway } from './notifications/push/gateway';
import { notificationRoutes } from './notifications/routes';
import { noticeSetupOf } from './notifications/setup';
import { type Config, publicUrl } from './platform/config';
import { errorCode, OperatorError } from './platform/errors';
import type { Api } from './platform/http/api';
import { createApi, serviceRoutes } from './platform/http/app';
import { serveWebApp } from './platform/http/webApp';
import { servePages } from './platform/pages/serve';
import {
  openService,
  type Service,
  type ServiceOptions,
} from './platform/service';
import { privacyNotice } from './privacy/notice';
import { privacyRoutes } from './privacy/routes';
import { queueRoutes } from './queue/routes';
import { supportRoutes } from './support/routes';

const ROUTES = [
  serviceRoutes,
  accountRoutes,
  fileRoutes,
  eventRoutes,
  staffEventRoutes,
  reachRoutes,
  notificationRoutes,
  queueRoutes,
  stayRoutes,
  reservationRoutes,
  newsRoutes,
  agendaRoutes,
  supportRoutes,
  privacyRoutes,
];

// Room for a whole membership reconnecting at once.
const LISTEN_BACKLOG = 16_384;

export interface ServerOptions extends ServiceOptions {
  /** The folder of the web build. */
  webRoot?: string;
  timing?: GatewayTiming;
  /** Called before any route is added. */
  prepare?(api: Api): void;
}

export interface RunningServer {
  url: string;
  service: Service;
  jobs: Jobs;
  close(): Promise<void>;
}

async function buildApi(
  service: Service,
  options: ServerOptions
): Promise<Api> {
  const api = await createApi(service);
  guardRoutes(api, service);
  options.prepare?.(api);
  for (const routes of ROUTES) {
    routes(api, service);
  }
  await api.register(async (pages: Api) => {
    await servePages(pages, service.config);
    accountPages(pages, service);
    privacyNotice(pages, service);
    awarePage(pages, service);
    unsubscribePage(pages, service);
  });
  const { webRoot } = options;
  if (webRoot) {
    await api.register((web: Api) => serveWebApp(web, webRoot));
  }
  return api;
}

async function listen(api: Api, config: Config): Promise<void> {
  const { HOST: host, PORT: port } = config;
  await api.ready();
  await api
    .listen({ host, port, backlog: LISTEN_BACKLOG })
    .catch((error: unknown) => {
      throw new OperatorError(
        errorCode(error) === 'EADDRINUSE'
          ? `port ${port} is in use on ${host}; set PORT to another`
          : `cannot listen on HOST ${host}, PORT ${port}: ${errorCode(error)}`
      );
    });
  // PORT=0 asks the system for one.
  config.PORT = (api.server.address() as AddressInfo).port;
}

export async function startServer(
  config: Config,
  options: ServerOptions = {}
): Promise<RunningServer> {
  const service = await openService(config, options);
  const notices = noticeSetupOf(service);
  notices.channels = [socketChannel, mailChannel];
  notices.merges = { event_updated: mergeUpdates };
  const closers = [service.close];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) {
      await closer();
    }
  };
  try {
    const api = await buildApi(service, options);
    closers.push(() => api.close());
    closers.push(await openGateway(service, api.server, options.timing));
    const jobs = await startJobs(service);
    closers.splice(1, 0, jobs.stop);
    await listen(api, config);
    return { url: publicUrl(config), service, jobs, close };
  } catch (error) {
    await close();
    throw error;
  }
}
