const path = require('node:path');
const { packCatalogues } = require('./plugins/catalogues');

packCatalogues();

const lucide = path.dirname(require.resolve('lucide-react-native'));

/** Every test runs once as an iPhone and once as an Android phone. */
module.exports = {
  // Only for what hangs. On a busy machine a test can take ten times as long as usual.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    resolver: '<rootDir>/test/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device-mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/src/i18n/index.ts'],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest, so the engines reach the real server through axios's Node build.
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js`,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@notifee))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
