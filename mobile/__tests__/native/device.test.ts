import { z } from 'zod';
import {
  connectivity,
  disk,
  locator,
  newId,
  settings,
  vault,
} from '../../src/services/device';
import { location } from './fakes/location';
import { network } from './fakes/network';
import { keychain, preferences, volume } from './fakes/storage';

afterEach(() => preferences.clear());

test('ids are distinct UUIDs that sort by time, whatever the clock says', () => {
  const now = jest.spyOn(Date, 'now');
  const ids = [-1, 1, 1.8e12, 1.8e12].map(time => {
    now.mockReturnValue(time);
    return z.uuidv7().parse(newId());
  });
  now.mockRestore();
  expect(ids.slice(0, 3).sort()).toEqual(ids.slice(0, 3));
  expect(ids[2]).not.toBe(ids[3]);
});

describe('the vault', () => {
  test('keeps its secret in the keystore of this device only', async () => {
    await vault.write('a token');
    expect(await vault.read()).toBe('a token');
    expect([...keychain.entries.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
    expect([...preferences].join()).not.toContain('a token');
  });

  test('forgets a secret left by an earlier install', async () => {
    await vault.write('a token');
    preferences.clear();
    expect(await vault.read()).toBeNull();
    expect(keychain.entries.size).toBe(0);
  });

  test('a slow write does not undo a later sign-out', async () => {
    keychain.writeMs = 20;
    await Promise.all([vault.write('a token'), vault.clear()]);
    expect(await vault.read()).toBeNull();
  });
});

describe('location', () => {
  beforeEach(() =>
    Object.assign(location, { permission: 'unasked', prompts: 0 }),
  );

  test('is asked for only when wanted', async () => {
    expect(await locator.isDenied()).toBe(false);
    expect(location.prompts).toBe(0);
    expect(await locator.locate()).toEqual({
      status: 'found',
      point: { lat: 31.95, lng: 35.91 },
      accuracyMetres: 12,
    });
  });

  test("a refusal stands until it is lifted in the phone's settings", async () => {
    location.answer = 'denied';
    expect(await locator.locate()).toEqual({ status: 'denied' });
    expect(await locator.isDenied()).toBe(true);
    location.permission = 'granted';
    expect(await locator.isDenied()).toBe(false);
    expect(location.prompts).toBe(1);
  });

  test('no fix is not a refusal', async () => {
    Object.assign(location, { answer: 'granted', coords: null });
    expect(await locator.locate()).toEqual({ status: 'unavailable' });
    expect(await locator.isDenied()).toBe(false);
  });
});

test('connectivity reports each change of network, and polls no host', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const heard = [];
  const stop = connectivity.subscribe(attached => heard.push(attached));
  await new Promise(setImmediate);
  ['wifi', 'none', 'vpn', 'cellular'].forEach(network.switchTo);
  stop();
  network.switchTo('none');
  expect(heard).toEqual([true, false, true, true]);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [5e9, 5e9],
  [0, null],
  [-1, null],
])('free storage of %d reads as %p', async (reported, expected) => {
  volume.freeBytes = reported;
  expect(await disk.freeBytes()).toBe(expected);
});

test('settings keep their types', async () => {
  expect(await settings.read('filters')).toBeNull();
  await settings.write('filters', { valves: false });
  expect(await settings.read('filters')).toEqual({ valves: false });
});
