import { stubNativeModule } from '../stubs';

// iOS reads `osVersion` and Android reads `Version`. `Platform` caches them at first use.
stubNativeModule('PlatformConstants', () => ({
  getConstants: () => ({
    isTesting: true,
    osVersion: '18.0',
    Version: 36,
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
  }),
}));
