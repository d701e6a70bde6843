const fs = require('node:fs');
const path = require('node:path');

const inApp = folders => folders.map(folder => `mobile/src/${folder}`);
const features = fs.readdirSync(path.join(__dirname, 'mobile/src/features'));
const foundations = inApp(['shared', 'theme', 'i18n', 'config']);

/** Lowest first. A folder imports only from the rows above its own. */
const layers = {
  'mobile/src/services': [
    ['api', 'crash', 'device'],
    ['database'],
    ['state'],
    ['sync'],
    ['drafts', 'photos'],
    ['session'],
    ['basemap', 'jobs'],
    ['alerts', 'map'],
    ['engine'],
  ],
  'server/src': [
    ['store'],
    ['http'],
    ['accounts', 'basemap', 'history', 'sync'],
    ['cli', 'live', 'outbox', 'photos'],
    ['backup', 'export', 'serve', 'trace'],
    ['check', 'import'],
    ['demo', 'staff'],
  ],
};

/** A folder that has no row yet can import none of its neighbours, nor they it. */
function layerZones([parent, rows]) {
  const folders = fs
    .readdirSync(path.join(__dirname, parent), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return folders.map(folder => {
    const row = rows.findIndex(names => names.includes(folder));
    const allowed = [folder, ...rows.slice(0, Math.max(row, 0)).flat()];
    return {
      target: `${parent}/${folder}`,
      from: folders
        .filter(other => !allowed.includes(other))
        .map(other => `${parent}/${other}`),
      message: 'Imports follow the layers in .eslintrc.js.',
    };
  });
}

/** Imports run one way: app → features → services → domain, and server → domain. */
const zones = [
  { target: 'domain/src', from: ['server', 'mobile'] },
  { target: 'server/src', from: 'mobile' },
  { target: 'mobile/src', from: 'server' },
  {
    target: [...inApp(['features', 'services']), ...foundations],
    from: 'mobile/src/app',
  },
  {
    target: ['mobile/src/services', ...foundations],
    from: 'mobile/src/features',
  },
  { target: foundations, from: 'mobile/src/services' },
  { target: 'mobile/src/services', from: inApp(['shared', 'i18n']) },
  ...Object.entries(layers).flatMap(layerZones),
  ...features.map(feature => ({
    target: inApp([
      'app',
      ...features
        .filter(other => other !== feature)
        .map(other => `features/${other}`),
    ]),
    from: `mobile/src/features/${feature}`,
    except: ['./index.ts'],
    message: 'A feature is reached through its index.',
  })),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'react-native-a11y'],
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'mobile/android/', 'mobile/ios/', '!.*.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.ts', '.tsx'],
  },
  rules: {
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    // The preset's parser for JavaScript needs a Babel config, which only the app has.
    { files: ['*.js'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      // The compiler checks these better.
      extends: 'plugin:@typescript-eslint/eslint-recommended',
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
      },
    },
    {
      files: ['{domain,server,mobile}/src/**/*.{ts,tsx}', 'mobile/App.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      },
    },
    {
      files: ['domain/src/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['node:*', 'react*'] }],
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now' },
          { object: 'Math', property: 'random' },
        ],
      },
    },
    {
      files: ['mobile/src/**/*.tsx'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react-native-a11y/no-nested-touchables': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name=/^(role|accessibilityRole|accessible)$/], JSXSpreadAttribute))',
            message: 'Give every control a role.',
          },
        ],
      },
    },
    {
      // Playwright's fixtures call a function named `use`.
      files: ['e2e/**', 'bench/**'],
      env: { browser: true },
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
