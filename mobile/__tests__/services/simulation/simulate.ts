import assert from 'node:assert';
import { selectUser } from '../../../src/services/session';
import { discardItem, retryItem, submitItem } from '../../../src/services/sync';
import { assets, LINE, lineFields, staff } from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { openWorld } from '../support/world';
import * as checks from './checks';
import { seededDice } from './dice';
import { nextDraft } from './drafts';
import { moveClock, nextFault, unreliableFate } from './faults';
import { Model } from './model';

const STEPS = 50;

/** Tells the model of each verdict as the server gives it, whether or not the reply gets through. */
function watchVerdicts(run, device) {
  const { serve } = device.link;
  device.link.serve = async request => {
    const reply = await serve(request);
    const { deviceId, items = [] } = request.body ?? {};
    reply.data?.results?.forEach((result, index) => {
      const item = items[index];
      const { userId } = run.attempts.get(item.id);
      const sender = {
        user: run.users[userId],
        origin: `${deviceId} ${userId}`,
        receivedAt: run.time.now(),
      };
      try {
        if (result.status !== 'error') {
          run.model.receive(item, result, sender);
        }
      } catch (error) {
        run.wrongVerdict ??= error;
      }
    });
    if (run.serverCrash && items.length > 0) {
      await stopServer(run);
    }
    return reply;
  };
}

async function stopServer(run) {
  run.serverCrash = null;
  run.note('the server crashes');
  await run.server.stop();
}

async function populate(run, sabotage) {
  const { dice, server, model } = run;
  assets.forEach(({ id, fields }) => model.create(id, fields));
  model.create(LINE, lineFields);
  server.beforeCommit = () => {
    if (run.serverCrash === 'before commit' || run.serverWritesToFail-- > 0) {
      throw new Error('The write did not reach the disk.');
    }
  };
  for (let count = dice.between(3, 10); count > 0; count--) {
    const device = run.addDevice();
    const { link } = device;
    device.random = dice.next;
    link.latency = () => dice.between(5, 300);
    link.pageRows = dice.pick([5, undefined, undefined]);
    sabotage?.(link);
    watchVerdicts(run, device);
    device.userId = dice.pick(Object.keys(staff));
    if (!run.clocksAreRight) {
      moveClock(run, device);
    }
    await device.start();
    await device.signIn(device.userId);
    link.fateOf = () => unreliableFate(dice);
  }
}

async function act(run, device, user) {
  const draft = await nextDraft(run.dice, device, user.role);
  if (!draft) {
    return 'has nothing on screen yet';
  }
  const id = device.nextId();
  const action = { id, device, userId: user.id, draft };
  run.attempts.set(id, action);
  const result = await device.run(submitItem(draft));
  const row = (await checks.outboxOf(device)).find(one => one.id === id);
  // After a crash the user was told nothing, and the item may or may not be there.
  assert.equal(result?.ok ?? Boolean(row), Boolean(row), `${id} is stored`);
  if (row) {
    run.actions.push(Object.assign(action, { subjectId: row.subjectId }));
  }
  const outcome = result ? (result.problem ?? id) : 'crashed';
  return `does ${JSON.stringify(draft)}: ${outcome}`;
}

async function tendQueue(run, device, user) {
  const rows = (await checks.outboxOf(device)).filter(
    row => row.userId === user.id,
  );
  const row = run.dice.pick(rows);
  if (!row) {
    device.returnToApp();
    return 'returns to the app';
  }
  const discards = row.state === 'rejected';
  run.attempts.get(row.id).discarded ||= discards;
  await device.run((discards ? discardItem : retryItem)(row.id));
  return `${discards ? 'discards' : 'retries'} ${row.id}`;
}

async function takeStep(run, device) {
  const { dice } = run;
  if (!device.app.alive) {
    await device.start();
    return 'starts again';
  }
  const user = selectUser(device.state);
  if (!user) {
    // Half the time a colleague picks the phone up.
    device.userId = dice.pick([device.userId, dice.pick(Object.keys(staff))]);
    const result = await device.signIn(device.userId);
    return `signs ${device.userId} in: ${JSON.stringify(result)}`;
  }
  const step = dice.weighted([
    [12, act],
    [1, tendQueue],
    [7, nextFault(run)],
  ]);
  return step(run, device, user);
}

async function workThroughFaults(run) {
  const { dice, server, time } = run;
  for (let step = 0; step < STEPS; step++) {
    if (run.serverCrash === 'idle') {
      await time.wait(stopServer(run));
    } else if (!server.app && dice.chance(0.3)) {
      await server.start();
      run.note('the server starts again');
    }
    const device = dice.pick(run.devices);
    run.note(`device ${device.number} ${await takeStep(run, device)}`);
    await time.pass(
      dice.weighted([
        [16, 50],
        [8, 400],
        [2, 3 * SECOND],
        [1, 20 * SECOND],
      ]),
    );
    assert.ifError(run.wrongVerdict);
    await checks.checkNothingIsLost(run);
  }
}

/** Each user with work on the phone signs in and retries it. True if there was none. */
async function emptyQueue(device) {
  const unsent = (await checks.outboxOf(device)).filter(
    row => row.state !== 'rejected',
  );
  const signedIn = selectUser(device.state)?.id;
  const userId = unsent[0]?.userId ?? signedIn ?? device.userId;
  if (userId !== signedIn) {
    await device.signIn(userId);
  }
  for (const { id } of unsent.filter(row => row.state === 'failed')) {
    await device.run(retryItem(id));
  }
  return unsent.length === 0 && userId === signedIn;
}

async function heal(run) {
  const { server, time, devices, users } = run;
  run.note('everything heals');
  Object.assign(run, { serverCrash: null, serverWritesToFail: 0 });
  server.jammedAssetId = null;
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
  // Nobody hurries the devices: their own timers have to bring them level.
  for (let waited = 0; waited < 30 * MINUTE; waited += 10 * SECOND) {
    await time.pass(10 * SECOND);
    const idle = [];
    for (const device of devices) {
      idle.push(await emptyQueue(device));
    }
    const isLevel = () =>
      checks.checkDevicesEqualServer(run).then(
        () => true,
        () => false,
      );
    if (idle.every(Boolean) && (await isLevel())) {
      return;
    }
  }
}

/** Resolves to a digest of what happened, or throws with the seed and its steps. */
export async function simulate(seed, sabotage = undefined) {
  const dice = seededDice(seed);
  const world = await openWorld();
  const startedAt = world.time.now();
  const steps = [];
  const run = {
    ...world,
    dice,
    model: new Model(),
    users: Object.fromEntries(
      Object.entries(staff).map(([id, user]) => [
        id,
        { id, active: true, ...user },
      ]),
    ),
    clocksAreRight: dice.chance(0.5),
    /** By id, all that users tried. `actions` are those that were stored. */
    attempts: new Map(),
    actions: [],
    serverCrash: null,
    serverWritesToFail: 0,
    note: text => steps.push(`${world.time.now() - startedAt} ms: ${text}`),
  };
  try {
    await populate(run, sabotage);
    await workThroughFaults(run);
    await heal(run);
    assert.ifError(run.wrongVerdict);
    await checks.checkEachIsRecordedOnce(run);
    await checks.checkNothingIsLost(run);
    checks.checkEachCrewKeptItsOrder(run);
    await checks.checkServerEqualsModel(run);
    await checks.checkDevicesEqualServer(run);
    if (run.clocksAreRight) {
      await checks.checkLatestPermittedWins(run);
    }
    checks.checkNoSurprises(run);
    const verdicts = [...run.model.judged.values()].map(one => one.verdict);
    return { steps, verdicts };
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\n\n${steps.join('\n')}`);
  } finally {
    await world.close();
  }
}
