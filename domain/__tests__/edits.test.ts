import { changedFields } from '../src';
import { manager, smallNetwork, supervisor, uuid } from './network';

const second = { type: 'well', code: 'W-1', zoneId: 'north', lat: 32, lng: 36 };

test.each([
  ['a new type', { type: 'well' }, {}, 'invalid'],
  ["a well's status", { status: 'running' }, {}, 'invalid'],
  ['an unknown zone', { zoneId: 'east' }, {}, 'invalid'],
  ['an unknown asset', { name: 'x' }, { targetId: uuid(9) }, 'not_found'],
  ['a supervisor', { name: 'x' }, { actor: supervisor }, 'role'],
  [
    'a move out of reach',
    { zoneId: 'south' },
    { actor: { ...manager, zoneIds: ['north'] } },
    'zone',
  ],
  [
    'a move from out of reach',
    { zoneId: 'south' },
    { actor: { ...manager, zoneIds: ['south'] } },
    'zone',
  ],
])('an edit is refused for %s', (_name, changes, options, outcome) => {
  expect(smallNetwork().edit(changes, 1, 1, options).outcome).toBe(outcome);
});

test('creating needs a position and a new id', () => {
  const network = smallNetwork();
  const { lat, ...unplaced } = second;
  expect(network.edit(unplaced, 1, 0, { targetId: uuid(2) }).outcome).toBe(
    'invalid',
  );
  expect(network.edit(second, 1, 0).outcome).toBe('invalid');
  network.edit(second, 1, 0, { targetId: uuid(2) });
  expect([...network.ledger.assets.values()].slice(1)).toEqual([
    expect.objectContaining({
      name: 'W-1',
      status: 'unknown',
      lat,
      version: 1,
    }),
  ]);
});

test('a code is freed by a change of code, not by retirement', () => {
  const network = smallNetwork();
  network.edit({ code: 'V-2', retired: true }, 1, 1);
  expect(
    network.edit({ ...second, code: ' v-٢ ' }, 2, 0, { targetId: uuid(2) })
      .outcome,
  ).toBe('duplicate_code');
  expect(
    network.edit({ ...second, code: 'V-1' }, 2, 0, { targetId: uuid(2) })
      .outcome,
  ).toBe('accepted');
  expect(network.edit({ retired: false }, 3, 2).outcome).toBe('retired');
});

test('an edit carries only what changed, and a position whole', () => {
  expect(changedFields(second, { ...second, lat: 33 })).toEqual({
    lat: 33,
    lng: 36,
  });
  expect(changedFields(second, { ...second })).toEqual({});
});
