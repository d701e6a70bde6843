import { OPEN_VALVE, staff } from '../support/town';
import { DAY, HOUR, MINUTE } from '../support/virtualTime';
import * as upheavals from './upheavals';

/** What becomes of one request on a network that is up but unreliable. */
export function unreliableFate(dice) {
  return dice.weighted([
    [30, 'delivered'],
    [2, 'refused'],
    [1, 'swallowed'],
    [3, 'replyLost'],
    [1, 'replyLate'],
    [3, 'duplicated'],
    [2, { status: dice.pick([500, 502, 503]), data: 'Fault' }],
  ]);
}

function partition({ dice }, device) {
  const state = dice.pick(['detached', 'refusing', 'silent', 'portal']);
  if (device.link.state !== 'up') {
    device.setAttached(true);
    return 'regains its network';
  }
  if (state === 'detached') {
    device.setAttached(false);
  } else {
    device.link.state = state;
  }
  return `has a network that is ${state}`;
}

function crashDevice({ dice }, device) {
  device.stepsToLive = dice.between(1, 30);
  return `will crash in ${device.stepsToLive} steps`;
}

function fillDeviceDisk({ dice }, device) {
  let statements = dice.between(1, 20);
  device.diskFails = sql => sql !== 'ROLLBACK' && --statements === 0;
  return `has a disk that will fail in ${statements} statements`;
}

function cutSocket(_run, device) {
  device.link.sockets.forEach(socket => socket.cut());
  return 'loses its socket';
}

export function moveClock({ dice, time }, device) {
  const errors = [-time.now(), -3 * HOUR, 0, 5 * MINUTE, 3 * HOUR, DAY];
  device.clockError = dice.pick(errors);
  return `has a clock that is off by ${device.clockError} ms`;
}

async function changeAccount({ dice, server, users }, device) {
  const changes = dice.pick([
    { role: dice.pick(['inspector', 'supervisor', 'manager']) },
    { role: dice.pick(['inspector', 'supervisor', 'manager']) },
    { zoneIds: [dice.pick(['north', 'south'])] },
    { active: !users[device.userId].active },
    { ...staff[device.userId], active: true },
  ]);
  users[device.userId] = await server.changeUser(device.userId, changes);
  return `has its user changed to ${JSON.stringify(changes)}`;
}

async function endSignIns({ server }, device) {
  await server.endSignIns(device.userId);
  return 'has its user signed out everywhere';
}

/** The server dies idle, before a commit, or between a commit and its reply. */
function crashServer(run) {
  const moment = run.dice.pick(['idle', 'before commit', 'after commit']);
  run.serverCrash = moment;
  return `sees the server about to crash: ${moment}`;
}

function fillServerDisk(run) {
  run.serverWritesToFail = run.dice.between(1, 4);
  return `sees the server's disk about to fail ${run.serverWritesToFail} writes`;
}

function jamAsset({ server }) {
  server.jammedAssetId = server.jammedAssetId ? null : OPEN_VALVE;
  return `sees the server refusing to store commands on ${server.jammedAssetId}`;
}

/** Skips the hour that nine attempts would take, and fails the tenth. */
async function exhaustAttempts({ time }, device, user) {
  await device.disk.execute([
    {
      sql: "UPDATE outbox SET attempts = 9, nextAttemptAt = NULL WHERE userId = ? AND state = 'pending'",
      params: [user.id],
    },
  ]);
  const { fateOf } = device.link;
  device.link.spoil('/outbox', { status: 500, data: 'Fault' });
  device.returnToApp();
  await time.pass(400);
  device.link.fateOf = fateOf;
  return 'spends its last attempts on a failing server';
}

function takeBreak(run) {
  run.sleep(20 * MINUTE);
  return 'sleeps, like all the others, until the access tokens have expired';
}

export function nextFault(run) {
  const whenServerIsUp = Number(run.server.app !== null);
  return run.dice.weighted([
    [10, partition],
    [5, crashDevice],
    [2, fillDeviceDisk],
    [1, cutSocket],
    [1, jamAsset],
    [2, exhaustAttempts],
    [1, takeBreak],
    [run.clocksAreRight ? 0 : 4, moveClock],
    [3 * whenServerIsUp, changeAccount],
    [whenServerIsUp, endSignIns],
    [whenServerIsUp, crashServer],
    [whenServerIsUp, fillServerDisk],
    [whenServerIsUp, upheavals.backUp],
    [2, upheavals.restore],
    [run.serverIsOld ? 3 : 0, upheavals.upgradeServer],
    [1, upheavals.upgradeApp],
    [run.clocksAreRight ? 0 : 2, upheavals.moveServerClock],
    [1, upheavals.runInBackground],
  ]);
}
