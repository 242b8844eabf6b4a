module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.native.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/native/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@d11|nativewind|uuid|standard-navigation|supercluster|kdbush))',
  ],
  // The first test of a file pays for transforming React Native.
  testTimeout: 60_000,
};
