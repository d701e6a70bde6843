import { lengthInMetres, traceLimits, traceSection } from '../../src';
import {
  codes,
  grid,
  inlet,
  line,
  lineCodes,
  place,
  sourceOf,
  traceAt,
  valve,
  well,
} from './network';

async function answer(records, xy, options) {
  const trace = await traceAt(records, xy, options);
  return {
    valves: codes(trace.valves),
    lines: lineCodes(trace),
    wells: codes(trace.wells),
    doubts: trace.doubts.map(({ kind, code, otherCode }) =>
      [kind, ...[code, otherCode].filter(Boolean).sort()].join(' '),
    ),
  };
}

const plain = (valves, lines, more = {}) => ({
  valves,
  lines,
  wells: [],
  doubts: [],
  ...more,
});

/** Runs east through the origin, with a valve 60 m to its west and one 100 m to its east. */
const main = [
  line('MAIN', [-300, 0], [300, 0]),
  valve('E', [100, 0]),
  valve('W', [-60, 0]),
];
const branchFrom = y => [
  line('BRANCH', [20, y], [20, 200]),
  valve('N', [20, 150]),
];

describe('connections', () => {
  test('the section runs from valve to valve, nearest first', async () => {
    const trace = await traceAt(main, [0, 8]);
    expect(codes(trace.valves)).toEqual(['W', 'E']);
    expect(trace.at.lat).toBeCloseTo(place([0, 0]).lat, 9);
    expect(trace.stretches).toHaveLength(1);
    expect(lengthInMetres(trace.stretches[0].points)).toBeCloseTo(160, 2);
  });

  test.each([0, 0.49, -0.49])(
    'an end %d m from the middle of a line joins it, seen from either',
    async y => {
      const records = [...main, ...branchFrom(y)];
      expect(await answer(records, [0, 0])).toEqual(
        plain(['W', 'E', 'N'], ['BRANCH', 'MAIN']),
      );
      expect(await answer(records, [20, 100])).toEqual(
        plain(['N', 'E', 'W'], ['BRANCH', 'MAIN']),
      );
    },
  );

  test('lines that cross do not join, even at a vertex of one', async () => {
    const crossing = line('OVER', [20, -50], [20, 0], [20, 50]);
    expect(await answer([...main, crossing], [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN']),
    );
    expect(
      await answer([...main, crossing], [20, 0], { lineId: 'OVER' }),
    ).toEqual(plain([], ['OVER']));
  });

  test.each([
    [20, 0, true],
    [20, 0.04, true],
    [124.99, 0.04, true],
    [20, 0.06, false],
  ])(
    'lines with vertices at %d m and %d m further on join: %s',
    async (x, apart, joins) => {
      const records = [
        line('MAIN', [-300, 0], [x, 0], [300, 0]),
        line('CROSS', [x, -90], [x + apart, 0], [x, 90]),
        valve('N', [x, 50]),
      ];
      expect(await answer(records, [0, 0])).toEqual(
        joins ? plain(['N'], ['CROSS', 'MAIN']) : plain([], ['MAIN']),
      );
    },
  );

  test('retired records are ignored', async () => {
    const retired = [
      valve('OLD', [10, 0]),
      well('DRY', [5, 0]),
      ...branchFrom(0),
    ].map(record => ({ ...record, retired: true }));
    expect(await answer([...main, ...retired], [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN']),
    );
  });

  test('a ring joins itself, and its only valve has the section on both sides', async () => {
    const ring = [
      line('RING', [0, 0], [100, 0], [100, 100], [0, 100], [0, 0]),
      valve('A', [100, 50]),
    ];
    expect(await answer(ring, [50, 0])).toEqual(plain([], ['RING']));
    expect(
      (await answer([...ring, valve('B', [50, 100])], [50, 0])).valves,
    ).toEqual(['A', 'B']);
  });

  test('a valve with a bypass is not listed', async () => {
    const bypass = line('BYPASS', [90, 0], [90, 10], [110, 10], [110, 0]);
    expect(
      await answer([...main, bypass, valve('FAR', [200, 0])], [0, 0]),
    ).toEqual(plain(['W', 'FAR'], ['BYPASS', 'MAIN']));
  });

  test('repeated points and lines of no length change nothing', async () => {
    const records = [
      line(
        'MAIN',
        [-300, 0],
        [-300, 0],
        [-60, 0],
        [-60, 0],
        [0, 0],
        [0, 0],
        [300, 0],
        [300, 0],
      ),
      line('DOT', [30, 0], [30, 0]),
      ...main.slice(1),
    ];
    expect(await answer(records, [0, 0])).toEqual(
      plain(['W', 'E'], ['DOT', 'MAIN']),
    );
  });

  test('wells count only on the section', async () => {
    const wells = [
      well('IN', [40, 0.3]),
      well('BEYOND', [102, 0]),
      well('AWAY', [0, 50]),
    ];
    expect(await answer([...main, ...wells], [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN'], { wells: ['IN'] }),
    );
  });
});

describe('valves', () => {
  test.each([[[20, 0]], [[20.4, 0]], [[20, 0.4]], [[19.7, -0.3]]])(
    'one on a junction, at %j, cuts every arm',
    async xy => {
      const records = [...main, ...branchFrom(0), valve('J', xy)];
      expect(await answer(records, [0, 0])).toEqual(
        plain(['J', 'W'], ['MAIN']),
      );
      expect(await answer(records, [40, 0])).toEqual(
        plain(['J', 'E'], ['MAIN']),
      );
      expect(await answer(records, [20, 40])).toEqual(
        plain(['J', 'N'], ['BRANCH']),
      );
    },
  );

  test('three just off a junction each cut their own arm, and raise no doubt', async () => {
    const records = [
      ...main,
      ...branchFrom(0),
      valve('A', [18.8, 0]),
      valve('B', [21.2, 0]),
      valve('C', [20, 1.2]),
    ];
    expect(await answer(records, [0, 0])).toEqual(plain(['A', 'W'], ['MAIN']));
    expect(await answer(records, [20, 40])).toEqual(
      plain(['C', 'N'], ['BRANCH']),
    );
  });

  test('one where two lines meet parts them, and one at a dead end is not needed', async () => {
    const records = [
      line('A', [0, 0], [50, 0]),
      line('B', [50.2, 0], [100, 0]),
      valve('MEET', [50, 0]),
      valve('END', [0, 0]),
    ];
    expect(await answer(records, [20, 0])).toEqual(plain(['MEET'], ['A']));
  });

  test('of two in a row the first is listed, and the second is marked only if it is very close', async () => {
    expect(await answer([...main, valve('E2', [102, 0])], [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN']),
    );
    const tight = [...main, valve('E2', [100.3, 0])];
    expect(await answer(tight, [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN'], { doubts: ['nearValve E2'] }),
    );
    expect((await answer(tight, [200, 0])).valves).toEqual(['E2']);
  });

  test('two whose order cannot be told are both listed', async () => {
    expect(
      (await answer([...main, valve('E2', [100, 0])], [0, 0])).valves,
    ).toEqual(['W', 'E', 'E2']);
    const eitherSide = [
      ...main,
      ...branchFrom(0),
      valve('A', [19.7, 0]),
      valve('B', [20.4, 0]),
    ];
    expect((await answer(eitherSide, [20, 40])).valves).toEqual([
      'A',
      'B',
      'N',
    ]);
  });

  test('a burst on a valve is isolated from both sides', async () => {
    const trace = await traceAt([...main, valve('BURST', [0.2, 0])], [0, 0]);
    expect(codes(trace.valves)).toEqual(['W', 'E']);
    expect(codes(trace.valvesAtBreak)).toEqual(['BURST']);
    expect(trace.doubts).toEqual([]);
  });

  test('the trace passes a stuck valve into every arm, and not into a line that crosses there', async () => {
    const records = [
      ...main,
      ...branchFrom(0),
      valve('J', [20, 0]),
      line('OVER', [-60, -50], [-60, 50]),
    ];
    expect(await answer(records, [0, 0], { stuck: ['J', 'W'] })).toEqual(
      plain(['E', 'N'], ['BRANCH', 'MAIN']),
    );
  });
});

describe('valves that stop no water', () => {
  test.each(['air', 'washout', 'check', 'control', 'other'])(
    'one of kind %s bounds nothing, and raises no doubt',
    async kind => {
      const others = [
        valve('ON', [30, 0], { kind, status: 'closed' }),
        valve('BURST', [0, 0], { kind }),
        valve('BESIDE', [-20, 2], { kind }),
      ];
      const trace = await traceAt([...main, ...others], [0, 0]);
      expect(codes(trace.valves)).toEqual(['W', 'E']);
      expect([trace.doubts, trace.valvesAtBreak]).toEqual([[], []]);
    },
  );

  test.each([
    ['ok', 'open', false],
    ['stiff', 'open', false],
    ['seized', 'open', true],
    ['seized', 'closed', false],
    ['not_found', 'unknown', true],
    ['not_found', 'closed', false],
    ['passing', 'open', true],
    ['passing', 'closed', true],
  ])(
    'one found %s that is %s is passed: %s',
    async (condition, status, isPassed) => {
      const checked = [30, 200].map(x =>
        valve(`AT-${x}`, [x, 0], { condition, status }),
      );
      const trace = await traceAt([...main, ...checked], [0, 0]);
      expect([codes(trace.valves), codes(trace.passedValves)]).toEqual(
        isPassed ? [['W', 'E'], ['AT-30']] : [['AT-30', 'W'], []],
      );
    },
  );
});

describe('inlets', () => {
  const feed = inlet('FEED', [20, 0], [20, 200]);
  const inletsAndValves = async (records, xy = [0, 0]) => {
    const trace = await traceAt([...main, ...records], xy);
    return [codes(trace.inlets), codes(trace.valves)];
  };

  test('one that no valve shuts out is named, with where its water enters', async () => {
    const { inlets } = await traceAt([...main, feed], [0, 0]);
    expect(codes(inlets)).toEqual(['FEED']);
    expect(inlets[0].at.lat).toBeCloseTo(place([20, 200]).lat, 7);
  });

  test('a valve on it shuts it out, also at its very end, but not for a burst before the valve', async () => {
    for (const y of [150, 200]) {
      expect(await inletsAndValves([feed, valve('IN', [20, y])])).toEqual([
        [],
        ['W', 'E', 'IN'],
      ]);
    }
    expect(
      await inletsAndValves([feed, valve('IN', [20, 150])], [20, 170]),
    ).toEqual([['FEED'], ['IN']]);
  });
});

describe('doubts', () => {
  test.each([0.51, 2.9, -1])(
    'an end %d m from a line is marked, seen from either',
    async y => {
      const records = [...main, ...branchFrom(y)];
      const doubts = ['gap BRANCH MAIN'];
      expect(await answer(records, [0, 0])).toEqual(
        plain(['W', 'E'], ['MAIN'], { doubts }),
      );
      expect(await answer(records, [20, 100])).toEqual(
        plain(['N'], ['BRANCH'], { doubts }),
      );
    },
  );

  test('two ends that face each other are one gap, also with a valve between them', async () => {
    const records = [
      line('A', [0, 0], [50, 0]),
      line('B', [50.9, 0], [100, 0]),
      valve('V', [50.45, 0]),
    ];
    expect(await answer(records, [20, 0])).toEqual(
      plain([], ['A'], { doubts: ['gap A B'] }),
    );
  });

  test('a gap that is wide, or away from the section, is not marked', async () => {
    expect(
      (await answer([...main, ...branchFrom(3.1)], [0, 0])).doubts,
    ).toEqual([]);
    expect(
      (await answer([...main, ...branchFrom(1)], [200, 0])).doubts,
    ).toEqual([]);
  });

  test('a short connector to a valve is no gap', async () => {
    const records = [
      ...main,
      line('STUB', [20, 0], [20, 1.5]),
      ...branchFrom(1.5),
      valve('S', [20, 1.5]),
    ];
    expect(await answer(records, [0, 0])).toEqual(
      plain(['S', 'W', 'E'], ['MAIN', 'STUB']),
    );
  });

  test('a valve or a well beside the section is marked, and cuts nothing', async () => {
    const records = [
      ...main,
      valve('OFF', [10, 0.51]),
      well('PUMP', [30, -2]),
      valve('FAR', [40, 3.1]),
    ];
    expect(await answer(records, [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN'], {
        doubts: ['nearValve OFF', 'nearWell PUMP'],
      }),
    );
  });

  test('a valve on a line that was drawn twice cuts both, and is marked', async () => {
    const records = [...main, line('TWIN', [300, 0], [-300, 0])];
    expect(await answer(records, [0, 0])).toEqual(
      plain(['W', 'E'], ['MAIN'], {
        doubts: ['sharedValve W', 'sharedValve E'],
      }),
    );
  });
});

describe('cost and limits', () => {
  test('far from any line there is no trace', async () => {
    expect(
      (await traceAt(main, [0, traceLimits.searchMetres - 1])).outcome,
    ).toBe('traced');
    expect(await traceAt(main, [0, traceLimits.searchMetres + 1])).toEqual({
      outcome: 'noLine',
    });
  });

  test('a larger city is no more to read', async () => {
    const suppliedIn = async side => {
      const source = sourceOf([
        ...grid(side, 100),
        valve('A', [500, 500]),
        valve('B', [600, 500]),
      ]);
      const trace = await traceSection(source, { at: place([550, 500]) });
      expect(codes(trace.valves).sort()).toEqual(['A', 'B']);
      return source.supplied.size;
    };
    expect(await suppliedIn(100)).toBe(await suppliedIn(12));
  });

  test('a winding line of 10,000 points is cut and joined along its length', async () => {
    const path = Array.from({ length: 10_000 }, (_, n) => [
      n,
      40 * Math.sin(n / 200),
    ]);
    const records = [
      line('LONG', ...path),
      line('TEE', path[7_000], [7_000, 500]),
      valve('A', path[1_000]),
      valve('B', path[9_500]),
      valve('C', [7_000, 300]),
    ];
    expect(await answer(records, path[2_000])).toEqual(
      plain(['A', 'C', 'B'], ['LONG', 'TEE']),
    );
  });

  test('a network with no valves is traced whole, up to the limit', async () => {
    const small = await traceAt(grid(10, 30), [10, 0]);
    expect([small.valves, small.stretches.length]).toEqual([[], 200]);
    expect(await traceAt(grid(51, 30), [10, 0])).toEqual({
      outcome: 'tooLarge',
    });
  });

  test('a line to the other side of the earth is refused before it is followed', async () => {
    const stray = line('STRAY', [20, 0], [0, 0]);
    stray.points[1] = { lat: 0, lng: 0 };
    expect(await traceAt([...main, stray], [-20, 0])).toEqual({
      outcome: 'tooLarge',
    });
    expect((await answer([...main, stray], [200, 0])).valves).toEqual(['E']);
  });
});
