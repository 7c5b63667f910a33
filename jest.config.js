const ADAPTER_DIRECTORY = '<rootDir>/src/services/native/';
const SOURCE_PATTERN = '\\.(js|mjs|ts|tsx)$';

const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin/react-native-fs',
  '@expensify/react-native-wallet',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-freeze',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['<rootDir>/dev/testing/ignoreModalWarning.ts'],
  transform: { [SOURCE_PATTERN]: 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  fakeTimers: {
    enableGlobally: true,
    // A fixed start, so that no test depends on today's date or runs across midnight.
    now: Date.parse('2027-01-08T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  },
};

/** Runs the native adapters' tests with the modules that Metro resolves for `platform`. */
function buildAdapterProject(platform, otherPlatform) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/dev/testing/native/resolver.js',
    // Metro bundles a library's `import()`, which Jest cannot run.
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        { plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    testMatch: [`${ADAPTER_DIRECTORY}**/*.test.{ts,tsx}`],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/native/setup.ts'],
  };
}

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testPathIgnorePatterns: [ADAPTER_DIRECTORY],
    },
    buildAdapterProject('ios', 'android'),
    buildAdapterProject('android', 'ios'),
  ],
  // With a cold cache, a file's first render also transforms React Native.
  testTimeout: 120_000,
};
