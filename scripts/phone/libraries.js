const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const semver = require('semver');
const { root } = require('../run');
const {
  assertExists,
  filesIn,
  mobile,
  nativeLibraries,
  outputOf,
  packageFolder,
  reactNative,
  read,
} = require('./tools');

/** A patch that can be taken back is one that was applied. */
async function checkPatches() {
  for (const patch of fs.readdirSync(path.join(root, 'patches'))) {
    await outputOf(
      'git',
      ['apply', '--reverse', '--check', `patches/${patch}`],
      root,
    ).catch(() =>
      assert.fail(`${patch} is not applied. Run: npx patch-package`),
    );
  }
}

/** Only ever bundled for browsers. Its builds that allow Node 20 can delete a database. */
const NEVER_RUN_BY_NODE = 'node_modules/@sqlite.org/sqlite-wasm';

function checkNodeVersions() {
  const { packages } = JSON.parse(read(root, 'package-lock.json'));
  const oldest = semver.minVersion(packages[''].engines.node);
  const needingNewer = Object.keys(packages).filter(
    name =>
      name !== NEVER_RUN_BY_NODE &&
      !semver.satisfies(oldest, packages[name].engines?.node ?? '*'),
  );
  assert.deepEqual(
    needingNewer,
    [],
    `Node ${oldest} is too old for ${needingNewer}.`,
  );
}

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(await reactNative('config'));
  assert(project.ios?.xcodeProject, 'The Xcode project was not found.');
  assert(project.android?.mainActivity, 'The Android app was not found.');
  assert.deepEqual(Object.keys(dependencies).sort(), nativeLibraries.sort());
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.ios && platforms.android, `${name} lacks a platform.`);
    assertExists(platforms.ios.podspecPath);
    assertExists(platforms.android.sourceDir, 'build.gradle');
  }
}

async function checkCodegen(scratch) {
  const script = path.join(
    packageFolder('react-native'),
    'scripts/generate-codegen-artifacts.js',
  );
  const expected = nativeLibraries
    .map(name => JSON.parse(read(packageFolder(name), 'package.json')))
    .map(({ codegenConfig }) => codegenConfig)
    .filter(config => config && !config.includesGeneratedCode);

  for (const platform of ['android', 'ios']) {
    const output = path.join(scratch, `codegen-${platform}`);
    await outputOf(process.execPath, [
      script,
      ...['--path', mobile],
      ...['--targetPlatform', platform],
      ...['--outputPath', output, '--forceOutputPath'],
    ]);
    const headers = filesIn(output, /\.h$/);
    for (const { name } of expected) {
      assert(
        headers.some(header => header.includes(name)),
        `Codegen wrote nothing for ${name} on ${platform}.`,
      );
    }
  }
}

module.exports = {
  checkAutolinking,
  checkCodegen,
  checkNodeVersions,
  checkPatches,
};
