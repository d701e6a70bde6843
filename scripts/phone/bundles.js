const assert = require('node:assert/strict');
const path = require('node:path');
const { outputOf, packageFolder, reactNative, read } = require('./tools');

const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

const webOnly =
  /\.web\.tsx?$|node_modules\/(maplibre-gl|react-dom|react-native-web|@sqlite\.org)\//;

async function checkBundle(platform, scratch) {
  const bundle = path.join(scratch, `${platform}.bundle`);
  await reactNative(
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    // As in a release build, where Hermes does the optimising.
    ...['--minify', 'false'],
    ...['--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', path.join(scratch, `assets-${platform}`)],
  );
  const { sources } = JSON.parse(read(`${bundle}.map`));
  assert.deepEqual(
    sources.filter(source => webOnly.test(source)),
    [],
    'The bundle holds code meant for browsers.',
  );

  if (process.platform === 'linux' && process.arch !== 'x64') {
    return 'bundled but not compiled: hermesc has no build for this machine';
  }
  // Optimising takes most of the compiler's time, and finds no further faults.
  await outputOf(hermesc, [
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
}

module.exports = { checkBundle, hermesc };
