import { Refusal } from '@fullside/core';
import type { ErrorReply, Session } from '@fullside/core/wire';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { services } from '../services';
import { updateClockOffset } from './clock';
import { ApiError, createNetworkError } from './errors';
import { setReachable } from './reachability';
import { getSession, reloadSession, setSession, withRefreshLock } from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The request fails unless this user is signed in. Defaults to the user at the time of the call. */
    userId?: string;
    /** The access token that the request was sent with. */
    sentToken?: string;
    /** Set on the one retry that follows a refresh. */
    isRetry?: boolean;
  }
}

const refreshPath = '/auth/refresh';

const http = axios.create({ timeout: 15_000, validateStatus: null });
let pendingRefresh: Promise<void> | undefined;

async function loadSessionWithToken(token: string) {
  await reloadSession();
  const session = getSession();
  return session?.token === token ? session : null;
}

async function renewTokens(expiredToken: string) {
  const session = await loadSessionWithToken(expiredToken);
  if (!session) return;
  const renewed = await api
    .post<Session>(refreshPath, { refreshToken: session.refreshToken })
    .catch((error: unknown) => {
      // The only failure that ends a session.
      if (error instanceof ApiError && error.status === 401) return null;
      throw error;
    });
  if (await loadSessionWithToken(expiredToken)) await setSession(renewed);
}

/** Replaces `expiredToken` if the session still holds it. Concurrent callers share one request. */
export function refreshSession(expiredToken: string) {
  pendingRefresh ??= withRefreshLock(() => renewTokens(expiredToken)).finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

/** False for the page of a captive portal or a proxy, whatever its status. */
function isApiResponse({ headers, status, data }: AxiosResponse<Partial<ErrorReply> | null>) {
  const isErrorReply = typeof data?.code === 'string' && typeof data.message === 'string';
  return 'server-time' in headers || (status >= 400 && isErrorReply);
}

function throwNetworkError(): never {
  setReachable(false);
  throw createNetworkError();
}

http.interceptors.request.use((config) => {
  const session = getSession();
  if (config.userId !== session?.user.id) throw new ApiError(401, new Refusal('signed_out'));
  config.baseURL = services.apiUrl;
  config.sentToken = session?.token;
  if (session) config.headers.Authorization = `Bearer ${session.token}`;
  return config;
});

http.interceptors.response.use(
  async (response) => {
    const { config, headers, status } = response;
    if (!isApiResponse(response as AxiosResponse<null>)) throwNetworkError();
    setReachable(true);
    const serverTime: unknown = headers['server-time'];
    if (typeof serverTime === 'string') updateClockOffset(serverTime);
    if (status < 300) return response;

    const error = new ApiError(status, response.data as ApiError);
    const isTokenExpired =
      status === 401 && error.code !== 'wrong_code' && config.url !== refreshPath;
    if (!isTokenExpired || !config.sentToken || config.isRetry) throw error;
    await refreshSession(config.sentToken);
    return http.request({ ...config, isRetry: true });
  },
  (error: unknown) => {
    if (error instanceof ApiError) throw error;
    throwNetworkError();
  },
);

const request = <ResponseBody>(config: AxiosRequestConfig) =>
  http.request<ResponseBody>({ userId: getSession()?.user.id, ...config }).then(({ data }) => data);

const createMethod =
  (method: string) =>
  <ResponseBody>(url: string, data: unknown = {}, config?: AxiosRequestConfig) =>
    request<ResponseBody>({ ...config, method, url, data });

/** The one way to the server. It resolves to the reply's body, or rejects with an `ApiError`. */
export const api = {
  get: <ResponseBody>(url: string, config?: AxiosRequestConfig) =>
    request<ResponseBody>({ ...config, url }),
  post: createMethod('POST'),
  put: createMethod('PUT'),
  patch: createMethod('PATCH'),
  delete: createMethod('DELETE'),
};
