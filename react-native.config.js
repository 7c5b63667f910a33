const { existsSync } = require('node:fs');
const path = require('node:path');

// The wallet library compiles against Google's TapAndPay SDK, which only an approved issuer gets.
const hasTapAndPaySdk = existsSync(path.join(__dirname, 'android/libs'));

module.exports = {
  dependencies: {
    // iOS uses APNs, and notify-kit would replace its notification center's delegate.
    'react-native-background-fetch': { platforms: { ios: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
    ...(!hasTapAndPaySdk && {
      '@expensify/react-native-wallet': { platforms: { android: null } },
    }),
  },
};
