import {
  DuesGrid,
  DuesGridQuery,
  IdParams,
  NewCashPayment,
  NewPayment,
  Payment,
  RejectPaymentBody,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { receivePhoto } from '../photos';
import { readDuesGrid } from './dues-queries';
import { readDuesTerms } from './dues-terms';
import { addRemainder, confirmPayment, rejectPayment } from './payment-review';
import { attachReceipt, recordCashPayment, submitPayment } from './payment-submission';

const paymentSchema = { params: IdParams, response: { 200: Payment } };

export const duesRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/groups/:id/dues',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Dues by member and month, three months at a time',
        params: IdParams,
        querystring: DuesGridQuery,
        response: { 200: DuesGrid },
      },
    },
    async ({ member, query }) => {
      const terms = await readDuesTerms(context.db, context.clock.now(), member.groupId);
      return readDuesGrid(context.db, terms, member, query.lastMonth);
    },
  );

  app.post(
    '/groups/:id/payments',
    {
      config: { access: 'member' },
      schema: { ...paymentSchema, summary: 'Submit your payment for a month', body: NewPayment },
    },
    ({ member, body }, reply) => write(reply, (change) => submitPayment(change, member, body)),
  );

  app.post(
    '/groups/:id/cash-payments',
    {
      config: { access: 'admin' },
      schema: {
        ...paymentSchema,
        summary: 'Record a confirmed payment for any member',
        body: NewCashPayment,
      },
    },
    ({ params, body }, reply) =>
      write(reply, (change) => recordCashPayment(change, params.id, body)),
  );

  app.put(
    '/payments/:id/receipt',
    {
      config: { access: 'member' },
      schema: { ...paymentSchema, summary: 'Upload your receipt as the multipart field `photo`' },
    },
    async (request, reply) => {
      const payer = { ...request.member, userId: request.caller.userId };
      const photo = await receivePhoto(request, 'receipt');
      return write(reply, (change) => attachReceipt(change, payer, request.params.id, photo));
    },
  );

  app.post(
    '/payments/:id/confirm',
    {
      config: { access: 'admin' },
      schema: { ...paymentSchema, summary: 'Confirm a payment, which adds it to the ledger' },
    },
    ({ member, params }, reply) =>
      write(reply, (change) => confirmPayment(change, member.groupId, params.id)),
  );

  app.post(
    '/payments/:id/reject',
    {
      config: { access: 'admin' },
      schema: { ...paymentSchema, summary: 'Reject a pending payment', body: RejectPaymentBody },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => rejectPayment(change, member.groupId, params.id, body.reason)),
  );

  app.post(
    '/payments/:id/remainder',
    {
      config: { access: 'admin' },
      schema: { ...paymentSchema, summary: 'Add the remainder of a short payment to the ledger' },
    },
    ({ member, params }, reply) =>
      write(reply, (change) => addRemainder(change, member.groupId, params.id)),
  );
};
