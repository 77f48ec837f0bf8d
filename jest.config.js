const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  'd3-',
  'internmap',
  'uuid',
  'p-limit',
  'p-retry',
  'is-network-error',
  'p-timeout',
  'yocto-queue',
];

const sharedConfig = {
  setupFiles: ['<rootDir>/test/support/environmentSetup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro also loads this source. The CommonJS build gets no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: '<rootDir>/test/support/jestResolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: [
      '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
      '<rootDir>/src/{components,hooks,services}/**/__tests__/*.test.{ts,tsx}',
    ],
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/phoneSetup.ts',
      '<rootDir>/test/support/videoPlayerSetup.ts',
    ],
  };
}

module.exports = {
  // Replaces the worker process before the modules of finished test files fill its heap.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src/logic,src/video,src/sync,src/theme,functions/src}/**/__tests__/*.test.ts',
    ]),
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    // `npm test` runs these two in band. Their transactions contend, and in the Firestore emulator
    // one user's transaction locks every user's collection of the same name.
    createNodeProject('functions', ['<rootDir>/test/functions/**/*.test.ts']),
    createNodeProject('sync', ['<rootDir>/test/sync/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
