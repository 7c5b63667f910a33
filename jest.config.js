const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['<rootDir>/dev/testing/ignoreModalWarning.ts'],
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  fakeTimers: {
    enableGlobally: true,
    // A fixed start, so that no test depends on today's date or runs across midnight.
    now: Date.parse('2027-01-08T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  },
  // With a cold cache, a file's first render also transforms React Native.
  testTimeout: 120_000,
};
