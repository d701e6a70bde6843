// What can be checked of the phone apps without Xcode or the Android SDK. None of it compiles native code.
// Arguments narrow it to the checks whose titles hold them, as in `check.js iOS`.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkAndroidProject } = require('./android');
const { checkBundle } = require('./bundles');
const { checkIosProject } = require('./ios');
const {
  checkAutolinking,
  checkCodegen,
  checkNodeVersions,
  checkPatches,
} = require('./libraries');

const checks = {
  'patches are applied': checkPatches,
  'every dependency takes our oldest Node': checkNodeVersions,
  'the Android project is whole': checkAndroidProject,
  'the iOS project is whole': checkIosProject,
  'autolinking finds every native library': checkAutolinking,
  'codegen runs': checkCodegen,
  'the Android bundle compiles': scratch => checkBundle('android', scratch),
  'the iOS bundle compiles': scratch => checkBundle('ios', scratch),
};

async function main(words) {
  const chosen = Object.entries(checks).filter(
    ([title]) => words.length === 0 || words.some(word => title.includes(word)),
  );
  if (chosen.length === 0) {
    throw new Error(`No check's title holds ${words.join(' or ')}.`);
  }
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'waterops-phones-'));
  for (const [title, check] of chosen) {
    try {
      const note = await check(scratch);
      console.log(`ok    ${title}${note ? ` (${note})` : ''}`);
    } catch (error) {
      console.error(`FAIL  ${title}\n${error.message}\n${error.stdout ?? ''}`);
      process.exitCode = 1;
    }
  }
  fs.rmSync(scratch, { recursive: true });
}

main(process.argv.slice(2));
