import type { Session } from '@fullside/core/wire';
import axios, { type AxiosRequestConfig } from 'axios';
import { services } from '../services';
import { updateClockOffset } from './clock';
import { ApiError, createNetworkError } from './errors';
import { setSession, useSession } from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on the one repeat that follows a refresh. */
    isRetry?: boolean;
  }
}

const refreshPath = '/auth/refresh';

const http = axios.create({ timeout: 15_000, validateStatus: null });
const getAuthorizationHeader = () => `Bearer ${useSession.getState().session?.token ?? ''}`.trim();
let pendingRefresh: Promise<void> | undefined;

async function renewTokens() {
  const refreshToken = useSession.getState().session?.refreshToken ?? '';
  const isCurrent = () => useSession.getState().session?.refreshToken === refreshToken;
  try {
    const session = await api.post<Session>(refreshPath, { refreshToken });
    if (isCurrent()) await setSession(session);
  } catch (error) {
    // The one thing that ends a session without the user asking.
    if (error instanceof ApiError && error.status === 401 && isCurrent()) setSession(null);
    throw error;
  }
}

/** One refresh at a time: everyone who meets an expired token waits for the same one. */
export const refreshSession = () =>
  (pendingRefresh ??= renewTokens().finally(() => (pendingRefresh = undefined)));

http.interceptors.request.use((request) => {
  request.baseURL = services.apiUrl;
  request.headers.Authorization = getAuthorizationHeader();
  return request;
});

http.interceptors.response.use(
  async (response) => {
    const { config, headers, status } = response;
    // Only our server sends this. A Wi-Fi portal's or a proxy's page is no answer, whatever its status.
    const serverTime: unknown = headers['server-time'];
    if (typeof serverTime !== 'string') throw createNetworkError();
    updateClockOffset(serverTime);
    if (status < 300) return response;

    const error = new ApiError(status, response.data as ApiError);
    const tokenExpired =
      status === 401 && error.code !== 'wrong_code' && config.url !== refreshPath;
    if (!tokenExpired || config.isRetry) throw error;
    if (config.headers.Authorization === getAuthorizationHeader()) await refreshSession();
    return http.request({ ...config, isRetry: true });
  },
  () => Promise.reject(createNetworkError()),
);

const request = <ResponseBody>(config: AxiosRequestConfig) =>
  http.request<ResponseBody>(config).then(({ data }) => data);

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
