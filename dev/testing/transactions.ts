import type { Schemas } from '../../src/api';
import type { AppServices } from '../../src/services';
import { buildPage } from '../in-memory-api/buildPage';
import { createInMemoryApi } from '../in-memory-api/createInMemoryApi';
import { defineRoute } from '../in-memory-api/defineRoute';
import { buildTransactionDetail } from '../in-memory-api/routes/transactions';
import { renderApp } from './renderApp';

/** Renders Home with one transaction: the sample dinner, with `fields` applied. */
export function renderAppWithTransaction(
  fields: Partial<Schemas['TransactionDetail']> = {},
  services: Partial<AppServices> = {}
) {
  const api = createInMemoryApi();
  const transaction = buildTransactionDetail({
    cardId: api.state.cards[0]!.id,
    ...fields,
  });
  api.addRoutes(
    defineRoute('get', '/transactions', () => buildPage([transaction])),
    defineRoute('get', '/transactions/{id}', () => transaction)
  );
  return renderApp({ api, services });
}
