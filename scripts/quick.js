// npm run quick -- [commit]: checks what differs from that commit, which by default is HEAD.
const { execFileSync } = require('node:child_process');
const { installIfMissing } = require('./install');
const { root, run } = require('./run');

const [since = 'HEAD'] = process.argv.slice(2);

// These take minutes, and nearly every change leads to them. `npm test` runs them.
const SLOW_TESTS = /[\\/](simulation|processes)[\\/]/;
const projects = [
  '--selectProjects',
  'domain',
  'server',
  'services',
  'interface',
  'native',
];

function linesOf(command, args) {
  const text = execFileSync(command, args, { cwd: root, encoding: 'utf8' });
  return text.split('\n').filter(Boolean);
}

function runOn(files, args) {
  if (files.length > 0) {
    run('npx', [...args, ...files]);
  }
}

const changed = [
  ...linesOf('git', ['diff', '--name-only', '--diff-filter=d', since]),
  ...linesOf('git', ['ls-files', '--others', '--exclude-standard']),
];
const code = changed.filter(file => /\.(js|tsx?)$/.test(file));

installIfMissing();
runOn(changed, ['prettier', '--check', '--ignore-unknown']);
if (code.length > 0) {
  runOn(code, ['eslint', '--max-warnings', '0']);
  run('npm', ['run', '--silent', 'types']);
  const related = linesOf('npx', [
    'jest',
    ...projects,
    '--listTests',
    '--findRelatedTests',
    ...code,
  ]).filter(line => line.startsWith(root) && !SLOW_TESTS.test(line));
  runOn(related, ['jest', ...projects, '--runTestsByPath']);
}
