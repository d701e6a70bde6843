const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { root, run, toStandardError } = require('./run');

const buildDir = path.resolve(root, process.env.BUILD_DIR ?? 'dist');
const webMode = process.env.WEB_MODE ?? 'production';
const serverBundle = path.join(buildDir, 'server/waterops.js');

const sharedSources = [
  'package-lock.json',
  'patches',
  'scripts/build.js',
  'domain/src',
];
const serverSources = ['package.json', 'server/src', 'server/assets'];
const webSources = [
  'App.tsx',
  'index.web.js',
  'public',
  'src',
  'webpack.config.js',
].map(name => `mobile/${name}`);

function fingerprint(sources) {
  const hash = createHash('sha256').update(webMode);
  const visit = file => {
    const stats = fs.statSync(file, { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      fs.readdirSync(file).forEach(name => visit(path.join(file, name)));
    } else {
      hash.update(`${file} ${stats?.size} ${stats?.mtimeMs}\n`);
    }
  };
  sources.forEach(source => visit(path.join(root, source)));
  return hash.digest('hex');
}

function buildIfStale(name, sources, build) {
  const stamp = path.join(buildDir, `.${name}-sources`);
  const current = fingerprint([...sharedSources, ...sources]);
  if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== current) {
    fs.rmSync(stamp, { force: true });
    build();
    fs.writeFileSync(stamp, current);
  }
}

function bundleOptions(outfile) {
  return {
    absWorkingDir: root,
    entryPoints: ['server/src/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [
      ...Object.keys(require('../package.json').dependencies),
      'pg-native',
    ],
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  };
}

function copyServerAssets(bundle) {
  fs.cpSync(path.join(root, 'server/assets'), path.join(bundle, '../assets'), {
    recursive: true,
  });
}

function buildServer() {
  buildIfStale('server', serverSources, () => {
    require('esbuild').buildSync(bundleOptions(serverBundle));
    copyServerAssets(serverBundle);
    // Outside the repository, the bundle would not find its native modules.
    const modules = path.join(buildDir, 'node_modules');
    if (!buildDir.startsWith(root) && !fs.existsSync(modules)) {
      fs.symlinkSync(path.join(root, 'node_modules'), modules);
    }
  });
}

function buildWeb() {
  buildIfStale('web', webSources, () => {
    console.error('Building the web app.');
    run(
      process.execPath,
      [
        require.resolve('webpack/bin/webpack'),
        ...['--config', 'mobile/webpack.config.js'],
        ...['--mode', webMode],
        ...['--output-path', path.join(buildDir, 'web')],
      ],
      toStandardError,
    );
  });
}

module.exports = {
  buildServer,
  buildWeb,
  bundleOptions,
  copyServerAssets,
  serverBundle,
};

if (require.main === module) {
  buildServer();
  buildWeb();
}
