import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { limits } from '@waterops/domain';
import { Client } from '../support/client';
import { newAsset, report, update } from '../support/items';
import { times } from '../support/lists';
import { spawnServer } from '../support/processes';
import { grantFor } from '../support/staff';
import { startTestServer } from '../support/testServer';

const jpegOf = size =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(size - 3)]);

const headersOf = ({ grant }) => ({
  'content-type': 'image/jpeg',
  ...(grant && { authorization: `Bearer ${grant.accessToken}` }),
});
const get = (client, id) =>
  fetch(`${client.url}/photos/${id}`, { headers: headersOf(client) });

async function put(client, id, body) {
  const init = { method: 'PUT', headers: headersOf(client), body };
  return (await fetch(`${client.url}/photos/${id}`, init)).status;
}

async function serves(client, id, jpeg) {
  const response = await get(client, id);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(jpeg.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
}

let server, manager, author, valve, filed, id;
beforeEach(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  author = await server.signIn('inspector');
  valve = await manager.save(newAsset());
  id = randomUUID();
  filed = await author.save(report(valve, { photoIds: [id] }));
});

test('a named photo is awaited, stored once, and served to staff by any instance', async () => {
  const jpeg = jpegOf(limits.photoBytes);
  expect(filed.photoIds).toEqual([id]);
  expect((await author.call('/photos')).body).toEqual({ ids: [id] });
  expect((await manager.call('/photos')).body).toEqual({ ids: [] });
  expect((await get(manager, id)).status).toBe(404);

  expect(await put(author, id, jpeg)).toBe(204);
  expect(await put(author, id.toUpperCase(), jpegOf(99))).toBe(204);
  await manager.save(update(filed, { statusChange: 'resolved' }));

  expect((await author.call('/photos')).body).toEqual({ ids: [] });
  const second = await startTestServer({ database: server.database });
  await serves(new Client(second.url, manager.grant), id, jpeg);
  expect((await get({ url: server.url }, id)).status).toBe(401);
  await server.change(author, { active: false });
  expect((await get(author, id)).status).toBe(403);
});

test('only a JPEG within the limit is taken, and only from the first to name it', async () => {
  const jpeg = jpegOf(99);
  const refusedId = randomUUID();
  await author.send(report({ id: randomUUID() }, { photoIds: [refusedId] }));
  expect(
    await manager.verdicts(
      ...times(2, () => report(valve, { photoIds: [id] })),
    ),
  ).toEqual(['accepted', 'accepted']);

  expect([
    await put({ url: server.url }, id, jpeg),
    await put(manager, id, jpeg),
    await put(author, refusedId, jpeg),
    await put(author, 'no%00uuid', jpeg),
    await put(author, id, Buffer.from('<svg/>')),
    await put(author, id, Buffer.alloc(0)),
    await put(author, id, jpegOf(limits.photoBytes + 1)),
  ]).toEqual([401, 404, 404, 404, 415, 415, 413]);
  expect((await get(author, id)).status).toBe(404);
});

test('an update may be photos alone, up to five, and keeps them when it is superseded', async () => {
  const photoIds = times(limits.photosPerItem + 1, () => randomUUID());
  const [late, ...five] = photoIds;
  const deputy = await server.signIn('supervisor');
  await manager.save(update(filed, { statusChange: 'resolved' }));
  expect(
    await deputy.verdicts(
      update(filed, { photoIds }),
      update(filed, { photoIds: [] }),
      update(filed, { photoIds: [late, late] }),
      update(filed, { photoIds: five }),
      update(filed, { statusChange: 'in_progress', photoIds: [late] }),
    ),
  ).toEqual(['invalid', 'invalid', 'invalid', 'accepted', 'superseded']);
  expect((await deputy.call('/photos')).body.ids.sort()).toEqual(
    photoIds.sort(),
  );
});

test('a killed server keeps no part of a photo, and all of one that it acknowledged', async () => {
  const jpeg = jpegOf(limits.photoBytes);
  const grant = await grantFor(server.store, 'supervisor', Date.now());
  const photoId = randomUUID();
  let running;
  const restart = async () => {
    await running?.stop('SIGKILL');
    running = await spawnServer(server.database);
    return new Client(running.url, grant);
  };

  let crew = await restart();
  await crew.save(report(valve, { photoIds: [photoId] }));
  const upload = request(`${crew.url}/photos/${photoId}`, {
    method: 'PUT',
    headers: { ...headersOf(crew), 'content-length': jpeg.length },
  });
  const broken = once(upload, 'error');
  await new Promise(sent => upload.write(jpeg.subarray(0, 500_000), sent));
  crew = await restart();
  await broken;
  expect((await crew.call('/photos')).body).toEqual({ ids: [photoId] });

  expect(await put(crew, photoId, jpeg)).toBe(204);
  await serves(await restart(), photoId, jpeg);
});
