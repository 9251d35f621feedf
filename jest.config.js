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

const baseProject = {
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/output'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
};

const nodeProject = {
  ...baseProject,
  preset: 'jest-expo/node',
  setupFilesAfterEnv: ['<rootDir>/test/setup-property-tests.ts'],
};

function createPhoneProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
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
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeProject, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
