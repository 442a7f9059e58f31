// Packages that publish only ES modules, Flow or JSX.
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@scure',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first render in a file includes transforming React Native.
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // A worker's heap grows to gigabytes, and freeing that exceeds Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '1GB',
};
