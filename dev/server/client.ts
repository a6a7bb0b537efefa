import { randomInt } from 'node:crypto';
import type { Session, User } from '@fullside/core/wire';
import type { Inbox } from './stand-ins/inbox';

type Headers = Record<string, string>;

type ResponseListener = (timing: { method: string; path: string; durationMs: number }) => void;

/** One request. The reply's body is parsed if it is JSON, and bytes otherwise. */
export async function sendRequest<Body>(
  url: string,
  method: string,
  body?: unknown,
  headers: Headers = {},
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const isJsonResponse = response.headers.get('Content-Type')?.includes('json');
  const reply: unknown = isJsonResponse
    ? await response.json()
    : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body: reply as Body };
}

export function createPhotoForm(bytes: Uint8Array) {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

/** Calls the API as one user, and refreshes the token when the clock has moved past it. */
export function createClient(serverUrl: string, session: Session, onResponse?: ResponseListener) {
  /** Returns the status and the body, whatever they are. */
  async function request<Body>(method: string, path: string, body?: unknown, headers?: Headers) {
    const send = () =>
      sendRequest<Body>(serverUrl + path, method, body, {
        Authorization: `Bearer ${session.token}`,
        ...headers,
      });
    const first = await send();
    if (first.status !== 401) return first;
    const refreshed = await sendRequest<Session>(`${serverUrl}/auth/refresh`, 'POST', session);
    if (refreshed.status === 200) Object.assign(session, refreshed.body);
    return send();
  }

  const createMethod =
    (method: string) =>
    async <Body>(path: string, body?: unknown) => {
      const startTime = performance.now();
      const reply = await request<Body>(method, path, body);
      onResponse?.({ method, path, durationMs: performance.now() - startTime });
      if (reply.status !== 200)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };

  return {
    session,
    name: session.user.displayName,
    email: session.user.email,
    request,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type Client = ReturnType<typeof createClient>;

/** The real sign-in: asks for a code, reads it from the inbox, and gives a name. */
export async function signUp(serverUrl: string, inbox: Inbox, email: string, displayName: string) {
  // Each on an address of their own, where the server trusts the header, to stay clear of its limit.
  const forwardedFor = { 'X-Forwarded-For': `10.0.${randomInt(256)}.${randomInt(256)}` };
  await sendRequest(`${serverUrl}/auth/request-code`, 'POST', { email }, forwardedFor);
  const verified = await sendRequest<Session>(`${serverUrl}/auth/verify`, 'POST', {
    email,
    code: inbox.latestCode(email),
  });
  if (verified.status !== 200)
    throw new Error(`${email} could not sign in: ${JSON.stringify(verified.body)}`);
  const user = await createClient(serverUrl, verified.body).patch<User>('/me', { displayName });
  return createClient(serverUrl, { ...verified.body, user });
}
