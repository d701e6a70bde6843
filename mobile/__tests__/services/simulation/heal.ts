import { selectUser } from '../../../src/services/session';
import { signInRefused } from '../../../src/services/state/sessionSlice';
import { retryItems } from '../../../src/services/sync';
import { DAY, MINUTE, SECOND } from '../support/virtualTime';
import { checkDevicesEqualServer, outboxOf } from './checks';

/** Each user with work on the phone signs in and retries it. True if there was none. */
async function emptyQueue(device) {
  const unsent = (await outboxOf(device)).filter(
    row => row.state !== 'rejected',
  );
  const signedIn = selectUser(device.state)?.id;
  const userId =
    (unsent.find(row => row.lastError !== 'subject') ?? unsent[0])?.userId ??
    signedIn ??
    device.userId;
  if (userId !== signedIn) {
    // The app offers a sign-in only once the last has ended.
    await device.run(signInRefused('refused'));
    await device.signIn(userId);
  }
  for (const { id } of unsent.filter(row => row.state === 'failed')) {
    await device.run(retryItems(id));
  }
  return unsent.length === 0 && userId === signedIn;
}

/** What they are about was refused when it was sent again, so it never comes back. */
async function onlyOrphansAreLeft(devices) {
  const unsent = (await Promise.all(devices.map(outboxOf)))
    .flat()
    .filter(row => row.state !== 'rejected');
  return (
    unsent.length > 0 &&
    unsent.every(row => row.lastError === 'subject') &&
    devices.every(device => device.connection.isCurrent)
  );
}

export async function heal(run) {
  const { server, time, devices, users } = run;
  run.note('everything heals');
  Object.assign(run, {
    serverCrash: null,
    serverWritesToFail: 0,
    serverIsOld: false,
  });
  Object.assign(server, { jammedAssetId: null, clockError: 0 });
  if (!server.app) {
    await server.start();
  }
  for (const { id } of Object.values(users).filter(user => !user.active)) {
    users[id] = await server.changeUser(id, { active: true });
  }
  for (const device of devices) {
    Object.assign(device, { stepsToLive: Infinity, diskFails: () => false });
    device.link.mend();
    device.setAttached(true);
    await (device.app.alive || device.start());
  }
  let orphanedFor = 0;
  // Nobody hurries the devices: their own timers have to bring them level.
  for (let waited = 0; waited < 30 * MINUTE; waited += 10 * SECOND) {
    await time.pass(10 * SECOND);
    const idle = [];
    for (const device of devices) {
      idle.push(await emptyQueue(device));
    }
    orphanedFor = (await onlyOrphansAreLeft(devices))
      ? orphanedFor + 10 * SECOND
      : 0;
    if (orphanedFor > 2 * MINUTE) {
      run.note('a week passes');
      run.sleep(7 * DAY);
    }
    const isLevel = () =>
      checkDevicesEqualServer(run).then(
        () => true,
        () => false,
      );
    if (idle.every(Boolean) && (await isLevel())) {
      return;
    }
  }
}
