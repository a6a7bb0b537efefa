export { createServer } from './create-server';
export { createSmtpMail } from './mail';
export type * from './services';
export type { Settings } from './settings';
export { sweep } from './sweep';
