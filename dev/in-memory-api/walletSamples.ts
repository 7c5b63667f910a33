import type { Schemas } from '../../src/api';

export const PROVISIONING_SESSION: Schemas['ProvisioningSession'] = {
  id: 'session-1',
  last4: '4821',
  cardholderName: 'Mia Tran',
  mobile: '+61491570006',
  billingAddress: {
    street: '12 Wattle Street',
    suburb: 'Brunswick',
    state: 'VIC',
    postcode: '3056',
  },
};

export const APPLE_PAYLOAD: Schemas['ApplePayload'] = {
  activationData: 'YWN0aXZhdGlvbg==',
  encryptedPassData: 'ZW5jcnlwdGVk',
  ephemeralPublicKey: 'a2V5',
};

export const GOOGLE_PAYLOAD: Schemas['GooglePayload'] = {
  opaquePaymentCard: 'b3BhcXVl',
};

/** Returns an active token on an iPhone, changed by `overrides`. */
export function buildCardToken(
  overrides: Partial<Schemas['CardToken']> = {}
): Schemas['CardToken'] {
  return {
    id: 'token-1',
    wallet: 'apple',
    deviceName: 'iPhone 16',
    deviceType: 'phone',
    status: 'active',
    createdAt: '2027-01-02T00:00:00Z',
    ...overrides,
  };
}
