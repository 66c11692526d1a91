import type {
  InputOf,
  Problems,
  RefusalBody,
  ResponseOf,
  Route,
} from '@agenda/contract';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { t } from 'i18next';

import { noteServerTime } from './clock';
import { addressIsSafe, serverUrl } from './device/address';

const TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

/** Something to tell the member. Status 0 means that no answer came. */
export class Failure extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Problems,
    /** What an earlier try created, though its answer never came. */
    readonly saved?: unknown
  ) {
    super(message);
  }

  /** The same request might succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export const noConnection = (): Failure => new Failure(0, t('common.offline'));

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure(500, t('common.unexpected'));

/** Where to read something. The phantom `data` carries its type. */
export interface Source<Data> {
  path: string;
  /** A list of which every page is needed. */
  allPages?: boolean;
  readonly data?: Data;
}

type Query = Record<string, string | number | undefined>;

export function withQuery(path: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : []
  );
  return pairs.length
    ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`
    : path;
}

interface Parts {
  params?: { id: string };
  query?: Query;
  body?: unknown;
}

const addressOf = ({ path }: Route, { params, query = {} }: Parts): string =>
  withQuery(path.replace(':id', encodeURIComponent(params?.id ?? '')), query);

/** May be left out when nothing in it is required. */
type Argument<Input> = object extends Input ? [input?: Input] : [input: Input];

type Paging = Pick<Source<unknown>, 'allPages'>;

const locate = <Data>(
  route: Route,
  { allPages, ...parts }: Parts & Paging = {}
): Source<Data> => ({ path: addressOf(route, parts), allPages });

/** The path is the cache's key on the device, so the query's order matters. */
export const source: <R extends Route & { method: 'GET' }>(
  route: R,
  ...input: Argument<InputOf<R> & Paging>
) => Source<ResponseOf<R>> = locate;

let credentials: { token: string; onRejected(): void } | undefined;

export function setCredentials(next: typeof credentials): void {
  credentials = next;
}

const client = axios.create({
  timeout: TIMEOUT_MS,
  validateStatus: (status) => status < 300 || status === 304,
});

export async function request<Body>(
  config: AxiosRequestConfig
): Promise<AxiosResponse<Body>> {
  if (!addressIsSafe()) {
    throw new Failure(400, t('welcome.unsafeAddress'));
  }
  const used = config.headers?.Authorization ? undefined : credentials;
  try {
    const response = await client.request<Body>({
      ...config,
      baseURL: serverUrl(),
      headers: {
        Authorization: used && `Bearer ${used.token}`,
        ...config.headers,
      },
    });
    noteServerTime(String(response.headers.date));
    return response;
  } catch (error) {
    const response = isAxiosError<Partial<RefusalBody> | null>(error)
      ? error.response
      : undefined;
    if (!response?.status) {
      throw noConnection();
    }
    // A late answer to an earlier account must not sign the next one out.
    if (response.status === 401 && used === credentials) {
      used?.onRejected();
    }
    const {
      message = t('common.unexpected'),
      fields,
      saved,
    } = response.data ?? {};
    throw new Failure(response.status, message, fields, saved);
  }
}

interface Sending {
  /** Makes a repeated create return the first answer. */
  key?: string;
  config?: Pick<
    AxiosRequestConfig,
    'data' | 'headers' | 'responseType' | 'timeout'
  >;
}

/** A write that the server took. `id` is the one in its address. */
export interface Write {
  route: Route;
  id?: string;
  answer: unknown;
}

let writeListener: ((write: Write) => void) | undefined;

export function onWrite(listener: typeof writeListener): void {
  writeListener = listener;
}

async function send<Body>(
  route: Route,
  { key, config, ...parts }: Parts & Sending = {}
): Promise<Body> {
  const used = credentials;
  const { data } = await request<Body>({
    method: route.method,
    url: addressOf(route, parts),
    data: parts.body,
    ...config,
    headers: {
      'Idempotency-Key': key,
      ...(parts.body === undefined && { 'Content-Type': false }),
      ...config?.headers,
    },
  });
  if (route.method !== 'GET' && used === credentials) {
    writeListener?.({ route, id: parts.params?.id, answer: data });
  }
  return data;
}

export const call: <R extends Route>(
  route: R,
  ...input: Argument<InputOf<R> & Sending>
) => Promise<ResponseOf<R>> = send;

/**
 * For forms, which give every field of a new record and only the changed ones
 * of an existing one. `parentId` is the `:id` that a record is created under.
 */
export const saveRecord = <Edit extends Route>(
  { create, edit }: { create: Route; edit: Edit },
  {
    id,
    parentId = '',
    body,
    key,
  }: {
    id: string | undefined;
    parentId?: string;
    body: InputOf<Edit>['body'];
    key: string;
  }
): Promise<ResponseOf<Edit>> =>
  id
    ? send(edit, { params: { id }, body })
    : send(create, { params: { id: parentId }, body, key });
