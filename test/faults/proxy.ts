import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

type ProxiedRequest = { method: string; path: string; token?: string; body: string };

export type Fault =
  /** Closes the connection without forwarding the request. */
  | { type: 'dropRequest' }
  /** Forwards the request, and closes the connection after the server has responded. */
  | { type: 'dropResponse' }
  /** Forwards the request, and withholds the response until `release` resolves. */
  | { type: 'delayResponse'; release: Promise<unknown> }
  /** Responds without forwarding the request. A string `body` is HTML, an object JSON. */
  | { type: 'respond'; status: number; body: string | object };

type FaultRule = (request: ProxiedRequest) => Fault | false | undefined;

/** A loopback HTTP and WebSocket proxy in front of a test server, with injectable faults. */
export async function startFaultProxy(initialTargetUrl: string) {
  const requests: ProxiedRequest[] = [];
  const webSockets = new Set<Duplex>();
  let targetUrl = initialTargetUrl;
  let getFault: FaultRule = () => undefined;

  function recordRequest({ method = '', url = '', headers }: IncomingMessage, body = '') {
    const proxied = { method, path: url, token: headers.authorization?.split(' ')[1], body };
    requests.push(proxied);
    return proxied;
  }

  const forwardRequest = ({ method, url, headers }: IncomingMessage) =>
    request(targetUrl + url, { method, headers, agent: false });

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const body = await buffer(incoming);
    const fault = getFault(recordRequest(incoming, body.toString())) || undefined;
    if (fault?.type === 'dropRequest') return outgoing.destroy();
    if (fault?.type === 'respond') {
      const isHtml = typeof fault.body === 'string';
      outgoing.writeHead(fault.status, {
        'Content-Type': isHtml ? 'text/html' : 'application/json',
      });
      return outgoing.end(isHtml ? fault.body : JSON.stringify(fault.body));
    }

    const upstreamRequest = forwardRequest(incoming).on('error', () => outgoing.destroy());
    const [response] = await once(upstreamRequest.end(body), 'response');
    const responseBody = await buffer(response);
    if (fault?.type === 'dropResponse') return outgoing.destroy();
    await fault?.release;
    return outgoing.writeHead(response.statusCode, response.headers).end(responseBody);
  }

  function handleUpgrade(incoming: IncomingMessage, client: Duplex) {
    client.on('error', () => client.destroy());
    if (getFault(recordRequest(incoming))) return client.destroy();

    const upstreamRequest = forwardRequest(incoming).on('error', () => client.destroy());
    return upstreamRequest.end().on('upgrade', ({ headers }, upstream) => {
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      client.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
      client.on('close', () => upstream.destroy());
      upstream.on('close', () => client.destroy()).on('error', () => client.destroy());
      client.pipe(upstream).pipe(client);
      webSockets.add(client).add(upstream);
    });
  }

  const server = createServer((incoming, outgoing) => {
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.on('upgrade', handleUpgrade).listen(0, '127.0.0.1'), 'listening');

  const closeWebSockets = () => webSockets.forEach((socket) => socket.destroy());
  const setFault = (rule: FaultRule) => void (getFault = rule);

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    findRequests: (pattern: RegExp) => requests.filter(({ path }) => pattern.test(path)),
    setTarget: (url: string) => void (targetUrl = url),
    setFault,
    clearFault: () => setFault(() => undefined),
    /** Injects `fault` into the next request whose path matches `pattern`. */
    setFaultOnce(pattern: RegExp, fault: Fault) {
      const faults = [fault];
      setFault(({ path }) => pattern.test(path) && faults.shift());
    },
    closeWebSockets,
    /** Stops forwarding frames without closing anything, as a lost network does. */
    stallWebSockets: () => webSockets.forEach((socket) => socket.unpipe()),
    close() {
      closeWebSockets();
      server.close().closeAllConnections();
    },
  };
}
