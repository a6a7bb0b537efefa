export { renderMail } from './layout';
export { createSmtpMail } from './smtp';
