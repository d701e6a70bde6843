const assert = require('node:assert/strict');
const path = require('node:path');
const { name: componentName } = require('../../mobile/app.json');
const { assertExists, filesIn, mobile, parseXml, read } = require('./tools');

const project = path.join(mobile, 'android');
const main = path.join(project, 'app/src/main');
const res = path.join(main, 'res');

function checkGradle() {
  for (const script of [
    'settings.gradle',
    'build.gradle',
    'app/build.gradle',
  ]) {
    const paths = read(project, script).matchAll(
      /\b(?:file|includeBuild)\(["']([^"']+)["']\)/g,
    );
    for (const [, target] of paths) {
      assertExists(project, path.dirname(script), target);
    }
  }
  assertExists(project, 'gradle/wrapper/gradle-wrapper.jar');
}

function checkRelease() {
  const script = read(project, 'app/build.gradle');
  assert.doesNotMatch(
    script,
    /signingConfigs\.debug/,
    'A release must not be signed with the debug key.',
  );
  assert.match(script, /dependsOn\(checkReleaseAddress\)/);
  for (const input of ['domain/src', 'patches', 'package-lock.json']) {
    assert.match(script, new RegExp(`inputs\\..*/${input}"`));
  }
  const [, minSdk] = /minSdkVersion = (\d+)/.exec(
    read(project, 'build.gradle'),
  );
  assert(minSdk >= 25, "Android 7.0 does not trust Let's Encrypt.");
}

function checkManifest() {
  const { manifest } = parseXml(main, 'AndroidManifest.xml');
  const { application } = manifest;
  const permissions = manifest['uses-permission'].map(
    permission => permission['android:name'],
  );
  for (const needed of ['INTERNET', 'ACCESS_FINE_LOCATION']) {
    assert(permissions.includes(`android.permission.${needed}`), needed);
  }
  assert(
    !permissions.includes('android.permission.CAMERA'),
    'The image picker needs no CAMERA permission, and fails if one is declared but not granted.',
  );
  assert.equal(application['android:allowBackup'], 'false');
  assert(application['android:dataExtractionRules']);
  assert.equal(application['android:supportsRtl'], 'true');
  assert.equal(
    application['android:usesCleartextTraffic'],
    '${usesCleartextTraffic}',
  );

  const [, namespace] = /namespace "(.+)"/.exec(
    read(project, 'app/build.gradle'),
  );
  const sourceOf = element =>
    read(
      main,
      'java',
      `${namespace}${element['android:name']}`.replaceAll('.', '/') + '.kt',
    );
  assert(sourceOf(application).startsWith(`package ${namespace}\n`));
  assert(sourceOf(application.activity).includes(`"${componentName}"`));
}

/** The `@type/name` of each resource that a file defines. */
function definedBy(file) {
  const { resources } = parseXml(res, file);
  if (!resources) {
    return `@${file.split(/[-/\\]/)[0]}/${path.basename(file, '.xml')}`;
  }
  return Object.entries(resources).flatMap(([type, entries]) =>
    [entries].flat().map(entry => `@${type}/${entry.name}`),
  );
}

function checkResources() {
  const files = filesIn(res, /\.xml$/);
  const defined = new Set(files.flatMap(definedBy));
  for (const file of ['../AndroidManifest.xml', ...files]) {
    for (const [reference] of read(res, file).matchAll(/@\w+\/\w+/g)) {
      // AppCompat supplies those that begin with abc_.
      assert(
        defined.has(reference) || reference.includes('/abc_'),
        `${file} uses ${reference}, which is not defined.`,
      );
    }
  }
  assert.deepEqual(
    definedBy('values-ar/strings.xml'),
    definedBy('values/strings.xml'),
  );
}

function checkAndroidProject() {
  checkGradle();
  checkRelease();
  checkManifest();
  checkResources();
}

module.exports = { checkAndroidProject };
