const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/** Like Metro, prefers a package's `react-native` entry point to its `main`. */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter(packageJson) {
      const entryPoint = packageJson['react-native'];
      return typeof entryPoint === 'string'
        ? { ...packageJson, main: entryPoint }
        : packageJson;
    },
  });
