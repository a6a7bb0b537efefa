import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import type { MovableClock } from './stand-ins/clock';
import type { Inbox, ReceivedMail } from './stand-ins/inbox';

type ControlPageOptions = {
  port: number;
  inbox: Inbox;
  clock: MovableClock;
  onClockChange: () => Promise<void>;
};

const clockSteps = [
  { hours: 1, label: '+1 hour' },
  { hours: 24, label: '+1 day' },
  { hours: 24 * 7, label: '+1 week' },
];

const renderMail = ({ to, subject, text }: ReceivedMail) =>
  `<details><summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary><pre>${escapeHtml(text)}</pre></details>`;

function renderPage(inbox: Inbox, clock: MovableClock) {
  const buttons = clockSteps.map(
    ({ hours, label }) => `<button formaction="/clock/advance/${hours}">${label}</button>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <title>Fullside inbox and clock</title>
    <style>
      body { font: 16px/1.6 system-ui; max-width: 48rem; margin: 2rem auto; padding: 0 1rem }
      details { border-top: 1px solid #ddd; padding: 0.5rem 0 }
      pre { white-space: pre-wrap; overflow-wrap: anywhere }
    </style>
    <h2>Clock</h2>
    <form method="post" enctype="text/plain">${clock.now().toUTCString()} ${buttons.join(' ')}</form>
    <h2>Inbox</h2>
    <p>Newest first. <a href="/">Reload</a></p>
    ${inbox.mails.map(renderMail).reverse().join('')}`;
}

/** Serves the inbox and the clock controls. Loopback only, because the mails hold sign-in codes. */
export async function startControlPage({ port, inbox, clock, onClockChange }: ControlPageOptions) {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderPage(inbox, clock)),
  );
  app.post<{ Params: { hours: string } }>(
    '/clock/advance/:hours(^\\d{1,5}$)',
    async ({ params }, reply) => {
      clock.advance({ hours: Number(params.hours) });
      await onClockChange();
      return reply.redirect('/', 303);
    },
  );
  const url = await app.listen({ port, host: '127.0.0.1' });
  return { url, close: () => app.close() };
}
