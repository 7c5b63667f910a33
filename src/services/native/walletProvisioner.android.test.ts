import {
  GOOGLE_PAYLOAD,
  PROVISIONING_SESSION,
} from '../../../dev/in-memory-api/walletSamples';
import { hangForever, settlePromise } from '../../../dev/testing/native';
import {
  CARD_STATES,
  SHEET_STATUSES,
  walletModule,
} from '../../../dev/testing/native/modules/wallet';
import { createWalletProvisioner } from './walletProvisioner';

const provisioner = createWalletProvisioner(false);

function addCard(fetchGooglePayload = jest.fn(async () => GOOGLE_PAYLOAD)) {
  return settlePromise(
    provisioner.addCard(PROVISIONING_SESSION, {
      fetchApplePayload: hangForever,
      fetchGooglePayload,
    })
  );
}

test("Google Wallet does not need Apple's entitlement", async () => {
  expect(await provisioner.getCardStatus('4821')).toBe('absent');
});

test("the wallet's ids go to the issuer", async () => {
  const fetchPayload = jest.fn(async () => GOOGLE_PAYLOAD);

  await addCard(fetchPayload);

  expect(fetchPayload.mock.calls).toEqual([
    [{ deviceId: 'device-1', walletAccountId: 'account-1' }],
  ]);
});

test('the payload and the billing address go to the wallet', async () => {
  expect(await addCard()).toBe('added');
  expect(walletModule.addCardToGoogleWallet).toHaveBeenCalledWith({
    network: 'visa',
    opaquePaymentCard: GOOGLE_PAYLOAD.opaquePaymentCard,
    cardHolderName: 'Mia Tran',
    lastDigits: '4821',
    userAddress: {
      name: 'Mia Tran',
      addressOne: '12 Wattle Street',
      locality: 'Brunswick',
      administrativeArea: 'VIC',
      postalCode: '3056',
      countryCode: 'AU',
      phoneNumber: '+61491570006',
    },
  });
});

test('cancelling the sheet is a cancellation', async () => {
  walletModule.addCardToGoogleWallet.mockResolvedValue(
    SHEET_STATUSES.cancelled
  );

  expect(await addCard()).toBe('cancelled');
});

test('a card that still needs its code is pending', async () => {
  walletModule.getCardStatusBySuffix.mockResolvedValue(
    CARD_STATES.requireActivation
  );

  expect(await addCard()).toBe('pending');
});

test("an issuer's failure opens no sheet", async () => {
  const error = new Error('The issuer is unavailable.');

  await expect(addCard(jest.fn().mockRejectedValue(error))).rejects.toBe(error);
  expect(walletModule.addCardToGoogleWallet).not.toHaveBeenCalled();
});
