// Published as ES modules only, which Jest cannot load untransformed.
const esModules = [
  '@mapbox',
  '@maplibre',
  '@protomaps',
  'cheap-ruler',
  'content-disposition',
  'cookie',
  'flatbush',
  'flatqueue',
  'geojson-vt',
  'pbf',
];

// Jest's sandbox looks a global up through a slow hook, unless it is handed to each module.
// A module cannot declare one of these names itself, which rules out `Symbol` and `Promise`.
const sandboxInjectedGlobals = [
  'Array',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
];

/** Shared by the suites that run in plain Node. */
module.exports = {
  testEnvironment: 'node',
  sandboxInjectedGlobals,
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${esModules.join('|')})/)`,
  ],
};
