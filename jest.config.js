/** Packages that publish ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'd3-',
  'quick-lru',
  'chroma-js',
  'react-error-boundary',
  'reanimated-color-picker',
];

/** Paths within `TRANSPILED_PACKAGES` that hold plain CommonJS, which needs no Babel. */
const COMMONJS_PATHS = [
  'react-native/Libraries/Renderer/implementations/',
  'expo/virtual/streams.js',
  '@shopify/flash-list/dist/',
  '@shopify/react-native-skia/lib/commonjs/',
  'react-native-(gesture-handler|screens|svg)/lib/commonjs/.*\\.js$',
];

/**
 * Tests that run under both the iOS and the Android preset. Every other `*.test.tsx` runs under the
 * iOS preset only, so list a file here when the behaviour that it checks depends on the platform.
 */
const BOTH_PLATFORM_TESTS = [
  'test/acceptance/*.test.tsx',
  'src/*.test.tsx',
  'src/services/**/*.test.{ts,tsx}',
  'src/features/app-lock/app-lock.test.tsx',
  'src/features/canvas/canvas-screen.test.tsx',
  'src/features/prompts/prompts-screen.test.tsx',
];

const baseProject = {
  // Reading a global is slow in Jest's sandbox, so each module receives these as local variables.
  sandboxInjectedGlobals: ['Array', 'Error', 'Infinity', 'Math', 'Number', 'Object', 'Reflect'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/output'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    `node_modules/(${COMMONJS_PATHS.join('|')})`,
  ],
};

const nodeProject = {
  ...baseProject,
  preset: 'jest-expo/node',
  setupFilesAfterEnv: ['<rootDir>/test/setup-property-tests.ts'],
};

function createPhoneProject(platform, testPatterns) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    setupFiles: ['<rootDir>/test/setup-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-phone-tests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/services/',
        '<rootDir>/test/release/',
      ],
    },
    createPhoneProject('ios', [...BOTH_PLATFORM_TESTS, '**/*.test.tsx']),
    createPhoneProject('android', BOTH_PLATFORM_TESTS),
    { ...nodeProject, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
