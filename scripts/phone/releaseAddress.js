// Gradle and Xcode run this before a release, which could never sync without its server's address.
const fs = require('node:fs');
const path = require('node:path');

const FILE = 'mobile/src/config/serverUrl.ts';

function problemWith(source) {
  const [, address = ''] =
    /^const RELEASE_ADDRESS\b.*=\s*['"`](.*)['"`]/m.exec(source) ?? [];
  if (!/^https:\/\/\S*[^\s/]$/.test(address) || !URL.canParse(address)) {
    return 'must be an https:// address with no closing slash';
  }
  const isExample = /(^|\.)example(\.(com|net|org))?$/.test(
    new URL(address).hostname,
  );
  return isExample ? "is still an example. Put your server's there" : null;
}

if (require.main === module) {
  const problem = problemWith(
    fs.readFileSync(path.join(__dirname, '../..', FILE), 'utf8'),
  );
  if (problem) {
    console.error(`error: RELEASE_ADDRESS in ${FILE} ${problem}.`);
    process.exitCode = 1;
  }
}

module.exports = { problemWith };
