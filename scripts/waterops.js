// The `waterops` command in a checkout: installs and builds what is missing, then runs it.
const { buildServer, buildWeb, serverBundle } = require('./build');
const { installIfMissing } = require('./install');

installIfMissing();
buildServer();
if (['serve', 'demo'].includes(process.argv[2])) {
  buildWeb();
}
// npm runs scripts from the root, but the user's paths start where they are.
process.chdir(process.env.INIT_CWD ?? '.');
require(serverBundle);
