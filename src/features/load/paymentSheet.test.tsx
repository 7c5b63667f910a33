import { fireEvent, screen } from '@testing-library/react-native';
import {
  HttpError,
  advanceTime,
  defineRoute,
  pressButton,
  readStoredText,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function fillPaymentSheet() {
  const app = await renderApp({ state: { fundingCards: [] } });
  await pressButton('Load');
  await pressButton('Add a debit card');
  await typeText('Card number', '4242424242424242');
  await typeText('Expiry', '0329');
  await typeText('Security code', '123');
  return app;
}

async function submitRejectedCard() {
  const { api } = await fillPaymentSheet();
  api.addRoutes(
    defineRoute('post', '/funding-cards', () => {
      throw new HttpError(422, 'card_not_supported', 'Use a debit card.');
    })
  );
  await pressButton('Save card');
}

test('an incomplete field shows its error', async () => {
  await fillPaymentSheet();
  await typeText('Expiry', '03');

  await pressButton('Save card');

  expect(screen.getByText('Enter it as MM/YY')).toBeOnTheScreen();
});

test("a rejection shows the server's message", async () => {
  await submitRejectedCard();

  expect(screen.getByText('Use a debit card.')).toBeOnTheScreen();
});

test('a rejection keeps the input', async () => {
  await submitRejectedCard();

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
    '4242 4242 4242 4242'
  );
});

test('the sheet reopens empty after a card is saved', async () => {
  await fillPaymentSheet();
  await pressButton('Save card');

  await pressButton('Change');
  await pressButton('Add a debit card');

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('');
});

test.each(['Card number', 'Expiry', 'Security code'])(
  'the sheet reopens with no %s after it is closed',
  async (label) => {
    await submitRejectedCard();
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
    await advanceTime(1_000);

    await pressButton('Add a debit card');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    expect(screen.queryByText('Use a debit card.')).toBeNull();
  }
);

test("only a saved card's last digits reach the phone's storage", async () => {
  const { cacheStore } = (await fillPaymentSheet()).services;

  await pressButton('Save card');

  const storedText = await readStoredText(cacheStore);
  expect(storedText).toContain('"last4":"4242"');
  expect(storedText).not.toMatch(/4242 ?4242|cvv/);
});
