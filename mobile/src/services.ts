export type PushMessage = {
  noticeId: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/matchday/…`. */
  path: string;
};

export type PushService = {
  /** Returns the token under which the server's sender reaches this device. */
  register: () => Promise<string>;
  /** Returns the function that stops listening. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
};

export type Purchase = { purchaseToken: string; expiresAt: string };

export type BillingService = {
  getPlan: (groupId: string) => Promise<'free' | 'pro'>;
  purchase: (plan: 'pro') => Promise<Purchase>;
  /** The user's purchases that are still running. */
  restore: () => Promise<Purchase[]>;
};

/** What an entry point hands to `createApp`. */
export type Services = {
  apiUrl: string;
  /** Where shared links point, if that isn't the API's origin. */
  publicUrl?: string;
  push?: PushService;
  billing?: BillingService;
};

/** Filled once by `createApp`, before anything renders. */
export const services: Services = { apiUrl: '' };

/** A link to a screen, for people outside the app. */
export const buildPublicUrl = (path: string) => (services.publicUrl ?? services.apiUrl) + path;
