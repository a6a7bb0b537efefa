import { Done, done, RefreshBody, RequestCodeBody, Session, VerifyBody } from '@fullside/core/wire';
import type { Routes } from '../http';
import { sendCode, verifyCode } from './codes';
import { endSession, refreshSession } from './sessions';

export const authRoutes: Routes = (app) => {
  const { context } = app;

  app.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: { summary: 'Mail a sign-in code', body: RequestCodeBody, response: { 200: Done } },
    },
    ({ body, ip }) => sendCode(context, body.email, ip).then(done),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in with the code', body: VerifyBody, response: { 200: Session } },
    },
    ({ body }) => verifyCode(context, body.email, body.code),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the next pair of tokens',
        body: RefreshBody,
        response: { 200: Session },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'End this session', response: { 200: Done } },
    },
    ({ caller }) =>
      context.db
        .transaction()
        .execute((db) => endSession(db, caller))
        .then(done),
  );
};
