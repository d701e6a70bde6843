const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const { XMLParser } = require('fast-xml-parser');
const { root } = require('../run');

const mobile = path.join(root, 'mobile');
const manifest = require('../../mobile/package.json');

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

function assertExists(...parts) {
  const file = path.resolve(...parts);
  assert(fs.existsSync(file), `${path.relative(root, file)} does not exist.`);
}

/** Paths relative to the folder. */
function filesIn(folder, pattern) {
  return fs
    .readdirSync(folder, { recursive: true })
    .filter(file => pattern.test(file));
}

/** Throws unless the file is well formed. */
function parseXml(...parts) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(read(...parts), true);
}

/** Runs a program in the app's folder, and gives what it printed. */
async function outputOf(program, args, cwd = mobile) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    maxBuffer: Infinity,
  });
  return stdout;
}

function reactNative(...args) {
  return outputOf(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    ...args,
  ]);
}

function packageFolder(name) {
  return ['mobile', '.']
    .map(workspace => path.join(root, workspace, 'node_modules', name))
    .find(fs.existsSync);
}

/** The app's dependencies that carry native code, each of which has a podspec. */
const nativeLibraries = Object.keys(manifest.dependencies).filter(
  name =>
    name !== 'react-native' &&
    fs.readdirSync(packageFolder(name)).some(file => file.endsWith('.podspec')),
);

module.exports = {
  assertExists,
  filesIn,
  mobile,
  nativeLibraries,
  outputOf,
  packageFolder,
  parseXml,
  reactNative,
  read,
};
