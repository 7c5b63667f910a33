import { NativeModules } from 'react-native';

test('a build without the TapAndPay SDK loads the adapter, and is unsupported', async () => {
  // The library looks its module up on import, and warns if it is missing.
  delete NativeModules.RNWallet;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { createWalletProvisioner } = require('./walletProvisioner');

  const status = await createWalletProvisioner(false).getCardStatus('4821');

  expect(status).toBe('unsupported');
});
