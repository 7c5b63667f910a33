import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  dropRequest,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function openSwap(balances = { AUD: '100' }) {
  const app = await renderApp({ state: { balances } });
  await pressButton('Swap');
  return app;
}

test.each([
  ['You swap', '12,50', 'You get', '7.50'],
  ['You swap', '5000', 'You get', '3,000.00'],
  ['You swap', '1,000', 'You get', '600.00'],
  ['You get', '30', 'You swap', '50.00'],
])('"%s" %s quotes "%s" %s', async (label, text, quotedLabel, expectedText) => {
  await openSwap();

  await typeText(label, text);

  expect(screen.getByLabelText(quotedLabel)).toHaveDisplayValue(expectedText);
});

test('an amount above the balance cannot be confirmed', async () => {
  await openSwap();

  await typeText('You swap', '100.01');

  expect(screen.getByText("That's more than your AUD balance")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a digit added to a quoted amount keeps its thousands', async () => {
  await openSwap();
  await typeText('You swap', '5000');
  fireEvent(screen.getByLabelText('You get'), 'focus');

  await typeText('You get', '3,6000.00');

  expect(screen.getByLabelText('You swap')).toHaveDisplayValue('60,000.00');
});

test('loading what the AUD wallet lacks enables Confirm', async () => {
  await openSwap();
  await typeText('You swap', '146');

  await pressButton('Load $46.00 first');
  await pressButton('Load $46.00');
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('an amount above a foreign balance can be lowered to that balance', async () => {
  await openSwap({ EUR: '30.25' });
  await pressButton('Reverse currencies');
  await typeText('You swap', '40');

  await pressButton('Use all €30.25');

  expect(screen.getByLabelText('You swap')).toHaveDisplayValue('30.25');
});

test("the countdown is right when the phone's clock is 10 minutes wrong", async () => {
  const { api } = await openSwap();
  api.state.clockOffsetMs = -10 * 60_000;
  await typeText('You swap', '50');

  await advanceTime(10_000);

  expect(screen.getByText('20 s')).toBeVisible();
});

test('the quote expires while timers are suspended in the background', async () => {
  await openSwap();
  await typeText('You swap', '50');

  jest.setSystemTime(Date.now() + 31_000);
  await advanceTime(250);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('refreshing an expired quote enables Confirm', async () => {
  await openSwap();
  await typeText('You swap', '50');
  await advanceTime(31_000);

  await pressButton('Refresh rate');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('the wallets show a swap whose response was the last to arrive', async () => {
  const { api } = await openSwap();
  await typeText('You swap', '50');
  api.setNetwork((request, deliverRequest) =>
    request.path === '/swaps' ? deliverRequest() : dropRequest()
  );
  await pressButton('Confirm');

  await pressButton('Done');
  await openTab('Wallets');

  expect(screen.getByText('€30.00')).toBeVisible();
});
