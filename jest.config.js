const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const nativeFakes = require('./test/fakes/modules.json');

/** Packages that ship untranspiled, by the start of their names. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
];

function phoneProject(preset, ignoredPaths) {
  const { watchPlugins, ...settings } = preset;
  return {
    ...settings,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '<rootDir>/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ignoredPaths,
    transform: { ...preset.transform, '\\.sql$': '<rootDir>/scripts/lib/sqlAsText.js' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    moduleNameMapper: {
      ...Object.fromEntries(
        Object.entries(nativeFakes).map(([name, path]) => [`^${name}$`, `<rootDir>/${path}`]),
      ),
      '\\.css$': '<rootDir>/test/emptyStylesheet.ts',
      // Its compiled build crashes on re-render.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // It only ends a hang. A screen's first render also compiles its libraries.
  testTimeout: 180_000,
  projects: [
    phoneProject(iosPreset, []),
    // These layers hold nothing that differs between the two phones.
    phoneProject(androidPreset, ['<rootDir>/src/(domain|db|services|store)/']),
  ],
};
