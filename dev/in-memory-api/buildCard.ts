import type { Schemas } from '../../src/api';

/** Returns an active virtual card with the default controls, changed by `overrides`. */
export function buildCard(
  overrides: Partial<Schemas['Card']> = {}
): Schemas['Card'] {
  return {
    id: 'card-1',
    type: 'virtual',
    state: 'active',
    last4: '4821',
    controls: {
      isOnlineEnabled: true,
      isInStoreEnabled: true,
      isAtmEnabled: true,
      dailyLimitAUD: null,
      isDccBlocked: false,
      usesOtherWallets: false,
    },
    dailyLimitRemainingAUD: null,
    dailyLimitResetSeconds: 0,
    dccAllowanceSeconds: 0,
    deliveryAddress: null,
    expectedOn: null,
    trackingNumber: '',
    shippedAt: null,
    deliveredAt: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
