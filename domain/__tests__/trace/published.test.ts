import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publicData } from '../../../scripts/public-data';
import {
  rulerAt,
  toPoint,
  toPosition,
  lengthInMetres,
  traceSection,
} from '../../src';
import { Survey } from '../../src/trace/survey';
import { codes, place, sourceOf } from './network';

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
        const { pipe } = (await survey.start()).ends.find(
          end => end.pipe.id === arc.id,
        );
        await survey.extendAlong([pipe]);
        pipe.joins.forEach(({ other }) => found.add(pair(pipe, other)));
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

    test('Narok: a trace from every line finishes', async () => {
      const lines = recordsOf('narok/pipeline.geojson', 'fid');
      const valves = recordsOf('narok/valve.geojson', 'fid').filter(
        ({ properties }) => !/air/i.test(properties.valvetype),
      );
      const source = sourceOf([...lines, ...valves]);
      expect(lines).toHaveLength(3_611);
      for (const line of lines) {
        const trace = await traceSection(source, {
          at: middleOf(line),
          lineId: line.id,
        });
        expect(codes(trace.stretches)).toContain(line.code);
      }
    }, 120_000);
  },
);
