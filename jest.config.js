const testRoots = ['src', 'dev', 'scripts', 'test'].map((directory) => `<rootDir>/${directory}`);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots: testRoots,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/setUpPropertyTests.ts'],
    },
    {
      displayName: 'components',
      roots: testRoots,
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
      transformIgnorePatterns: [
        'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|standard-navigation|uuid)/)',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpComponentTests.ts'],
    },
  ],
};
