const { installIfMissing } = require('./install');
const { run } = require('./run');

// Each of these keeps only one core busy, so they run side by side.
const checks = ['lint', 'types', 'check:phones', 'check:package'];

installIfMissing();
run('npm', ['run', 'build']);
run('npx', ['concurrently', '--group', ...checks.map(name => `npm:${name}`)]);
run('npm', ['run', 'unit']);
run('npm', ['run', 'e2e']);
