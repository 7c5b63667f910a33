import {
  APPLE_PAYLOAD,
  PROVISIONING_SESSION,
} from '../../../dev/in-memory-api/walletSamples';
import {
  buildNativeError,
  emitNativeEvent,
  hangForever,
  settlePromise,
} from '../../../dev/testing/native';
import {
  APPLE_INPUT,
  SHEET_STATUSES,
  walletModule,
} from '../../../dev/testing/native/modules/wallet';
import { createWalletProvisioner } from './walletProvisioner';

const ISSUER_ERROR = new Error('The issuer is unavailable.');
const provisioner = createWalletProvisioner(true);

function addCard(fetchApplePayload = jest.fn(async () => APPLE_PAYLOAD)) {
  return settlePromise(
    provisioner.addCard(PROVISIONING_SESSION, {
      fetchApplePayload,
      fetchGooglePayload: hangForever,
    })
  );
}

function closeSheet() {
  emitNativeEvent('onCardActivated', { status: 'canceled' });
}

test('a build without the entitlement is unsupported', async () => {
  const status = await createWalletProvisioner(false).getCardStatus('4821');

  expect(status).toBe('unsupported');
});

test('a phone without Apple Pay is unsupported', async () => {
  walletModule.checkWalletAvailability.mockResolvedValue(false);

  expect(await provisioner.getCardStatus('4821')).toBe('unsupported');
});

test("the wallet's input and the issuer's payload are relayed", async () => {
  const fetchPayload = jest.fn(async () => APPLE_PAYLOAD);

  expect(await addCard(fetchPayload)).toBe('added');
  expect(fetchPayload.mock.calls).toEqual([[APPLE_INPUT]]);
  expect(walletModule.IOSHandleAddPaymentPassResponse.mock.calls).toEqual([
    [APPLE_PAYLOAD],
  ]);
});

test('"Try again" in the sheet fetches a payload for the new nonce', async () => {
  const secondInput = { ...APPLE_INPUT, nonce: 'c2Vjb25k' };
  walletModule.IOSHandleAddPaymentPassResponse.mockResolvedValueOnce(
    secondInput
  );
  const fetchPayload = jest.fn(async () => APPLE_PAYLOAD);

  await addCard(fetchPayload);

  expect(fetchPayload).toHaveBeenLastCalledWith(secondInput);
});

test('cancelling the sheet at once is a cancellation', async () => {
  walletModule.IOSPresentAddPaymentPassView.mockResolvedValue({
    status: SHEET_STATUSES.cancelled,
  });

  expect(await addCard()).toBe('cancelled');
});

test('a late cancellation that is reported as a success leaves the card absent', async () => {
  walletModule.IOSHandleAddPaymentPassResponse.mockResolvedValue(null);

  expect(await addCard()).toBe('absent');
});

test('a late cancellation that is reported as an error leaves the card absent', async () => {
  walletModule.IOSHandleAddPaymentPassResponse.mockImplementation(async () => {
    closeSheet();
    throw buildNativeError('add_card_failed');
  });

  expect(await addCard()).toBe('absent');
});

test('closing the sheet while the payload is being fetched does not hang', async () => {
  walletModule.IOSHandleAddPaymentPassResponse.mockImplementation(hangForever);
  const fetchPayload = jest.fn(async () => {
    closeSheet();
    return APPLE_PAYLOAD;
  });

  expect(await addCard(fetchPayload)).toBe('absent');
});

test("an issuer's failure closes the sheet and is rethrown", async () => {
  await expect(addCard(jest.fn().mockRejectedValue(ISSUER_ERROR))).rejects.toBe(
    ISSUER_ERROR
  );
  expect(walletModule.IOSHandleAddPaymentPassResponse).toHaveBeenCalledWith(
    expect.objectContaining({ encryptedPassData: '' })
  );
});

test('a sheet that cannot open is an error', async () => {
  const error = buildNativeError('present_payment_pass_view_failed');
  walletModule.IOSPresentAddPaymentPassView.mockRejectedValue(error);

  await expect(addCard()).rejects.toBe(error);
});
