import fc from 'fast-check';
import { jobStages } from '../../src';
import { A, B, SOUTH, Town } from './town';

// Every command on the southern valve is refused.
const valves = [A, B, SOUTH];

const moves = fc.array(
  fc.record({
    phone: fc.nat(2),
    what: fc.constantFrom(
      ...['isolate', 'relist', 'close', 'close', 'close', 'open', 'open'],
      ...['sync', 'sync', 'sync', 'claimed', 'stays', ...jobStages],
    ),
    pick: fc.nat(11),
    some: fc.shuffledSubarray(valves, { minLength: 1 }),
    arrival: fc.nat(),
  }),
  { maxLength: 60, size: 'max' },
);

/** Also keeps, with none of the rules' help, which valves stand shut for a job and were not left. */
function play(script) {
  const server = new Town();
  const phones = [server.copy(), server.copy(), server.copy()];
  const shut = new Set();
  const toReopen = new Set();
  for (const { phone, what, pick, some } of script) {
    const town = phones[phone];
    const open = town.openJobs();
    const jobId = open[pick % open.length]?.id;
    const [valve] = some;
    if (what === 'sync') {
      town.hear(server.hear(town));
    } else if (what === 'open') {
      town.turn(what, valve);
      shut.delete(valve);
      toReopen.delete(valve);
    } else if (what === 'close') {
      shut.add(valve);
      if (town.turn(what, valve).payload.jobIds) {
        toReopen.add(valve);
      }
    } else if (what === 'isolate' || !jobId) {
      town.isolate(some);
    } else if (what === 'relist') {
      town.relist(jobId, some);
    } else if (jobStages.includes(what)) {
      const { marks } = town.move(jobId, what).payload;
      marks
        .filter(({ mark }) => mark === 'left')
        .forEach(({ assetId }) => toReopen.delete(assetId));
    } else {
      const asked = town.view(jobId).steps.filter(step => step.state === 'ask');
      for (const { asset } of asked) {
        town.mark(jobId, what, asset.id);
        if (what === 'claimed' && shut.has(asset.id)) {
          toReopen.add(asset.id);
        }
      }
    }
  }
  return { server: server.hear(...phones), toReopen };
}

function jobsOf(town) {
  return [...town.ledger.jobs.keys()].sort().map(id => {
    const { job, events } = town.view(id);
    return { ...job, version: 0, updatedAt: '', events };
  });
}

test('jobs are the same in any order of arrival, and no valve shut for one is on no reopening list', () => {
  fc.assert(
    fc.property(moves, script => {
      const { server, toReopen } = play(script);
      const shuffled = [...server.sent.values()]
        .map((sent, at) => ({ ...sent, arrival: script[at].arrival }))
        .sort((a, b) => a.arrival - b.arrival);
      const restored = new Town();
      expect(restored.receive(shuffled)).toEqual([]);
      expect(jobsOf(restored)).toEqual(jobsOf(server));

      server.openJobs().forEach(({ id }) => server.move(id, 'reopening'));
      const due = server
        .openViews()
        .flatMap(view => view.steps.filter(step => step.state === 'due'))
        .map(step => step.asset.id);
      expect(due).toEqual(expect.arrayContaining([...toReopen]));
    }),
    { seed: 1, numRuns: 150 },
  );
});
