import type { Schemas } from '../../../src/api';
import { defineRoute, throwNotFound } from '../defineRoute';
import type { RouteRequest } from '../defineRoute';

function updateCard(
  { pathParameter: cardId, state }: RouteRequest,
  changes: Partial<Schemas['Card']>
): Schemas['Card'] {
  const card = state.cards.find(({ id }) => id === cardId);
  if (card === undefined) {
    throwNotFound();
  }
  return Object.assign(card, changes);
}

export const cardRoutes = [
  defineRoute('get', '/cards', ({ state }) => state.cards),
  defineRoute('post', '/cards/{id}/freeze', (request) =>
    updateCard(request, { state: 'frozen' })
  ),
  defineRoute('post', '/cards/{id}/unfreeze', (request) =>
    updateCard(request, { state: 'active' })
  ),
  defineRoute('post', '/cards/{id}/allow-dcc-once', (request) =>
    updateCard(request, { dccAllowanceSeconds: 600 })
  ),
  defineRoute('get', '/payment-approvals', () => []),
];
