import {
  Finances,
  IdParams,
  LedgerEntry,
  LedgerEntryParams,
  NewLedgerEntry,
  pageOf,
  PageQuery,
  VoidEntryBody,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { addEntry, readLedger, voidEntry } from './ledger';
import { readFinances } from './summary';

export const ledgerRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/groups/:id/finances',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The balance, totals by category and your own dues',
        params: IdParams,
        response: { 200: Finances },
      },
    },
    ({ member }) => readFinances(context.db, context.clock.now(), member),
  );

  app.get(
    '/groups/:id/ledger',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Ledger entries, newest first',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(LedgerEntry) },
      },
    },
    ({ params, query }) => readLedger(context.db, params.id, query.cursor),
  );

  app.post(
    '/groups/:id/ledger',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add income or an expense',
        params: IdParams,
        body: NewLedgerEntry,
        response: { 200: LedgerEntry },
      },
    },
    ({ params, body }, reply) => write(reply, (change) => addEntry(change, params.id, body)),
  );

  app.post(
    '/groups/:id/ledger/:entryId/void',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Void an entry, and its payment if it has one',
        params: LedgerEntryParams,
        body: VoidEntryBody,
        response: { 200: LedgerEntry },
      },
    },
    ({ params, body }, reply) =>
      write(reply, (change) => voidEntry(change, params.id, params.entryId, body.reason)),
  );
};
