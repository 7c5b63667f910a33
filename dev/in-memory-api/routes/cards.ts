import type { Schemas } from '../../../src/api';
import { buildCard } from '../buildCard';
import { defineRoute, throwNotFound } from '../defineRoute';
import type { RouteRequest } from '../defineRoute';

const CANCELLED_CARD = {
  type: 'physical',
  state: 'cancelled',
  last4: '5512',
  cancelledAt: '2027-01-08T00:00:00Z',
  cancellationReason: 'lost',
} as const;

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
  defineRoute('get', '/cards/physical/options', () => ({
    domesticExpectedOn: '2099-01-12',
    overseasExpectedOn: '2099-01-15',
    nextOrderAt: null,
  })),
  // `state.cards` lists the cards that are not cancelled.
  defineRoute('get', '/cards/{id}', ({ pathParameter: cardId, state }) => {
    const card = state.cards.find(({ id }) => id === cardId);
    return card
      ? { ...card, cancelledAt: null, cancellationReason: '' as const }
      : { ...CANCELLED_CARD, id: cardId };
  }),
  defineRoute('get', '/cards/{id}/report', () => ({
    nextUpdateOn: '2099-01-26',
  })),
  defineRoute('post', '/cards/{id}/report', ({ state }) => {
    state.cards = [buildCard({ id: 'card-3', state: 'ordered', last4: null })];
    return { cards: state.cards, supportCase: null };
  }),
  defineRoute('post', '/cards/{id}/allow-dcc-once', (request) =>
    updateCard(request, { dccAllowanceSeconds: 600 })
  ),
  defineRoute('get', '/payment-approvals', () => []),
];
