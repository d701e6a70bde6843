const { installIfMissing } = require('./install');
const { run } = require('./run');

// Jest holds one lane. The others take turns in the second, and use the cores while its tests wait.
const checks = ['unit', 'lint', 'types', 'check:phones', 'check:package'];

installIfMissing();
run('npm', ['run', 'build']);
run('npx', [
  'concurrently',
  ...['--max-processes', '2'],
  ...checks.map(name => `npm:${name}`),
]);
run('npm', ['run', 'e2e']);
