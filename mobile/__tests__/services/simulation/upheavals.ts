import { forgetNewerFields } from '../support/releases';
import { DAY } from '../support/virtualTime';

export function backUp(run) {
  run.server.backUp();
  run.backup = { model: run.model.copy(), users: structuredClone(run.users) };
  return 'sees the server backed up';
}

export async function restore(run) {
  const announced = run.dice.chance(0.5);
  await run.time.wait(run.server.stop());
  run.model = run.backup.model.copy();
  Object.assign(run.users, structuredClone(run.backup.users));
  await run.server.restore({ announced });
  return `sees the server's backup put back, ${announced ? 'announced' : 'silently'}`;
}

export function upgradeServer(run) {
  run.serverIsOld = false;
  return 'sees the server upgraded';
}

export async function upgradeApp({ time }, device) {
  device.kill();
  await time.pass(0);
  await forgetNewerFields(device);
  return 'is upgraded from a release that dropped the newer fields';
}

export function moveServerClock({ dice, server }) {
  server.clockError = dice.pick([-DAY, 0, 0, 40 * DAY]);
  return `sees the server's clock off by ${server.clockError} ms`;
}

export async function runInBackground({ dice, time }, device) {
  const isHeadless = dice.chance(0.5);
  await (isHeadless && device.restart());
  const { engine, death } = device.app;
  await time.wait(Promise.race([engine?.sendQueued(), death]));
  if (isHeadless) {
    device.kill();
  }
  return `is woken in a pocket, ${isHeadless ? 'headless' : 'with the app alive'}`;
}
