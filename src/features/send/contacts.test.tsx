import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing';

async function openSend(services = {}) {
  const app = await renderApp({ services });
  await pressButton('Send');
  return app;
}

test('the permission is not requested until the user asks for contacts', async () => {
  const requestPermission = jest.fn();

  await openSend({ permissionRequester: { requestPermission } });

  expect(requestPermission).not.toHaveBeenCalled();
});

test('a denied permission says that typing a number still works', async () => {
  await openSend({
    permissionRequester: { requestPermission: async () => false },
  });

  await pressButton(/^Choose from contacts/);

  expect(screen.getByText(/You can still type a mobile number/)).toBeVisible();
});

test('contacts that were allowed once appear after a restart', async () => {
  const { restartApp } = await openSend();
  await pressButton(/^Choose from contacts/);

  await restartApp();
  await pressButton('Send');

  expect(screen.getByText('Priya Sharma')).toBeOnTheScreen();
});
