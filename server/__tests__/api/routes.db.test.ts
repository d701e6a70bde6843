import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { openBasemap } from '../../src/basemap/openBasemap';
import { basemapRoutes } from '../../src/basemap/routes';
import { outcome } from '../support/client';
import { runSql, scratchFolder } from '../support/database';
import { startTestServer } from '../support/testServer';

const routes = [];
let server;

beforeAll(async () => {
  const webRoot = join(scratchFolder(), 'web');
  mkdirSync(join(webRoot, 'static'), { recursive: true });
  const files = {
    'index.html': '<p>the app</p>',
    'service-worker.js': '// worker',
    'static/main.1a2b.js': '// plain',
    'static/main.1a2b.js.br': brotliCompressSync('// compressed'),
    '../outside.txt': 'not part of the app',
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(webRoot, name), content);
  }
  server = await startTestServer({
    webRoot,
    plugins: [
      basemapRoutes(await openBasemap({})),
      async app => {
        app.get('/unmarked', async () => ({}));
        app.get('/for-maps', { config: { access: 'map' } }, async () => ({}));
      },
    ],
    prepare: app =>
      app.addHook('onRoute', ({ method, url }) =>
        routes.push(...[method].flat().map(one => [one, url])),
      ),
  });
});

test('every registered route but these refuses a stranger', async () => {
  const open = new Set();
  for (const [method, url] of routes) {
    const { status } = await server.call(url, { method });
    if (status !== 401) {
      open.add(url);
    }
  }
  expect(routes).toContainEqual(['GET', '/unmarked']);
  expect([...open].sort()).toEqual([
    '/*',
    '/auth/login',
    '/auth/logout',
    '/auth/refresh',
    '/health',
    '/live',
    '/openapi.json',
    '/ready',
  ]);
});

test('each token opens only what it is for', async () => {
  const { grant } = await server.signIn('manager');
  const opened = async token => {
    const statuses = [];
    for (const path of ['/sync', '/commands', '/unmarked', '/for-maps']) {
      statuses.push((await server.call(path, { token })).status);
    }
    return statuses;
  };
  expect(await opened(grant.accessToken)).toEqual([200, 200, 200, 200]);
  expect(await opened(grant.mapToken)).toEqual([401, 401, 401, 200]);
  expect(await opened(grant.refreshToken)).toEqual([401, 401, 401, 401]);
});

test.each([
  ['an unknown address', '/auth/register', { body: {} }, '404 not_found'],
  ['a garbled address', '/%zz', {}, '400 bad_request'],
  ['broken JSON', '/auth/login', { body: '{' }, '400 bad_request'],
  [
    'a missing field',
    '/auth/login',
    { body: { email: 'a@b' } },
    '400 bad_request',
  ],
  [
    'a huge body',
    '/auth/login',
    { body: { email: 'a'.repeat(20_000) } },
    '413 too_large',
  ],
  [
    'another type',
    '/auth/login',
    { body: '<a/>', headers: { 'content-type': 'text/xml' } },
    '415 unsupported_type',
  ],
  [
    'JSON labelled as text',
    '/auth/login',
    { body: {}, headers: { 'content-type': 'text/plain' } },
    '415 unsupported_type',
  ],
])('%s gets a code and a message', async (_name, path, request, expected) => {
  const answer = await server.call(path, request);
  expect(outcome(answer)).toBe(expected);
  expect(Object.keys(answer.body)).toEqual(['code', 'message']);
});

test('health needs only the server, and readiness the database too', async () => {
  const ailing = await startTestServer();
  const checks = async () => [
    outcome(await ailing.call('/health', { method: 'HEAD' })),
    outcome(await ailing.call('/ready')),
  ];
  expect(await checks()).toEqual(['204', '204']);
  await runSql(ailing.database.location, 'drop table counter');
  expect(await checks()).toEqual(['204', '503 unavailable']);
});

test('the OpenAPI document describes the items and which calls need a token', async () => {
  const { paths } = (await server.call('/openapi.json')).body;
  expect(paths['/auth/login'].post.security).toEqual([]);
  expect(paths['/outbox'].post.security).toEqual([{ bearer: [] }]);
  expect(JSON.stringify(paths['/outbox'].post.requestBody)).toContain(
    'baseVersion',
  );
  expect(paths['/sync'].get.parameters.map(({ name }) => name)).toContain(
    'since',
  );
});

describe('the web app', () => {
  const asBrowser = {
    headers: { accept: 'text/html', 'accept-encoding': 'br, gzip' },
  };

  test.each(['/', '/index.html', '/map', '/assets/123?from=list'])(
    '%s is its page, checked on each load',
    async path => {
      expect(await server.call(path, asBrowser)).toMatchObject({
        status: 200,
        body: '<p>the app</p>',
        headers: { 'cache-control': 'no-cache' },
      });
    },
  );

  test('hashed files are precompressed and kept for good, and the service worker is not', async () => {
    expect(await server.call('/static/main.1a2b.js', asBrowser)).toMatchObject({
      body: '// compressed',
      headers: {
        'cache-control': expect.stringContaining('immutable'),
        'content-type': expect.stringContaining('javascript'),
      },
    });
    const worker = await server.call('/service-worker.js');
    expect(worker.headers['cache-control']).toBe('no-cache');
  });

  test('a missing file is not answered with the page, nor kept', async () => {
    const missing = await server.call('/static/gone.js', asBrowser);
    expect(outcome(missing)).toBe('404 not_found');
    expect(missing.headers['cache-control']).toBe('no-store');
    expect(
      (await server.call('/..%2foutside.txt')).status,
    ).toBeGreaterThanOrEqual(400);
  });

  test('its page runs only its own scripts, and works over plain HTTP', async () => {
    const { headers } = await server.call('/');
    const policy = headers['content-security-policy'].split(';');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers['x-content-type-options']).toBe('nosniff');
  });
});
