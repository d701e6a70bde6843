import type { Position } from '@waterops/domain';
import { quoted } from '../problems';
import { FileProblem } from '../readers/source';
import type { SourceRow } from '../readers/source';
import { rounded } from '../rows/shapes';
import { CRS_ADVICE } from './crs';
import { outputLines } from './run';
import { knownShifts } from './shifts';

const ROWS_A_WRITE = 1_000;

/** The geometry's own arrays, so that they can be changed in place. */
function positionsIn(value: unknown, found: Position[] = []): Position[] {
  if (!Array.isArray(value)) {
    const { coordinates, geometries } = Object(value);
    return value ? positionsIn([coordinates, geometries], found) : found;
  }
  if (Number.isFinite(value[0]) && Number.isFinite(value[1])) {
    found.push(value as Position);
  } else {
    value.forEach(member => positionsIn(member, found));
  }
  return found;
}

function* asText(rows: readonly SourceRow[]): Generator<string> {
  for (let start = 0; start < rows.length; start += ROWS_A_WRITE) {
    const some = rows.slice(start, start + ROWS_A_WRITE);
    yield positionsIn(some.map(row => row.geometry))
      .map(([x, y]) => `${x} ${y}\n`)
      .join('');
  }
}

function* eachPosition(
  rows: readonly SourceRow[],
): Generator<[SourceRow, Position]> {
  for (const row of rows) {
    for (const position of positionsIn(row.geometry)) {
      yield [row, position];
    }
  }
}

/**
 * Turns the rows' geometries into longitude and latitude. PROJ picks the best shift
 * for each point, so a valve and its line land together though they come in two files.
 */
export async function reproject(
  rows: readonly SourceRow[],
  crs: string,
): Promise<void> {
  const name = quoted(/"(.*?)"/.exec(crs)?.[1] ?? crs);
  const shifts = await knownShifts(crs);
  if (shifts.length === 0) {
    throw new FileProblem(
      `The coordinate system ${name} has a datum with no known shift to WGS 84, so everything could land hundreds of metres off. ${CRS_ADVICE}`,
    );
  }

  function faultOf([x, y]: Position, place: Position): string | undefined {
    if (shifts[0].isGrid && Math.abs(x) <= 180 && Math.abs(y) <= 180) {
      return `x ${x}, y ${y} is too small for ${name}. If these are degrees, give --crs EPSG:4326`;
    }
    if (!place.every(Number.isFinite)) {
      return `x ${x}, y ${y} is not on the earth in ${name}. Check --crs`;
    }
    return shifts.some(shift => shift.covers(place))
      ? undefined
      : `x ${x}, y ${y} lies where the datum of ${name} has no known shift to WGS 84. Check --crs and that x and y are not swapped, or save the file as EPSG:4326 in a GIS`;
  }

  const positions = eachPosition(rows);
  const answers = outputLines(
    'gdaltransform',
    ['-s_srs', crs, '-t_srs', 'EPSG:4326', '-output_xy'],
    { input: asText(rows) },
  );
  for await (const lines of answers) {
    for (const line of lines) {
      const [row, position] = positions.next().value;
      const place = rounded(line.split(' ').map(Number));
      const fault = faultOf(position, place);
      if (fault) {
        row.fault ??= fault;
      }
      [position[0], position[1]] = place;
    }
  }
  if (!positions.next().done) {
    throw new Error('GDAL stopped before it had converted every position.');
  }
}
