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

/** Shared by the suites that run in plain Node. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${esModules.join('|')})/)`,
  ],
};
