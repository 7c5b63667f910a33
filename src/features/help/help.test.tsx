import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  dropRequest,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function callSupport(services = {}) {
  await renderApp({ services });
  await openTab('Profile');
  await pressButton('Help');
  await pressButton(/^Call us/);
}

test('the emergency actions precede the contacts and the topics', async () => {
  await renderApp();
  await openTab('Profile');

  await pressButton('Help');

  const [firstHeading] = screen.getAllByRole('heading', {
    name: /In an emergency|Talk to us|Quick answers/,
  });
  expect(firstHeading).toHaveTextContent('In an emergency');
});

test('Call us dials the configured number', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  await callSupport();

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61255501234');
});

test('a device that cannot call copies the number', async () => {
  const copyText = jest.fn();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await callSupport({ clipboardWriter: { copyText } });

  expect(copyText).toHaveBeenCalledWith('+61255501234');
});

test('the number shows when Help is first opened offline', async () => {
  const { api } = await renderApp();
  api.setNetwork(dropRequest);

  await openTab('Profile');
  await pressButton('Help');

  expect(screen.getByText('+61 2 5550 1234')).toBeVisible();
});

test('a topic can be found and read offline', async () => {
  const { api } = await renderApp();
  api.setNetwork(dropRequest);
  await openTab('Profile');
  await pressButton('Help');

  await typeText('Search help', 'blocked pin');
  await pressButton(/^I forgot my PIN/);

  expect(screen.getByText(/You don't need the old one/)).toBeVisible();
});
