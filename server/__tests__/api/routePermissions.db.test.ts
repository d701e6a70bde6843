import { randomUUID } from 'node:crypto';
import { openBasemap } from '../../src/basemap/openBasemap';
import { basemapRoutes } from '../../src/basemap/routes';
import { startTestServer } from '../support/testServer';

const MANAGER = ['manager'];
const STAFF = ['inspector', 'supervisor', ...MANAGER];
const MAP_READERS = ['map token', ...STAFF];
const ANYONE = ['stranger', 'deactivated', ...MAP_READERS];

/** Who gets past the door of each route. A new route needs a row here. */
const admitted = {
  'GET /health': ANYONE,
  'GET /ready': ANYONE,
  'GET /openapi.json': ANYONE,
  // It asks for the token in the first message.
  'GET /live': ANYONE,
  'POST /auth/login': ANYONE,
  'POST /auth/refresh': ANYONE,
  'POST /auth/logout': ANYONE,
  'POST /auth/password': STAFF,
  'GET /vocabulary': STAFF,
  'GET /sync': STAFF,
  'POST /outbox': STAFF,
  'POST /verdicts': STAFF,
  'GET /photos': STAFF,
  'GET /photos/:id': STAFF,
  'PUT /photos/:id': STAFF,
  'GET /commands': MANAGER,
  'GET /summary': MANAGER,
  'GET /basemap': MAP_READERS,
  'GET /basemap/style.json': MAP_READERS,
  'GET /basemap/tiles/:id/:z/:x/:y': MAP_READERS,
  'GET /basemap/glyphs/:fontStack/:range.pbf': MAP_READERS,
};

const refusals = {
  stranger: 'unauthorized',
  'map token': 'unauthorized',
  deactivated: 'not_activated',
};

const routes = [];
const tokens = {};
let server;
beforeAll(async () => {
  server = await startTestServer({
    plugins: [basemapRoutes(await openBasemap({}))],
    prepare: app =>
      app.addHook('onRoute', ({ method, url }) =>
        routes.push(...[method].flat().map(one => `${one} ${url}`)),
      ),
  });
  for (const role of STAFF) {
    tokens[role] = (await server.signIn(role)).grant.accessToken;
  }
  tokens['map token'] = (await server.signIn('manager')).grant.mapToken;
  const former = await server.signIn('manager');
  await server.change(former, { active: false });
  tokens.deactivated = former.grant.accessToken;
});

test('every route has a row', () => {
  expect(Object.keys(admitted).sort()).toEqual(
    routes.filter(route => !route.startsWith('HEAD')).sort(),
  );
});

test.each(Object.entries(admitted))('%s admits %j', async (route, callers) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/g, randomUUID());
  for (const caller of ANYONE) {
    const { status, body } = await server.call(path, {
      method,
      token: tokens[caller],
    });
    expect([
      caller,
      [401, 403].includes(status) ? body.code : 'admitted',
    ]).toEqual([
      caller,
      callers.includes(caller) ? 'admitted' : (refusals[caller] ?? 'forbidden'),
    ]);
  }
});
