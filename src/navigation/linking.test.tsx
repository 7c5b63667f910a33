import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp } from '../../dev/testing';
import { waitUntilSettled } from '../../dev/testing/interactions';
import { parseLinkPath } from './linking';

const UUID = '3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c';

// React Native's Jest preset replaces Linking's methods with mock functions.
async function openLink(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
  await waitUntilSettled();
}

test.each([
  [`transactions/${UUID}`, 'TransactionDetail', { transactionId: UUID }],
  [`splits/${UUID}`, 'SplitDetail', { splitId: UUID }],
  ['pay/61491570156', 'SendByCode', { mobile: '+61491570156' }],
])('%s opens %s', (path, name, params) => {
  expect(parseLinkPath(path)).toEqual({ name, params });
});

test.each([
  '',
  'SendReview',
  'splits/summary',
  `splits/${UUID}/cancel`,
  'transactions/../me',
])('"%s" opens nothing', (path) => {
  expect(parseLinkPath(path)).toBeNull();
});

test('a link opens above the current screen', async () => {
  await renderApp();
  await pressButton('Swap');
  await openLink('curlew://pay/61491570156');

  await pressButton('Back');

  expect(screen.getByLabelText('You swap')).toBeVisible();
});

test("a second payment link shows its own amount, not the first link's", async () => {
  await renderApp();
  await openLink('curlew://pay/61491570156?amount=5.00&currency=AUD');

  await openLink('curlew://pay/61491570156?amount=7.00&currency=AUD');

  expect(screen.getByLabelText('You send')).toHaveDisplayValue('7.00');
});
