import assert from 'node:assert';
import { ageServer } from '../support/releases';
import { assets, LINE, lineFields, staff } from '../support/town';
import { SECOND } from '../support/virtualTime';
import { openWorld } from '../support/world';
import * as checks from './checks';
import { seededDice } from './dice';
import { moveClock, unreliableFate } from './faults';
import { heal } from './heal';
import { checkShutValvesAreOwed } from './jobs';
import { Model } from './model';
import { takeStep } from './steps';
import { backUp } from './upheavals';

const STEPS = 50;

const isNewerThanFirstRelease = ({ kind, payload }) =>
  !['command', 'report', 'reportUpdate', 'assetEdit'].includes(kind) ||
  Boolean(payload.lineId ?? payload.changes?.turns);

/** Tells the model of each verdict as the server gives it, whether or not the reply gets through. */
function watchVerdicts(run, device) {
  const { serve } = device.link;
  device.link.serve = async request => {
    const reply = await serve(request);
    const { deviceId, items = [] } = request.body ?? {};
    const results = (request.path === '/outbox' && reply.data.results) || [];
    const [counter] =
      results.length > 0 ? await run.server.rows('counter') : [];
    results.forEach((result, index) => {
      const item = items[index];
      const action = run.attempts.get(item.id);
      const { userId } = action;
      // The device goes by another id only if it heard that the item must wait.
      action.waited ||= deviceId.includes('/') || Boolean(result.waitsFor);
      const sender = {
        user: run.users[userId],
        origin: `${deviceId} ${userId}`,
        receivedAt: run.server.now(),
        restoredAt: counter.restoredAt,
        wentBackAt: Date.parse(counter.clockBehindSince),
        clocksAreRight: run.clocksAreRight,
      };
      try {
        assert.ok(
          !run.serverIsOld || !isNewerThanFirstRelease(item),
          `${item.id} went to an old server`,
        );
        if (result.status !== 'error' || result.waitsFor) {
          run.model.receive(item, result, sender);
          action.verdicts.push(run.model.judged.get(item.id)?.verdict);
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
  // Mostly few, so that each device meets more of the steps.
  for (
    let count = dice.between(3, dice.chance(0.2) ? 10 : 4);
    count > 0;
    count--
  ) {
    const device = run.addDevice();
    const { link } = device;
    device.random = dice.next;
    link.latency = () => dice.between(5, 300);
    link.pageRows = dice.pick([5, undefined, undefined]);
    sabotage?.(link);
    watchVerdicts(run, device);
    ageServer(link, () => run.serverIsOld);
    device.userId = dice.pick(Object.keys(staff));
    if (!run.clocksAreRight) {
      moveClock(run, device);
    }
    await device.start();
    await device.signIn(device.userId);
    // A proxy that takes little makes even a short queue leave in several batches.
    const mostItems = dice.pick([1, 2, Infinity, Infinity]);
    link.fateOf = ({ body }) =>
      body?.items?.length > mostItems
        ? { status: 413, data: 'Too large' }
        : unreliableFate(dice);
  }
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
    serverIsOld: dice.chance(0.2),
    /** The model and the accounts as they were when the server's backup was taken. */
    backup: null,
    serverCrash: null,
    serverWritesToFail: 0,
    note: text => steps.push(`${world.time.now() - startedAt} ms: ${text}`),
  };
  try {
    await populate(run, sabotage);
    backUp(run);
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
      await checkShutValvesAreOwed(run);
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
