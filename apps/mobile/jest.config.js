const COMPILED_FROM_SOURCE = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  'standard-navigation',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@gorhom',
  '@maplibre',
  'uuid',
];

// Rules and sync run under vitest. jest-expo is here to run the app's screens on the phones' own code paths.
module.exports = {
  testTimeout: 120_000,
  // One for each platform. On two cores the default would run them in turn.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`node_modules/(?!(${COMPILED_FROM_SOURCE.join('|')})/)`],
  })),
};
