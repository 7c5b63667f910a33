const { existsSync } = require('node:fs');
const path = require('node:path');

// The wallet library compiles against Google's TapAndPay SDK, which only an approved issuer gets.
const hasTapAndPaySdk = existsSync(path.join(__dirname, 'android/libs'));

module.exports = {
  dependencies: hasTapAndPaySdk
    ? {}
    : { '@expensify/react-native-wallet': { platforms: { android: null } } },
};
