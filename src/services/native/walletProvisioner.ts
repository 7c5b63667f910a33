import {
  addCardToAppleWallet,
  addCardToGoogleWallet,
  addListener,
  checkWalletAvailability,
  getCardStatusBySuffix,
  getSecureWalletInfo,
} from '@expensify/react-native-wallet';
import type {
  CardStatus,
  TokenizationStatus,
} from '@expensify/react-native-wallet';
import { Platform } from 'react-native';
import { CancelledError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type {
  WalletCardStatus,
  WalletPayloadSource,
  WalletProvisioner,
} from '../walletTypes';

type Session = Schemas['ProvisioningSession'];

const CARD_NETWORK = 'visa';
const CARD_DESCRIPTION = 'Curlew';
// The library has no call that closes Apple's sheet, but closes it for an empty payload.
const EMPTY_APPLE_PAYLOAD = {
  activationData: '',
  encryptedPassData: '',
  ephemeralPublicKey: '',
};
const STATUSES: Record<CardStatus, WalletCardStatus> = {
  'active': 'added',
  'suspended': 'added',
  'pending': 'pending',
  'requireActivation': 'pending',
  'deactivated': 'absent',
  'not found': 'absent',
};

async function readCardStatus(last4: string): Promise<WalletCardStatus> {
  return STATUSES[await getCardStatusBySuffix(last4)];
}

async function showAppleSheet(
  { cardholderName, last4 }: Session,
  payloadSource: WalletPayloadSource
): Promise<TokenizationStatus> {
  let isSheetClosed = false;
  let payloadError: unknown;
  const subscription = addListener('onCardActivated', ({ status }) => {
    isSheetClosed ||= status === 'canceled';
  });

  async function fetchPayload(
    nonce: string,
    nonceSignature: string,
    certificates: string[]
  ): Promise<Schemas['ApplePayload']> {
    const payload = await payloadSource
      .fetchApplePayload({ certificates, nonce, nonceSignature })
      .catch((error: unknown) => {
        payloadError = error;
        return EMPTY_APPLE_PAYLOAD;
      });
    // The library never settles a payload that it receives after the sheet has closed.
    if (isSheetClosed) {
      throw new CancelledError('The sheet closed before the payload arrived.');
    }
    return payload;
  }

  try {
    const card = {
      network: CARD_NETWORK,
      cardDescription: CARD_DESCRIPTION,
      cardHolderName: cardholderName,
      lastDigits: last4,
    };
    return await addCardToAppleWallet(card, fetchPayload);
  } catch (error) {
    // A late cancellation and an error that the sheet has shown are the same event.
    if (isSheetClosed && payloadError === undefined) {
      return 'error';
    }
    throw payloadError ?? error;
  } finally {
    subscription.remove();
  }
}

async function showGoogleSheet(
  { billingAddress, cardholderName, last4, mobile }: Session,
  payloadSource: WalletPayloadSource
): Promise<TokenizationStatus> {
  const { deviceID, walletAccountID } = await getSecureWalletInfo();
  const { opaquePaymentCard } = await payloadSource.fetchGooglePayload({
    deviceId: deviceID,
    walletAccountId: walletAccountID,
  });
  return addCardToGoogleWallet({
    network: CARD_NETWORK,
    opaquePaymentCard,
    cardHolderName: cardholderName,
    lastDigits: last4,
    userAddress: {
      name: cardholderName,
      addressOne: billingAddress.street,
      locality: billingAddress.suburb,
      administrativeArea: billingAddress.state,
      postalCode: billingAddress.postcode,
      countryCode: 'AU',
      phoneNumber: mobile,
    },
  });
}

/** The library's availability check does not read Apple's entitlement, so the build states it. */
export function createWalletProvisioner(
  hasApplePayEntitlement: boolean
): WalletProvisioner {
  const isApple = Platform.OS === 'ios';

  async function isSupported(): Promise<boolean> {
    if (isApple && !hasApplePayEntitlement) {
      return false;
    }
    // It rejects on Android if the library is not linked, or Google has not approved the app.
    return checkWalletAvailability().catch(() => false);
  }

  return {
    wallet: isApple ? 'apple' : 'google',
    getCardStatus: async (last4) =>
      (await isSupported()) ? readCardStatus(last4) : 'unsupported',
    async addCard(session, payloadSource) {
      const showSheet = isApple ? showAppleSheet : showGoogleSheet;
      const outcome = await showSheet(session, payloadSource);
      // On iOS, a late cancellation can also be reported as a success.
      return outcome === 'canceled'
        ? 'cancelled'
        : readCardStatus(session.last4);
    },
  };
}
