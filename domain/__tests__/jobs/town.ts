import {
  itemSchema,
  judgeAct,
  kindEntry,
  marksToList,
  marksToMove,
  receivedAct,
  viewJob,
} from '../../src';
import { inspector, manager, minute, smallNetwork, uuid } from '../network';

export const [A, B, C, WELL, SOUTH, LINE] = [11, 12, 13, 14, 15, 16].map(uuid);
const place = { lat: 32, lng: 36 };

function foundTown() {
  const { ledger, edit, send } = smallNetwork();
  for (const [code, targetId] of Object.entries({ A, B, C, WELL, SOUTH })) {
    const [type, status] =
      targetId === WELL ? ['well', 'running'] : ['valve', 'open'];
    const zoneId = targetId === SOUTH ? 'south' : 'north';
    edit({ type, status, zoneId, code: `X-${code}`, ...place }, 0, 0, {
      targetId,
    });
  }
  send(manager, 'assetEdit', {
    target: 'waterLine',
    targetId: LINE,
    changes: {
      code: 'L-1',
      zoneId: 'north',
      points: [place, { lat: 32.1, lng: 36 }],
    },
    issuedAt: minute(0),
    baseVersion: 0,
  });
  return ledger;
}

/** One copy of the town: the server's, or what a phone knows. Copies that act share a `clock`. */
export class Town {
  ledger = foundTown();
  /** What it has taken, by item id. */
  sent = new Map();

  constructor(clock = { minutes: 0 }) {
    this.clock = clock;
  }

  judge({ item, actor }, lostAt) {
    const arrival = { receivedAt: minute(600) };
    const act = receivedAct({ ...item, lostAt }, actor, item.id, arrival);
    const verdict = judgeAct(act, this.ledger);
    if (verdict.status !== 'error') {
      this.sent.set(item.id, { item, actor });
    }
    return verdict.detail ?? verdict.reason ?? verdict.status;
  }

  /** As after a restore: an item whose subject is missing is tried again. */
  receive(sent) {
    const waiting = [...sent].filter(
      one =>
        !this.sent.has(one.item.id) && this.judge(one, minute(599)) === 'error',
    );
    return waiting.length < [...sent].length ? this.receive(waiting) : waiting;
  }

  hear(...others) {
    this.receive(others.flatMap(other => [...other.sent.values()]));
    return this;
  }

  copy() {
    return new Town(this.clock).hear(this);
  }

  act(kind, fields, actor = inspector) {
    const time = minute(++this.clock.minutes);
    const id = uuid(1000 + this.clock.minutes);
    const payload = {
      ...fields,
      issuedAt: time,
      createdAt: time,
      baseVersion: 1,
    };
    const item = itemSchema.parse({ id, kind, payload });
    Object.assign(
      item.payload,
      kindEntry(kind).context?.(item.payload, this.ledger),
    );
    return { ...item, time, outcome: this.judge({ item, actor }) };
  }

  turn(action, assetId, actor) {
    return this.act('command', { assetId, action }, actor);
  }

  openJobs() {
    return [...this.ledger.jobs.values()].filter(job => !job.endedAt);
  }

  openViews() {
    return this.openJobs().map(({ id }) => this.view(id));
  }

  view(jobId) {
    const { jobs, jobEvents, assets, commands } = this.ledger;
    const events = [...jobEvents.values()];
    return viewJob(
      jobs.get(jobId),
      events,
      assets,
      [...commands.values()],
      this.openJobs(),
    );
  }

  /** Such as `{ A: 'done', B: 'due' }`. */
  states(jobId) {
    return Object.fromEntries(
      this.view(jobId).steps.map(step => [
        step.asset.code.slice(2),
        step.state,
      ]),
    );
  }

  listing(steps, ids) {
    return marksToList(
      steps,
      ids.map(id => ({ id })),
      this.openViews(),
    );
  }

  isolate(ids, fields = {}, actor = inspector) {
    const marks = this.listing([], ids);
    return this.act(
      'job',
      { type: 'isolation', lineId: LINE, ...place, marks, ...fields },
      actor,
    );
  }

  relist(jobId, ids, fields = {}) {
    const marks = this.listing(this.view(jobId).steps, ids);
    return this.act('jobUpdate', { jobId, marks, ...fields });
  }

  mark(jobId, mark, assetId) {
    return this.act('jobUpdate', {
      jobId,
      marks: [{ assetId, mark }],
      note: 'Why',
    });
  }

  move(jobId, stage, actor) {
    const marks = marksToMove(this.view(jobId), stage);
    return this.act('jobUpdate', { jobId, stage, marks, note: 'Why' }, actor);
  }
}
