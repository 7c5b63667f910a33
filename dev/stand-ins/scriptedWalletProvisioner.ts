import type {
  PhoneWallet,
  WalletCardStatus,
  WalletPayloadSource,
  WalletProvisioner,
} from '../../src/services';

/** What the user and the wallet do once the sheet is requested. */
export type WalletBehavior =
  | 'add'
  | 'cancel'
  | 'cancelLate'
  | 'fail'
  | 'requireActivation'
  | 'unsupported';

/** The cards in the wallet. `payloadContent` is the encrypted card that the issuer sent. */
export interface WalletCardStore {
  hasCard(last4: string): Promise<boolean>;
  addCard(last4: string, payloadContent: string): Promise<void>;
}

interface WalletScript {
  wallet?: PhoneWallet;
  behavior?: WalletBehavior;
  cardStore?: WalletCardStore;
}

function createMemoryCardStore(): WalletCardStore {
  const suffixes = new Set<string>();
  return {
    hasCard: async (last4) => suffixes.has(last4),
    async addCard(last4) {
      suffixes.add(last4);
    },
  };
}

async function fetchPayloadContent(
  wallet: PhoneWallet,
  payloadSource: WalletPayloadSource
): Promise<string> {
  if (wallet === 'google') {
    const input = { deviceId: 'device-1', walletAccountId: 'account-1' };
    return (await payloadSource.fetchGooglePayload(input)).opaquePaymentCard;
  }
  const input = {
    certificates: ['bGVhZg=='],
    nonce: 'bm9uY2U=',
    nonceSignature: 'c2ln',
  };
  return (await payloadSource.fetchApplePayload(input)).encryptedPassData;
}

/** A wallet with no sheet, which acts on `behavior` at once. */
export function createScriptedWalletProvisioner({
  wallet = 'apple',
  behavior = 'add',
  cardStore = createMemoryCardStore(),
}: WalletScript = {}): WalletProvisioner {
  async function readCardStatus(last4: string): Promise<WalletCardStatus> {
    if (!(await cardStore.hasCard(last4))) {
      return 'absent';
    }
    return behavior === 'requireActivation' ? 'pending' : 'added';
  }

  return {
    wallet,
    getCardStatus: async (last4) =>
      behavior === 'unsupported' ? 'unsupported' : readCardStatus(last4),
    async addCard({ last4 }, payloadSource) {
      if (behavior === 'cancel') {
        return 'cancelled';
      }
      if (behavior === 'fail') {
        throw new Error("The stand-in wallet's sheet did not open.");
      }
      const payloadContent = await fetchPayloadContent(wallet, payloadSource);
      if (behavior !== 'cancelLate') {
        await cardStore.addCard(last4, payloadContent);
      }
      return readCardStatus(last4);
    },
  };
}
