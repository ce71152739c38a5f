const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'geodesy',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'react-error-boundary',
];

// The code is compiled for Hermes, as it is for phones. `id` names the cache, which is otherwise one for each checkout.
const compiledFor = (platform) => ({
  id: `field-service-${platform ?? 'node'}`,
  transform: {
    '\\.[jt]sx?$': [
      '<rootDir>/test/support/transform.js',
      { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

// Reading a global is slow in Jest's sandbox, so the busiest are handed to each module.
const sandboxInjectedGlobals = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

// What draws no screen runs once, in plain Node.
const logic = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/logic/*.test.js', '<rootDir>/test/sync-*.test.js'],
  sandboxInjectedGlobals,
  ...compiledFor(),
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.js', '!**/sync-*'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/native-doubles.js',
    '<rootDir>/test/support/maps-double.js',
  ],
  moduleNameMapper: {
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  sandboxInjectedGlobals,
  ...compiledFor(platform),
});

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  testTimeout: 180_000,
};
