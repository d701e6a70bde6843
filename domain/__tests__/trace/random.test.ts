import fc from 'fast-check';
import { codes, dryAt, line, lineCodes, traceAt, valve, well } from './network';

/*
 * A network is first made as a graph, which is the model, and only then drawn:
 * streets of a lattice, whose lines end, tee into and cross each other at its
 * nodes, with every end and valve a little off its true place.
 */
const SIDE = 6;
const BLOCK = 90;
const STREETS = 2 * SIDE;

const jitter = fc.tuple(
  ...[0, 1].map(() => fc.integer({ min: -12, max: 12 }).map(cm => cm / 100)),
);
const list = (item, length) =>
  fc.array(item, { minLength: length, maxLength: length });
const chance = inTen => fc.integer({ min: 0, max: 9 }).map(n => n < inTen);

const plans = fc.record({
  blocks: list(
    fc.record({
      laid: chance(8),
      startsLine: chance(4),
      valve: chance(3),
      stuck: chance(1),
      closed: chance(2),
      jitter,
    }),
    STREETS * (SIDE - 1),
  ),
  nodes: list(
    fc.record({
      valve: chance(2),
      stuck: chance(1),
      closed: chance(2),
      jitter,
    }),
    SIDE * SIDE,
  ),
  turn: fc.integer({ min: 0, max: 359 }),
  burst: fc.nat(),
});

function build({ blocks, nodes, turn }) {
  const [cos, sin] = [Math.cos, Math.sin].map(f => f((turn * Math.PI) / 180));
  const draw = ([column, row], [dx, dy] = [0, 0]) => {
    const [x, y] = [column * BLOCK + dx, row * BLOCK + dy];
    return [x * cos - y * sin, x * sin + y * cos];
  };
  const records = [];
  const stuck = [];
  const addValve = (code, xy, plan) => {
    records.push(valve(code, xy, { status: plan.closed ? 'closed' : 'open' }));
    if (plan.stuck) {
      stuck.push(code);
    }
    return code;
  };
  /** The halves of blocks, and the points at which water passes between them. */
  const halves = [];
  const links = [];
  const arms = nodes.map(() => []);

  for (let street = 0; street < STREETS; street++) {
    const at = step => (street < SIDE ? [step, street] : [street - SIDE, step]);
    const own = blocks.slice(street * (SIDE - 1), (street + 1) * (SIDE - 1));
    let first;
    own.forEach((block, step) => {
      if (!block.laid) {
        return;
      }
      const starts = !own[step - 1]?.laid || block.startsLine;
      const ends = !own[step + 1]?.laid || own[step + 1].startsLine;
      first = starts ? step : first;
      const code = `L-${street}-${first}`;
      const pair = [0.25, 0.75].map(part => ({
        code,
        xy: draw(at(step + part)),
      }));
      halves.push(...pair);
      links.push({
        halves: pair,
        valve:
          block.valve &&
          addValve(
            `M-${street}-${step}`,
            draw(at(step + 0.5), block.jitter),
            block,
          ),
      });
      [starts, ends].forEach((isEnd, side) => {
        const [column, row] = at(step + side);
        arms[row * SIDE + column].push({ half: pair[side], isEnd });
      });
      if (ends) {
        const path = [
          draw(at(first), own[first].jitter),
          draw(at(step + 1), block.jitter),
        ];
        records.push(line(code, ...(block.stuck ? path.reverse() : path)));
      }
    });
  }

  nodes.forEach((node, n) => {
    const code =
      node.valve &&
      addValve(
        `J-${n}`,
        draw([n % SIDE, Math.floor(n / SIDE)], node.jitter),
        node,
      );
    const meeting = arms[n].map(arm => arm.half);
    const groups = arms[n].some(arm => arm.isEnd)
      ? [meeting]
      : [...new Set(codes(meeting))].map(through =>
          meeting.filter(half => half.code === through),
        );
    links.push(...groups.map(group => ({ halves: group, valve: code })));
  });
  return { records, stuck, halves, links };
}

function reachable(links, start, isClosed) {
  const reached = new Set([start]);
  for (const half of reached) {
    links
      .filter(
        link =>
          link.halves.includes(half) && !(link.valve && isClosed(link.valve)),
      )
      .forEach(link => link.halves.forEach(next => reached.add(next)));
  }
  return reached;
}

test('the listed valves seal the smallest section, and each of them is needed', async () => {
  let listedInAll = 0;
  await fc.assert(
    fc.asyncProperty(plans, async plan => {
      const { records, stuck, halves, links } = build(plan);
      fc.pre(halves.length > 0);
      const burst = halves[plan.burst % halves.length];
      const trace = await traceAt(records, burst.xy, { stuck });
      const listed = codes(trace.valves);
      listedInAll += listed.length;

      const smallest = reachable(links, burst, code => !stuck.includes(code));
      const sealed = reachable(links, burst, code => listed.includes(code));
      expect(sealed.size).toBe(smallest.size);
      expect(lineCodes(trace)).toEqual([...new Set(codes([...sealed]))].sort());
      expect(listed.filter(code => stuck.includes(code))).toEqual([]);
      for (const open of listed) {
        const leaking = reachable(
          links,
          burst,
          code => code !== open && listed.includes(code),
        );
        expect(leaking.size).toBeGreaterThan(sealed.size);
      }
      expect(trace.doubts.filter(({ kind }) => kind !== 'sharedValve')).toEqual(
        [],
      );
    }),
    { seed: 20270106, numRuns: 500 },
  );
  expect(listedInAll).toBeGreaterThan(1_000);
}, 60_000);

test('the dry lines are those that a source reaches before the closure and not after', async () => {
  const wellPlans = fc.array(
    fc.record({ half: fc.nat(), stopped: chance(2) }),
    {
      minLength: 1,
      maxLength: 3,
    },
  );
  const seen = { someDry: 0, noneDry: 0, noSource: 0 };
  await fc.assert(
    fc.asyncProperty(plans, wellPlans, async (plan, wells) => {
      const { records, stuck, halves, links } = build(plan);
      fc.pre(halves.length > 0);
      const halfAt = n => halves[n % halves.length];
      const burst = halfAt(plan.burst);
      records.push(
        ...wells.map(({ half, stopped }, n) =>
          well(`W-${n}`, halfAt(half).xy, {
            status: stopped ? 'stopped' : 'running',
          }),
        ),
      );
      const listed = codes(
        (await traceAt(records, burst.xy, { stuck })).valves,
      );
      const dry = await dryAt(records, burst.xy, { stuck });

      const fedWithout = shut =>
        new Set(
          wells
            .filter(({ stopped }) => !stopped)
            .flatMap(({ half }) => [
              ...reachable(links, halfAt(half), code => shut.includes(code)),
            ]),
        );
      if (!fedWithout([]).has(burst)) {
        seen.noSource++;
        expect(dry).toEqual({ outcome: 'noSource' });
        return;
      }
      const closed = codes(records.filter(({ status }) => status === 'closed'));
      const section = reachable(links, burst, code => listed.includes(code));
      const after = fedWithout([...closed, ...listed]);
      const lost = [...fedWithout(closed)].filter(
        half => !after.has(half) && !section.has(half),
      );
      seen[lost.length > 0 ? 'someDry' : 'noneDry']++;
      expect(lineCodes(dry)).toEqual([...new Set(codes(lost))].sort());
      expect(Math.round(dry.metres / (BLOCK / 2))).toBe(lost.length);
    }),
    { seed: 20270109, numRuns: 500 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
}, 60_000);
