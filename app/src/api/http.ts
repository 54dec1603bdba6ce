import { errorReply, type ErrorCode } from '@staff-messaging/contract/errors';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiFailure, failureCode } from './failure';

const ANSWER_TIMEOUT_MS = 10_000;

/** Paths are relative to `/api`. Every failure is an `ApiFailure`. */
export interface Http {
  request<Reply>(config: AxiosRequestConfig): Promise<Reply>;
  get<Reply>(path: string, params?: object, signal?: AbortSignal): Promise<Reply>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
  put<Reply>(path: string, body: object): Promise<Reply>;
  patch<Reply>(path: string, body: object): Promise<Reply>;
  delete<Reply = void>(path: string): Promise<Reply>;
}

export interface AccessTokens {
  current(): Promise<string>;
  /** Replaces a token that the server refused. Callers that come together share one refresh. */
  renew(refused: string): Promise<string>;
}

export function httpFrom(request: Http['request']): Http {
  return {
    request,
    get: (url, params, signal) => request({ url, params, signal }),
    post: (url, data) => request({ method: 'POST', url, data: data ?? {} }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    patch: (url, data) => request({ method: 'PATCH', url, data }),
    delete: (url) => request({ method: 'DELETE', url }),
  };
}

function asFailure(error: unknown): ApiFailure {
  if (isCancel(error)) return new ApiFailure('cancelled');
  const reply = isAxiosError<unknown>(error) ? error.response : undefined;
  const { data } = errorReply.safeParse(reply?.data);
  if (reply && data) return new ApiFailure(data.error.code as ErrorCode, reply.status, data.error);
  // Only the server words errors that way. Any other is a proxy's, and only its size limit is a verdict.
  return reply?.status === 413 ? new ApiFailure('too_large', 413) : new ApiFailure('offline');
}

export function anonymousHttp(serverUrl: string): Http {
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    allowAbsoluteUrls: false,
    timeout: ANSWER_TIMEOUT_MS,
  });
  return httpFrom(async <Reply>(config: AxiosRequestConfig): Promise<Reply> => {
    const reply = await client.request<Reply>(config).catch((error: unknown) => {
      throw asFailure(error);
    });
    // A Wi-Fi sign-in page answers 200 to everything, which must not pass for a sent message.
    const isPage = String(reply.headers['content-type']).startsWith('text/html');
    if (isPage && !config.responseType) throw new ApiFailure('offline');
    return reply.data;
  });
}

export function bearer(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function authorisedHttp(http: Http, tokens: AccessTokens): Http {
  return httpFrom(async <Reply>(config: AxiosRequestConfig): Promise<Reply> => {
    const send = (token: string): Promise<Reply> =>
      http.request({ ...config, headers: { ...config.headers, ...bearer(token) } });
    const token = await tokens.current();
    try {
      return await send(token);
    } catch (error) {
      if (!refusesToken(failureCode(error))) throw error;
      return send(await tokens.renew(token));
    }
  });
}

export function refusesToken(code: string): boolean {
  return code === 'unauthenticated' || code === 'session_expired' || code === 'access_revoked';
}
