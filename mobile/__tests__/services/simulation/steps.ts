import assert from 'node:assert';
import { selectUser } from '../../../src/services/session';
import {
  discardItem,
  retryItems,
  submitItem,
} from '../../../src/services/sync';
import { staff } from '../support/town';
import { outboxOf } from './checks';
import { nextDraft } from './drafts';
import { nextFault } from './faults';

async function act(run, device, user) {
  const draft = await nextDraft(run.dice, device, user.role);
  if (!draft) {
    return 'has nothing on screen yet';
  }
  const id = device.nextId();
  const action = { id, device, userId: user.id, draft, verdicts: [] };
  run.attempts.set(id, action);
  const result = await device.run(submitItem(draft));
  const row = (await outboxOf(device)).find(one => one.id === id);
  // After a crash the user was told nothing, and the item may or may not be there.
  assert.equal(result?.ok ?? Boolean(row), Boolean(row), `${id} is stored`);
  if (row) {
    run.actions.push(Object.assign(action, { subjectId: row.subjectId }));
  }
  const outcome = result ? (result.problem ?? id) : 'crashed';
  return `does ${JSON.stringify(draft)}: ${outcome}`;
}

async function tendQueue(run, device, user) {
  const rows = (await outboxOf(device)).filter(row => row.userId === user.id);
  const row = run.dice.pick(rows);
  if (!row) {
    device.returnToApp();
    return 'returns to the app';
  }
  const discards = row.state === 'rejected';
  run.attempts.get(row.id).discarded ||= discards;
  await device.run((discards ? discardItem : retryItems)(row.id));
  return `${discards ? 'discards' : 'retries'} ${row.id}`;
}

export async function takeStep(run, device) {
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
