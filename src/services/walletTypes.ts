import type { Schemas } from '../api/types';

export type PhoneWallet = 'apple' | 'google';

/** `pending` is a card that the wallet has yet to activate. */
export type WalletCardStatus = 'absent' | 'pending' | 'added';

/** Exchanges a wallet's input for the issuer's encrypted card. */
export interface WalletPayloadSource {
  fetchApplePayload(
    input: Schemas['FetchApplePayloadRequest']
  ): Promise<Schemas['ApplePayload']>;
  fetchGooglePayload(
    input: Schemas['FetchGooglePayloadRequest']
  ): Promise<Schemas['GooglePayload']>;
}

export interface WalletProvisioner {
  wallet: PhoneWallet;
  /** `unsupported` means that this build or phone can neither read the wallet nor add to it. */
  getCardStatus(last4: string): Promise<WalletCardStatus | 'unsupported'>;
  /**
   * Shows the wallet's sheet, and resolves to the card's status once it has closed. Rejects with
   * the error of `payloadSource`, or if the sheet cannot open.
   */
  addCard(
    session: Schemas['ProvisioningSession'],
    payloadSource: WalletPayloadSource
  ): Promise<WalletCardStatus | 'cancelled'>;
}
