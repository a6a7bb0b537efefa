import nodemailer from 'nodemailer';
import type { MailService } from '../services';

const transportDefaults = {
  pool: 'true',
  connectionTimeout: '10000',
  greetingTimeout: '10000',
  socketTimeout: '30000',
};

export function createSmtpMail(smtpUrl: string, from: string): MailService & { close: () => void } {
  // Nodemailer reads its options from the address, where the operator's own win.
  const url = new URL(smtpUrl);
  url.search = String(
    new URLSearchParams({ ...transportDefaults, ...Object.fromEntries(url.searchParams) }),
  );
  const transport = nodemailer.createTransport(url.href, { from });
  return {
    send: async (mail) => void (await transport.sendMail(mail)),
    close: () => transport.close(),
  };
}
