import type { Problems, RefusalBody } from '@agenda/contract';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { t } from 'i18next';

import { addressIsSafe, serverUrl } from './device/address';

const TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

/** Something to tell the member. Status 0 means that no answer came. */
export class Failure extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Problems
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
  /** Stored on the device, to be read offline. */
  kept?: boolean;
  /** A list of which every page is needed. */
  whole?: boolean;
  readonly data?: Data;
}

export function withQuery(
  path: string,
  query: Record<string, string | undefined>
): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : []
  );
  return pairs.length
    ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`
    : path;
}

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
    return await client.request<Body>({
      ...config,
      baseURL: serverUrl(),
      headers: {
        Authorization: used && `Bearer ${used.token}`,
        ...config.headers,
      },
    });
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
    const { message = t('common.unexpected'), fields } = response.data ?? {};
    throw new Failure(response.status, message, fields);
  }
}

/** `key` makes a repeated create return the first answer. */
export const send = async <Body = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  data?: unknown,
  key?: string
): Promise<Body> => {
  const headers = {
    'Idempotency-Key': key,
    ...(data === undefined && { 'Content-Type': false }),
  };
  return (await request<Body>({ method, url, data, headers })).data;
};

/** Creates under `path`, or changes the record with this id. */
export const saveRecord = <Body>(
  path: string,
  id: string | undefined,
  data: unknown,
  key: string
): Promise<Body> =>
  id ? send('PATCH', `${path}/${id}`, data) : send('POST', path, data, key);
