const { installIfMissing } = require('./install');
const { run } = require('./run');

installIfMissing();
for (const step of [
  'lint',
  'types',
  'build',
  'unit',
  'check:phones',
  'check:package',
  'e2e',
]) {
  console.log(`\n== npm run ${step}`);
  run('npm', ['run', '--silent', step]);
}
