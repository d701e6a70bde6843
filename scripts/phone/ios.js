const assert = require('node:assert/strict');
const path = require('node:path');
const { parse: parseProject } = require('@bacons/xcode/json');
const { parse: parsePlist } = require('plist');
const { name: componentName } = require('../../mobile/app.json');
const {
  assertExists,
  filesIn,
  mobile,
  packageFolder,
  parseXml,
  read,
} = require('./tools');

const project = path.join(mobile, 'ios');
const app = path.join(project, 'WaterOps');

// The App Store wants a reason for each use that linked code could make, called or not.
const wordedKeys = [
  'CFBundleDisplayName',
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Where the files in a group lie. CocoaPods writes the Pods group later. */
function filesUnder(objects, id, folder) {
  const { children, path: own = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || own === 'Pods') {
    return [];
  }
  const location = path.join(folder, own);
  return children
    ? children.flatMap(child => filesUnder(objects, child, location))
    : [location];
}

/** Gives the names of the files that the build compiles, and of those that it copies into the app. */
function checkXcodeProject() {
  const source = read(project, 'WaterOps.xcodeproj/project.pbxproj');
  const { objects, rootObject } = parseProject(source);
  for (const [id] of source.matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(objects[id], `The Xcode project refers to ${id}, which it lacks.`);
  }
  filesUnder(objects, objects[rootObject].mainGroup, project).forEach(file =>
    assertExists(file),
  );
  assert.match(read(project, 'scripts/configure-app.sh'), /releaseAddress\.js/);
  parseXml(
    project,
    'WaterOps.xcodeproj/xcshareddata/xcschemes/WaterOps.xcscheme',
  );

  const filesOf = phase =>
    Object.values(objects)
      .find(({ isa }) => isa === phase)
      .files.map(id => objects[objects[id].fileRef])
      .map(file => file.name ?? file.path);
  return {
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
  };
}

function checkScene({ UIApplicationSceneManifest: manifest }, sources) {
  const [scene] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const file = `${scene.UISceneDelegateClassName.split('.').pop()}.swift`;
  assert(sources.includes(file), `${file} is not compiled.`);
  assert(read(app, file).includes(`withModuleName: "${componentName}"`));
}

function checkInfo(info, resources) {
  assert(
    Object.values(info.NSAppTransportSecurity).every(value => value === false),
    'A release must not allow plain HTTP.',
  );
  parseXml(app, `${info.UILaunchStoryboardName}.storyboard`);

  for (const language of info.CFBundleLocalizations) {
    const words = read(app, `${language}.lproj/InfoPlist.strings`);
    for (const key of wordedKeys) {
      assert(info[key], `Info.plist lacks ${key}.`);
      assert.match(words, new RegExp(`^"${key}" = ".+";$`, 'm'));
    }
  }

  const ownFonts = filesIn(path.join(mobile, 'src/assets/fonts'), /\.ttf$/);
  const iconFonts = filesIn(
    path.join(packageFolder('@react-native-vector-icons/ionicons'), 'fonts'),
    /\.ttf$/,
  );
  assert.deepEqual(info.UIAppFonts.sort(), [...ownFonts, ...iconFonts].sort());
  for (const file of [
    ...ownFonts,
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]) {
    assert(resources.includes(file), `${file} is not copied into the app.`);
  }
}

/** iOS runs only the tasks that Info.plist names. The first is the library's own. */
function checkBackgroundTasks(info) {
  const source = read(mobile, 'src/services/device/background.ts');
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
    ...source.match(/com\.transistorsoft\.[\w-]+/g),
  ]);
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
}

function checkImages() {
  const catalogue = path.join(app, 'Images.xcassets');
  for (const listing of filesIn(catalogue, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(read(catalogue, listing));
    images.forEach(({ filename }) =>
      assertExists(catalogue, path.dirname(listing), filename),
    );
  }
}

function checkIosProject() {
  const { sources, resources } = checkXcodeProject();
  const info = parsePlist(read(app, 'Info.plist'));
  checkInfo(info, resources);
  checkScene(info, sources);
  checkBackgroundTasks(info);
  checkImages();
  assert(
    parsePlist(read(app, 'PrivacyInfo.xcprivacy')).NSPrivacyAccessedAPITypes,
  );
}

module.exports = { checkIosProject };
