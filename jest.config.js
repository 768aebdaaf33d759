/** Packages that ship ES modules or JSX, which Jest cannot load untransformed. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  'lucide-react-native',
  '@gorhom',
  '@shopify/flash-list',
  'markdown-it',
  'get-east-asian-width',
  'entities',
];

function createProject(platform, testPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [testPattern],
    modulePathIgnorePatterns: ['<rootDir>/(server|dist|e2e)/'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/$1',
      // expo-router's testing library replaces Reanimated with this mock, which lacks exports.
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Tests that render nothing do not depend on the platform, so they run once.
  projects: [createProject('ios', '**/*.test.{ts,tsx}'), createProject('android', '**/*.test.tsx')],
  // Each test file leaves a copy of React Native in its worker's memory.
  workerIdleMemoryLimit: '1500MB',
  // The first test of a file pays for transforming React Native when the cache is cold.
  testTimeout: 600_000,
};
