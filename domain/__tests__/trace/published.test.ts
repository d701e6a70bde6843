import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publicData } from '../../../scripts/public-data';
import {
  findFaults,
  rulerAt,
  toPoint,
  toPosition,
  lengthInMetres,
  traceDry,
  traceSection,
} from '../../src';
import { Survey } from '../../src/trace/survey';
import { codes, lineCodes, place, sourceOf } from './network';

const read = file => JSON.parse(readFileSync(join(publicData, file), 'utf8'));

/** Each part of a line becomes a line, as in an import. */
function recordsOf(file, codeField, pointOf = toPoint) {
  return read(file).features.flatMap(({ properties, geometry }) => {
    const code = String(properties[codeField]);
    const record = { id: code, code, properties, retired: false };
    if (geometry?.type === 'Point') {
      return { ...record, type: 'valve', ...pointOf(geometry.coordinates) };
    }
    const parts =
      geometry?.type === 'LineString'
        ? [geometry.coordinates]
        : (geometry?.coordinates ?? []);
    return parts
      .filter(part => part.length > 1)
      .map((part, n) => ({
        ...record,
        id: `${code}/${n}`,
        points: part.map(pointOf),
      }));
  });
}

const narokKinds = { 'Air Valve': 'air' };

function middleOf({ points }) {
  return toPoint(
    rulerAt(points[0]).along(
      points.map(toPosition),
      lengthInMetres(points) / 2,
    ),
  );
}

(existsSync(publicData) ? describe : describe.skip)(
  'published networks',
  () => {
    test('Net3: a break in each of the 119 lines needs the valves that WNTR gives', async () => {
      const source = sourceOf([
        ...recordsOf('net3/lines.geojson', 'code'),
        ...recordsOf('net3/valves.geojson', 'code'),
      ]);
      const cases = read('net3/expected.json');
      expect(cases).toHaveLength(119);
      for (const { line, lat, lng, valves } of cases) {
        const trace = await traceSection(source, { at: { lat, lng } });
        expect([trace.lineCode, codes(trace.valves).sort()]).toEqual([
          line,
          [...valves].sort(),
        ]);
      }
    }, 120_000);

    test('Net3: each break leaves dry the lines that its segments give', async () => {
      const source = sourceOf([
        ...recordsOf('net3/lines.geojson', 'code'),
        ...recordsOf('net3/valves.geojson', 'code'),
        ...recordsOf('net3/wells.geojson', 'code').map(well => ({
          ...well,
          type: 'well',
        })),
      ]);
      const found = {};
      for (const { line, lat, lng } of read('net3/expected.json')) {
        const own = lineCodes(await traceSection(source, { at: { lat, lng } }));
        const dry = await traceDry(source, { at: { lat, lng } });
        found[line] = lineCodes(dry).filter(code => !own.includes(code));
      }
      const expected = read('net3/dry.json');
      Object.values(expected).forEach(lines => lines.sort());
      expect(found).toEqual(expected);
    }, 120_000);

    test('Giswater: the joins found are those of its nodes', async () => {
      // Its coordinates are metres already.
      const arcs = recordsOf('giswater/arcs.geojson', 'arc_id', ([x, y]) =>
        place([x - 419_000, y - 4_577_000]),
      );
      const source = sourceOf(arcs);
      const pair = (a, b) => [a.code, b.code].sort().join(' ');
      const found = new Set();
      for (const arc of arcs) {
        const survey = new Survey(source, arc.points[0]);
        const { pipe } = (await survey.squareAt([0, 0])).ends.find(
          end => end.pipe.id === arc.id,
        );
        await survey.extendAlong([pipe]);
        pipe.joins
          .filter(({ other }) => other.pipe !== pipe)
          .forEach(({ other }) => found.add(pair(pipe, other.pipe)));
      }
      const nodesOf = ({ properties }) =>
        [properties.node_1, properties.node_2].filter(Boolean);
      const stated = new Set(
        arcs.flatMap(a =>
          arcs
            .filter(
              b =>
                a !== b && nodesOf(a).some(node => nodesOf(b).includes(node)),
            )
            .map(b => pair(a, b)),
        ),
      );
      expect(stated.size).toBe(380);
      expect([...stated].filter(joined => !found.has(joined))).toEqual([]);

      // Four abandoned arcs still lie on the map, but name no nodes.
      const abandoned = arcs.filter(arc => nodesOf(arc).length === 0);
      expect(abandoned.map(({ properties }) => properties.state)).toEqual([
        '0',
        '0',
        '0',
        '0',
      ]);
      const extra = [...found].filter(joined => !stated.has(joined));
      expect(extra).toHaveLength(14);
      expect(
        extra.filter(
          joined =>
            !abandoned.some(({ code }) => joined.split(' ').includes(code)),
        ),
      ).toEqual([]);
    });

    test('Narok: its 28 pieces make 27 islands, and a trace agrees with each fault', async () => {
      const source = sourceOf([
        ...recordsOf('narok/pipeline.geojson', 'fid'),
        ...recordsOf('narok/valve.geojson', 'fid'),
      ]);
      const faults = await findFaults(source);
      const of = wanted => faults.filter(({ kind }) => kind === wanted);
      expect(of('island')).toHaveLength(27);
      const unbounded = of('unbounded_section');
      const justOff = of('valve_off_line').filter(({ metres }) => metres < 3);
      expect(Math.min(unbounded.length, justOff.length)).toBeGreaterThan(5);
      for (const { at } of unbounded) {
        expect((await traceSection(source, { at })).valves).toEqual([]);
      }
      for (const { at, code } of justOff) {
        expect(codes((await traceSection(source, { at })).doubts)).toContain(
          code,
        );
      }
    }, 60_000);

    test('Narok: a trace from every line finishes, and lists no air valve', async () => {
      const lines = recordsOf('narok/pipeline.geojson', 'fid');
      const valves = recordsOf('narok/valve.geojson', 'fid').map(valve => ({
        ...valve,
        kind: narokKinds[valve.properties.valvetype],
      }));
      const source = sourceOf([...lines, ...valves]);
      expect(lines).toHaveLength(3_611);
      expect(valves.filter(({ kind }) => kind === 'air')).toHaveLength(158);
      for (const line of lines) {
        const trace = await traceSection(source, {
          at: middleOf(line),
          lineId: line.id,
        });
        expect(codes(trace.stretches)).toContain(line.code);
        expect(codes(trace.valves.filter(({ kind }) => kind))).toEqual([]);
      }
    }, 120_000);
  },
);
