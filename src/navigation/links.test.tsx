import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../dev/testing';
import { signInWithCode, signOut } from '../../dev/testing/authentication';
import { parseLink } from './parseLink';

const API_URL = 'https://curlew.test/api/v1';
const UUID = '3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c';

test.each([
  [`transactions/${UUID}`, 'TransactionDetail', { transactionId: UUID }],
  [`splits/${UUID}`, 'SplitDetail', { splitId: UUID }],
  ['pay/61491570156', 'SendByCode', { mobile: '+61491570156' }],
])('%s opens %s', (path, name, params) => {
  expect(parseLink(`curlew://${path}`, API_URL)).toEqual({ name, params });
});

test.each([
  '',
  'SendReview',
  'splits/summary',
  `splits/${UUID}/cancel`,
  'transactions/../me',
])('"%s" opens nothing', (path) => {
  expect(parseLink(`curlew://${path}`, API_URL)).toBeNull();
});

test.each([
  'https://example.com/pay/61491570156',
  'https://curlew.test.example.com/pay/61491570156',
  'https://curlew.test@example.com/pay/61491570156',
  'http://curlew.test/pay/61491570156',
])('%s has another origin, and opens nothing', (url) => {
  expect(parseLink(url, API_URL)).toBeNull();
});

test.each([
  ['pay/61491570156', '?fbclid=abc'],
  ['pay/61491570156?amount=5.00&currency=AUD', '&utm_source=chat'],
  [`groups/${UUID}`, '#top'],
])('%s ignores an appended %s', (path, suffix) => {
  const url = `https://curlew.test/${path}`;

  expect(parseLink(url + suffix, API_URL)).toEqual(parseLink(url, API_URL));
});

test('an https payment link opens Send with its amount', async () => {
  const { openLink } = await renderApp();

  await openLink(
    'https://curlew.test/pay/61491570156?amount=5.00&currency=AUD'
  );

  expect(screen.getByLabelText('You send')).toHaveDisplayValue('5.00');
});

test('a link opens above the current screen', async () => {
  const { openLink } = await renderApp();
  await pressButton('Swap');
  await openLink('curlew://pay/61491570156');

  await pressButton('Back');

  expect(screen.getByLabelText('You swap')).toBeVisible();
});

test('a link to another split leaves the open split below it', async () => {
  const { openLink } = await renderApp();
  await openLink(`curlew://splits/${UUID}`);
  await openLink(`curlew://splits/${UUID.replace('3f', '4f')}`);

  await pressButton('Back');

  expect(screen.getByText('Split bill')).toBeVisible();
});

test("a second payment link shows its own amount, not the first link's", async () => {
  const { openLink } = await renderApp();
  await openLink('curlew://pay/61491570156?amount=5.00&currency=AUD');

  await openLink('curlew://pay/61491570156?amount=7.00&currency=AUD');

  expect(screen.getByLabelText('You send')).toHaveDisplayValue('7.00');
});

test('a link opened while signed out opens after sign-in', async () => {
  const { openLink } = await renderApp({ isSignedIn: false });
  await openLink('curlew://pay/61491570156');

  await signInWithCode('mia@example.com');

  expect(await screen.findByLabelText('You send')).toBeVisible();
});

test('a link does not open again at the next sign-in', async () => {
  const { openLink } = await renderApp();
  await openLink('curlew://pay/61491570156');
  await pressButton('Back');
  await signOut();

  await signInWithCode('mia@example.com');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});
