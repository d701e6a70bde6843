import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { cleanUpLater } from '../support/cleanUp';
import { eventually } from '../support/client';
import { newAsset, report } from '../support/items';
import { times } from '../support/lists';
import { startTestServer } from '../support/testServer';

const MB = 1024 * 1024;

/** A server whose first page is about 1 MB, and the answers that it has not got rid of. */
async function serve(readerLimits) {
  const open = new Set();
  const server = await startTestServer({
    readerLimits,
    prepare: app =>
      app.addHook('onRequest', async ({ headers }, { raw }) => {
        if (headers['x-stalled']) {
          // Loopback would buffer megabytes, where a slow link takes next to nothing.
          raw.socket._write = raw.socket._writev = () => {};
          open.add(raw.once('close', () => open.delete(raw)));
        }
      }),
  });
  cleanUpLater(() => open.forEach(answer => answer.destroy()));
  const client = await server.signIn('manager');
  const valve = await client.save(newAsset());
  await client.send(
    ...times(450, () =>
      report(valve, { description: randomBytes(1_000).toString('hex') }),
    ),
  );
  function request(headers, limit = 1_000) {
    const authorization = `Bearer ${client.grant.accessToken}`;
    const sent = get(`${server.url}/sync?limit=${limit}`, {
      agent: false,
      headers: { authorization, ...headers },
    });
    cleanUpLater(() => sent.destroy());
    return sent;
  }
  const dropped = [];
  const stall = (count, headers = {}, limit = undefined) =>
    times(count, () =>
      request({ 'x-stalled': 1, ...headers }, limit).on('error', error =>
        dropped.push(error),
      ),
    );
  return { client, open, dropped, request, stall };
}

test('a reader that takes nothing is dropped', async () => {
  const { open, dropped, stall } = await serve({
    stallMs: 200,
    unreadBytes: 100 * MB,
  });
  stall(2);
  stall(2, { 'accept-encoding': 'gzip' });
  await eventually(() => expect([dropped.length, open.size]).toEqual([4, 0]));
});

test('past the bound on unread answers the oldest readers go, and a sound one is served', async () => {
  const { client, open, dropped, stall } = await serve({
    stallMs: 60_000,
    unreadBytes: 3.5 * MB,
  });
  // Another limit makes it another page.
  times(12, index => stall(1, {}, 1_000 + index));
  await eventually(() => expect([dropped.length, open.size]).toEqual([9, 3]));
  expect((await client.sync()).reports).toHaveLength(450);
});

test('any number of phones that read one page hold it once', async () => {
  const { open, dropped, request, stall } = await serve({
    stallMs: 60_000,
    unreadBytes: 3.5 * MB,
  });
  const gzip = { 'accept-encoding': 'gzip' };
  stall(40, gzip);
  await eventually(() => expect(open.size).toBe(40));
  const [answer] = await once(request(gzip), 'response');
  const page = JSON.parse(gunzipSync(Buffer.concat(await answer.toArray())));
  expect(page.reports).toHaveLength(450);
  expect([dropped.length, open.size]).toEqual([0, 40]);
});
