export type Clock = { now: () => Date };

export type Mail = {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
};
export type MailService = { send: (mail: Mail) => Promise<void> };

export type PushMessage = {
  noticeId: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/matchday/…`. */
  path: string;
};
export type PushSender = { send: (deviceToken: string, message: PushMessage) => Promise<void> };

/** Asks the store about a purchase. Null means that the store doesn't know the token. */
export type PurchaseVerifier = {
  verify: (purchaseToken: string) => Promise<{ expiresAt: Date } | null>;
};

/** What an entry point hands to `createServer`. */
export type Services = {
  clock: Clock;
  mail: MailService;
  push?: PushSender;
  purchaseVerifier?: PurchaseVerifier;
};
