import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';

/** Returns an open dispute of EUR 10 of the sample dinner, with `overrides` applied. */
export function buildDispute(
  overrides: Partial<Schemas['DisputeDetail']> = {}
): Schemas['DisputeDetail'] {
  const createdAt = new Date().toISOString();
  return {
    id: 'dispute-1',
    caseId: 'case-1',
    number: 100231,
    nextUpdateOn: '2049-01-29',
    transactionId: 'transaction-1',
    merchantName: 'Chez Margot',
    merchantDisplayName: 'Chez Margot',
    reason: 'wrong_amount',
    note: '',
    amount: '10.00',
    currency: 'EUR',
    chargedAmount: '10.00',
    heldAmount: '0.00',
    creditedAmount: '0.00',
    localCurrency: 'EUR',
    state: 'open',
    resolutionNote: '',
    createdAt,
    resolvedAt: null,
    requiresEvidence: false,
    timeline: [
      {
        type: 'reported',
        occurredAt: createdAt,
        amount: '10.00',
        currency: 'EUR',
      },
    ],
    ...overrides,
  };
}

export const disputeRoutes = [
  defineRoute('post', '/transactions/{id}/dispute', () => buildDispute()),
  defineRoute('get', '/disputes', () => [buildDispute()]),
  defineRoute('get', '/disputes/{id}', () => buildDispute()),
];
