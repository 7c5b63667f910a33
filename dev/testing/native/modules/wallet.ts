import {
  EVENT_EMITTER_METHODS,
  buildNativeError,
  stubNativeModule,
} from '../stubs';

export const CARD_STATES = { notFound: -1, active: 0, requireActivation: 1 };
export const SHEET_STATUSES = { completed: 0, cancelled: 1 };
export const APPLE_INPUT = {
  certificates: ['bGVhZg==', 'c3Vi'],
  nonce: 'bm9uY2U=',
  nonceSignature: 'c2ln',
};

/** A wallet that accepts any payload that is not empty. */
export const walletModule = stubNativeModule('RNWallet', () => {
  let cardState = CARD_STATES.notFound;
  return {
    ...EVENT_EMITTER_METHODS,
    checkWalletAvailability: async () => true,
    getCardStatusBySuffix: async (_last4: string) => cardState,

    IOSPresentAddPaymentPassView: async (_card: object): Promise<object> => ({
      status: SHEET_STATUSES.completed,
      ...APPLE_INPUT,
    }),
    async IOSHandleAddPaymentPassResponse(
      payload: object
    ): Promise<object | null> {
      if (Object.values(payload).includes('')) {
        throw buildNativeError('add_card_failed', 'Invalid payload data');
      }
      cardState = CARD_STATES.active;
      return null;
    },

    ensureGoogleWalletInitialized: async () => true,
    getSecureWalletInfo: async () => ({
      deviceID: 'device-1',
      walletAccountID: 'account-1',
    }),
    async addCardToGoogleWallet(_card: object) {
      cardState = CARD_STATES.active;
      return SHEET_STATUSES.completed;
    },
  };
});
