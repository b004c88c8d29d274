import axios, {
  AxiosError,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';
import type { Clock } from '../device/Clock';
import { idSchema, type SyncType } from '../models/record';
import { SyncError, type SyncErrorReason } from '../models/SyncError';
import { SECOND_MS } from '../models/time';
import type { components } from './schema.gen';

type Schemas = components['schemas'];
export type WireRecord = Schemas['SyncRecord'];
export type ServerSession = Schemas['Session'];

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const NO_CONTENT_STATUS = 204;

const REASONS_BY_STATUS: Record<number, SyncErrorReason> = {
  400: 'refused',
  401: 'unauthorized',
  408: 'timeout',
  409: 'keyConflict',
  413: 'refused',
  429: 'rateLimited',
  504: 'timeout',
};

// A captive portal or a mistyped address can answer 200, which must not count as success.
const sessionSchema: z.ZodType<ServerSession> = z.object({
  token: z.string(),
  sessionId: idSchema,
  accountId: idSchema,
  keyId: z.string().nullable(),
});
const pullResponseSchema: z.ZodType<Schemas['PullResponse']> = z.object({
  records: z.array(
    z.object({
      id: z.string(),
      updatedAt: z.string(),
      deletedAt: z.string().nullable(),
      payload: z.string(),
    }),
  ),
  cursor: z.int(),
  hasMore: z.boolean(),
});
const pushResponseSchema: z.ZodType<Schemas['PushResponse']> = z.object({
  staleIds: z.array(z.string()),
});

/** A token is always stored and passed with the server that issued it. */
export interface ServerAccess {
  serverUrl: string;
  token?: string;
}

/** Every method rejects with a `SyncError`. */
export interface SyncClient {
  requestCode(request: Schemas['CodeRequest']): Promise<void>;
  verifyCode(request: Schemas['VerifyRequest']): Promise<ServerSession>;
  deleteSession(): Promise<void>;
  deleteOtherSessions(): Promise<void>;
  setAccountKey(request: Schemas['KeyRequest']): Promise<void>;
  deleteAccount(): Promise<void>;
  pullRecords(type: SyncType, since: number, limit: number): Promise<Schemas['PullResponse']>;
  pushRecords(type: SyncType, records: WireRecord[]): Promise<Schemas['PushResponse']>;
}

function convertError(error: unknown, elapsedMs: number): SyncError {
  if (!isAxiosError<Partial<Schemas['Error']> | null>(error) || error.response === undefined) {
    // React Native on Android reports OkHttp's call timeout as a plain network error.
    const isTimeout =
      elapsedMs >= REQUEST_TIMEOUT_MS ||
      (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT);
    return new SyncError(isTimeout ? 'timeout' : 'unreachable');
  }
  const { status, data, headers } = error.response;
  const reason = data?.code === 'invalid_code' ? 'wrongCode' : REASONS_BY_STATUS[status];
  const retryAfterSeconds = Number(headers['retry-after']) || 0;
  return new SyncError(reason ?? 'serverFailure', retryAfterSeconds * SECOND_MS);
}

export function createSyncClient(
  access: ServerAccess,
  clock: Clock,
  signal?: AbortSignal,
): SyncClient {
  const http = axios.create({
    baseURL: access.serverUrl,
    headers: access.token === undefined ? {} : { Authorization: `Bearer ${access.token}` },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });

  async function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const startTime = clock.getMonotonicTime();
    try {
      return await http.request(request);
    } catch (error) {
      throw convertError(error, clock.getMonotonicTime() - startTime);
    }
  }

  async function sendCommand(request: AxiosRequestConfig): Promise<void> {
    const response = await sendRequest(request);
    if (response.status !== NO_CONTENT_STATUS) {
      throw new SyncError('serverFailure');
    }
  }

  async function fetchJson<Body>(
    request: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const result = schema.safeParse((await sendRequest(request)).data);
    if (!result.success) {
      throw new SyncError('serverFailure');
    }
    return result.data;
  }

  return {
    requestCode: (data) => sendCommand({ method: 'POST', url: '/auth/code', data }),
    verifyCode: (data) => fetchJson({ method: 'POST', url: '/auth/verify', data }, sessionSchema),
    deleteSession: () => sendCommand({ method: 'DELETE', url: '/auth/session' }),
    deleteOtherSessions: () => sendCommand({ method: 'DELETE', url: '/auth/other-sessions' }),
    setAccountKey: (data) => sendCommand({ method: 'PUT', url: '/account/key', data }),
    deleteAccount: () => sendCommand({ method: 'DELETE', url: '/account' }),
    pullRecords: (type, since, limit) =>
      fetchJson({ url: `/sync/${type}`, params: { since, limit } }, pullResponseSchema),
    pushRecords: (type, records) =>
      fetchJson({ method: 'PUT', url: `/sync/${type}`, data: { records } }, pushResponseSchema),
  };
}
