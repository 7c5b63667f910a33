import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '../../../dev/testing';

const PAYMENT_CODE = 'curlew://pay/61491570156?amount=18.40&currency=AUD';

async function scanCode(text: string) {
  const app = await renderApp();
  await pressButton('Scan to pay');
  await typeText('Code contents', text);
  await pressButton('Simulate scan');
  return app;
}

test('a scan opens Send with the recipient and amount', async () => {
  await scanCode(PAYMENT_CODE);

  expect(screen.getByText('Jack O.')).toBeVisible();
  expect(screen.getByLabelText('You send')).toHaveDisplayValue('18.40');
});

test('a scan does not pay by itself', async () => {
  const { api } = await scanCode(PAYMENT_CODE);

  expect(api.requests.map(({ path }) => path)).not.toContain('/sends');
});

test('an unknown code gets a message', async () => {
  await scanCode('https://example.com/menu');

  expect(screen.getByText("That's not a Curlew code")).toBeVisible();
});

test('the camera starts once a denied permission is granted', async () => {
  let isGranted = false;
  await renderApp({
    services: {
      permissionRequester: { requestPermission: async () => isGranted },
    },
  });
  await pressButton('Scan to pay');

  isGranted = true;
  await pressButton('Try the camera again');

  expect(screen.getByLabelText('Code contents')).toBeVisible();
});

test('Copy link copies the code with its amount', async () => {
  const copyText = jest.fn();
  await renderApp({ services: { clipboardWriter: { copyText } } });
  await pressButton('Scan to pay');
  await pressButton('My code');
  await typeText('Amount (optional)', '12,5');

  await pressButton('Copy link');

  expect(copyText).toHaveBeenCalledWith(
    'https://curlew.test/pay/61491570006?amount=12.50&currency=AUD'
  );
});
