import { screen, within } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { pressButton, renderApp } from '../../../dev/testing';
import { i18n } from '../../i18n';

test('a toast is drawn inside an open sheet, which would otherwise cover it', async () => {
  // With no mail app, the address is copied.
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler.'));
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  await pressButton(i18n.t('signIn:forgotPassword.open'));
  await pressButton(i18n.t('signIn:help.noEmailAccess.title'));

  await pressButton(i18n.t('help:contact.email'));

  const sheet = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props.visible);
  expect(within(sheet).getByText('Copied')).toBeOnTheScreen();
});
