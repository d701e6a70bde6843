const { installBrowserIfMissing } = require('./browser');
const { buildServer, buildWeb } = require('./build');
const { installIfMissing } = require('./install');
const { run } = require('./run');

installIfMissing();
installBrowserIfMissing();
buildServer();
buildWeb();
run('npx', ['playwright', 'test', ...process.argv.slice(2)]);
