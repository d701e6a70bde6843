import { staff } from '../support/town';
import { DAY, HOUR, MINUTE } from '../support/virtualTime';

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

export function nextFault(run) {
  const whenServerIsUp = Number(run.server.app !== null);
  return run.dice.weighted([
    [10, partition],
    [5, crashDevice],
    [2, fillDeviceDisk],
    [1, cutSocket],
    [run.clocksAreRight ? 0 : 4, moveClock],
    [3 * whenServerIsUp, changeAccount],
    [whenServerIsUp, endSignIns],
    [whenServerIsUp, crashServer],
    [whenServerIsUp, fillServerDisk],
  ]);
}
