// A fixed time zone with daylight saving, so that the expected clock times hold on every machine.
process.env.TZ = 'Australia/Sydney';

const NODE_TEST_DIRECTORIES = [...require('./pureDirectories'), 'scripts'];
/** Each has its own command, and is not part of `npm test`. */
const SEPARATE_SUITES = ['recorded', 'replay', 'soak'];
const IOS_IGNORED_PATHS = [
  'node_modules',
  ...SEPARATE_SUITES.map((name) => `tests/${name}`),
  ...NODE_TEST_DIRECTORIES,
].map((directory) => `<rootDir>/${directory}/`);

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'fast-check',
  'pure-rand',
];

/** In Jest's sandbox each read of a global is an intercepted call, which dominates pixel loops and React. */
const sandboxInjectedGlobals = ['Math', 'Object', 'Array'];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/setup/NativeEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/tests/setup/mockNativeModules.ts',
    ],
    sandboxInjectedGlobals,
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first test of a file also transforms the app, which takes a minute on a cold cache.
  testTimeout: 180_000,
  // Each suite loads React Native and Skia, and a worker's heap grows with every suite that it runs.
  workerIdleMemoryLimit: '1GB',
  // Jest's default leaves a core for its main process, which is nearly idle.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      // The `@/` path alias of tsconfig.json. The Expo presets read it from there.
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      sandboxInjectedGlobals,
      transformIgnorePatterns,
    },
    {
      ...createNativeProject('ios'),
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: IOS_IGNORED_PATHS,
    },
    // Only the suites whose behaviour depends on the platform run on both presets.
    {
      ...createNativeProject('android'),
      testMatch: ['<rootDir>/{tests/acceptance,tests/platform,lib/native}/**/*.test.{ts,tsx}'],
    },
    ...SEPARATE_SUITES.map((name) => ({
      ...createNativeProject('ios'),
      displayName: name,
      testMatch: [`<rootDir>/tests/${name}/*.test.{ts,tsx}`],
    })),
  ],
};
