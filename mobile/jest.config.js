// Published with JSX, Flow types or ES modules in them.
const untranspiled = [
  '@mapbox',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'cheap-ruler',
  'immer',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

/** The app as an iPhone runs it: every library's real JavaScript, over fakes of the native modules. */
module.exports = {
  displayName: 'native',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/{native,drivers}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/__tests__/native/setup.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { cwd: __dirname }],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
};
