// These publish only ES modules or untranspiled source.
const NEEDS_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@shopify/flash-list',
  'p-map',
  'p-retry',
  'is-network-error',
];

function project(platform, folder) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@domain/(.*)$': '<rootDir>/domain/$1',
      // As Metro takes it. In its CommonJS build, a worklet closes over all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_TRANSFORM.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
  };
}

module.exports = {
  projects: [project('ios', 'src'), project('android', 'src/{app,device}')],
  testTimeout: 120_000,
};
