const ESM_PACKAGES = [
  '@exodus',
  '@expo',
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  'cheap-ruler',
  'd3-',
  'expo',
  'firebase/',
  'flatbush',
  'flatqueue',
  'jose',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  // Looking up a global through Jest's sandbox dominates the geometry tests.
  sandboxInjectedGlobals: ['Math', 'Number'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/.*\\.cjs\\.js$',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Node runs the source's own syntax, so these projects skip the much slower React Native preset.
const nodeOptions = {
  ...sharedOptions,
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/utils/nativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/', '\\.adapter\\.test\\.ts$'],
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.adapter.test.ts']),
    createPlatformProject('android', ['<rootDir>/**/*.adapter.test.ts?(x)']),
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
  ],
};
