import type { PhoneWallet, WalletProvisioner } from '../../src/services';
import { createScriptedWalletProvisioner } from '../stand-ins/scriptedWalletProvisioner';
import type {
  WalletBehavior,
  WalletCardStore,
} from '../stand-ins/scriptedWalletProvisioner';

const DEVICE_NAMES = { apple: 'iPhone 16', google: 'Pixel 9' };

async function sendIssuerWebhook(path: string, body: object): Promise<void> {
  await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Stands in for the card network too, which makes the issuer send its webhooks. */
function createCardStore(wallet: PhoneWallet): WalletCardStore {
  return {
    async hasCard(last4) {
      const tokenRef = localStorage.getItem(`wallet:${last4}`);
      if (tokenRef === null) {
        return false;
      }
      const response = await fetch(`/dev/card-tokens/${tokenRef}`);
      return response.ok && (await response.json()).status !== 'deleted';
    },
    async addCard(last4, payloadContent) {
      const token = {
        tokenRef: `token_${crypto.randomUUID()}`,
        // The fake issuer's payload is the card's reference in base64.
        cardRef: atob(payloadContent),
        wallet,
      };
      await sendIssuerWebhook('/dev/card-token-requests', {
        ...token,
        id: crypto.randomUUID(),
        origin: 'app',
      });
      await sendIssuerWebhook('/dev/card-tokens', {
        ...token,
        state: 'active',
        occurredAt: new Date().toISOString(),
        deviceName: DEVICE_NAMES[wallet],
        deviceType: 'phone',
      });
      localStorage.setItem(`wallet:${last4}`, token.tokenRef);
    },
  };
}

/** Set `localStorage.phoneWallet` to "google", or `walletBehavior` to a WalletBehavior, and reload. */
export function createBrowserWalletProvisioner(): WalletProvisioner {
  const wallet =
    localStorage.getItem('phoneWallet') === 'google' ? 'google' : 'apple';
  const behavior = localStorage.getItem('walletBehavior') ?? 'add';
  return createScriptedWalletProvisioner({
    wallet,
    behavior: behavior as WalletBehavior,
    cardStore: createCardStore(wallet),
  });
}
