// The demo town's server and the web app, each rebuilt and reloaded when its code changes.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { bundleOptions, copyServerAssets } = require('./build');
const { installIfMissing } = require('./install');
const { root } = require('./run');

// Not the port of `npm start`, whose service worker would serve its own copy of the app.
const WEB_PORT = Number(process.env.PORT ?? 8090);
const SERVER_PORT = WEB_PORT + 1;

const folder = path.join(root, 'node_modules/.cache/waterops-dev');
const bundle = path.join(folder, 'server/waterops.js');
const webFolder = path.join(folder, 'web');

let server;

async function stopServer() {
  if (server?.kill()) {
    await once(server, 'exit');
  }
}

async function restartServer({ errors }) {
  if (errors.length === 0) {
    await stopServer();
    const options = ['--port', SERVER_PORT, ...process.argv.slice(2)];
    server = spawn(
      process.execPath,
      ['--enable-source-maps', bundle, 'demo', ...options],
      { stdio: 'inherit' },
    );
  }
}

async function watchServer() {
  copyServerAssets(bundle);
  fs.mkdirSync(webFolder, { recursive: true });
  const context = await require('esbuild').context({
    ...bundleOptions(bundle),
    sourcemap: true,
    plugins: [{ name: 'restart', setup: build => build.onEnd(restartServer) }],
  });
  await context.watch();
  process.once('exit', () => server?.kill());
}

async function watchWebApp() {
  const DevServer = require('webpack-dev-server');
  const settings = {
    mode: 'development',
    outputPath: webFolder,
  };
  const config = require('../mobile/webpack.config')({ live: true }, settings);
  const compiler = require('webpack')({ ...config, mode: settings.mode });
  const target = `http://127.0.0.1:${SERVER_PORT}`;
  const isForServer = (_path, { headers }) =>
    !headers.accept?.includes('text/html');
  await new DevServer(
    {
      host: '127.0.0.1',
      port: WEB_PORT,
      hot: false,
      static: false,
      historyApiFallback: true,
      proxy: [
        { context: ['/live'], target, ws: true },
        { context: isForServer, target },
      ],
    },
    compiler,
  ).start();
  console.log(`Open http://127.0.0.1:${WEB_PORT}`);
}

installIfMissing();
watchServer().then(watchWebApp);
