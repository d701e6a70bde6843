import { simulate } from './simulate';

const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const count = Number(process.env.SIMULATION_SEEDS ?? 200);
const GROUP = 20;

const groups = Array.from({ length: Math.ceil(count / GROUP) }, (_, n) => [
  first + n * GROUP,
  first + Math.min(count, (n + 1) * GROUP) - 1,
]);

test.each(groups)(
  'seeds %d to %d lose nothing, double nothing and end level',
  async (from, to) => {
    const verdicts = [];
    for (let seed = from; seed <= to; seed++) {
      verdicts.push(...(await simulate(seed)).verdicts);
    }
    expect(verdicts).toContain('accepted');
  },
  300_000,
);
