const { sandboxInjectedGlobals } = require('../jest.node');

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

const babel = ['babel-jest', { cwd: __dirname }];

const swc = parser => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // Assigns them, as React Native's preset does and its lists expect.
        useDefineForClassFields: false,
      },
    },
  },
];

const flow = {
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
};

/** The app as an iPhone runs it: every library's real JavaScript, over fakes of the native modules. */
module.exports = {
  displayName: 'native',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/{native,drivers}/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/__tests__/native/prepareServerData.ts',
  sandboxInjectedGlobals,
  setupFiles: ['<rootDir>/__tests__/native/setup.ts'],
  transform: {
    // The phones' Babel preset compiles our code and generates the native components. swc is far quicker for the rest.
    'NativeComponent\\.(js|ts)$': babel,
    '/node_modules/.+\\.js$': swc(flow),
    '/node_modules/.+\\.tsx?$': swc({ syntax: 'typescript' }),
    '^.+\\.(js|ts|tsx)$': babel,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
};
