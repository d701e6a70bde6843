import { openDatabase } from '../../../src/services/database';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { TestDevice } from './testDevice';
import { TestServer } from './testServer';
import { SECOND, startVirtualTime } from './virtualTime';

let emptyDisk;

/** Migrating each device from nothing would take a fifth of a simulation's time. */
async function migratedImage() {
  const driver = openNodeDriver();
  await openDatabase(driver);
  return driver.image();
}

/** The real server and any number of real devices, in one process and on one virtual clock. */
export async function openWorld() {
  emptyDisk ??= await migratedImage();
  const time = startVirtualTime();
  const server = await TestServer.found(time.now);
  const devices = [];

  function addDevice() {
    devices.push(new TestDevice(time, server, devices.length + 1, emptyDisk));
    return devices.at(-1);
  }

  return {
    time,
    server,
    devices,
    addDevice,
    /** A device that has synced and has its socket open. */
    async signedIn(userId) {
      const device = addDevice();
      await device.start();
      await device.signIn(userId);
      await time.pass(SECOND);
      return device;
    },
    /** The phones sleep through it: their dates move, their uptimes and timers do not. */
    sleep(ms) {
      time.skip(ms);
      devices.forEach(device => (device.sleptMs += ms));
    },
    async close() {
      devices.forEach(device => device.kill());
      await time.wait(server.dispose());
      await Promise.all(devices.map(device => device.disk.close()));
      time.stop();
    },
  };
}

/** Gives each test a world of its own. */
export function worldForEachTest() {
  const world = {};
  beforeEach(async () => Object.assign(world, await openWorld()));
  afterEach(() => world.close());
  return world;
}
