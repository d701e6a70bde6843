import { faultKinds, findFaults, traceLimits } from '@waterops/domain';
import type { Fault, FaultKind } from '@waterops/domain';
import { stringify } from 'csv-stringify/sync';
import { print } from '../cli/output';
import { withStore } from '../cli/withStore';
import type { ExportFormat } from '../export/choices';
import { csvOptions } from '../export/exportRecords';
import { loadedNetwork } from './loadedNetwork';

const columns = [
  'kind',
  'code',
  'otherCode',
  'metres',
  'lines',
  'lat',
  'lng',
  'description',
] as const;

type Row = Record<(typeof columns)[number], string | number | null>;

const rounded = (value: number, decimals: number): number =>
  Number(value.toFixed(decimals));

function offLine(type: string, { code, otherCode, metres }: Fault): string {
  return otherCode
    ? `${type} ${code} is on no line. Line ${otherCode} is ${metres} m away.`
    : `${type} ${code} is on no line, and none is near.`;
}

function atOnePlace(types: string, { code, otherCode, metres }: Fault): string {
  return `${types} ${code} and ${otherCode} are ${metres} m apart and may be one drawn twice.`;
}

const descriptions: Record<FaultKind, (fault: Fault) => string> = {
  stray_point: ({ code }) =>
    `Line ${code} is too long to follow. One of its points is probably misplaced.`,
  near_miss: ({ code, otherCode, metres }) =>
    `Line ${code} ends ${metres} m from line ${otherCode} without joining it.`,
  valve_off_line: fault => offLine('Valve', fault),
  well_off_line: fault => offLine('Well', fault),
  valve_on_crossing: ({ code }) =>
    `Valve ${code} lies on lines that do not join there, and can stop only one.`,
  valves_at_one_place: fault => atOnePlace('Valves', fault),
  wells_at_one_place: fault => atOnePlace('Wells', fault),
  drawn_twice: ({ code, otherCode, metres }) =>
    `Lines ${code} and ${otherCode} lie on each other for ${metres} m.`,
  island: ({ code }) =>
    `Line ${code} and those joined to it reach neither the main network nor a source.`,
  unbounded_section: ({ code, lines = 0 }) =>
    lines > traceLimits.lines
      ? `No valves bound the section around line ${code} within ${traceLimits.lines} lines.`
      : `No valve bounds the section around line ${code}.`,
};

function rowOf(fault: Fault): Row {
  const { kind, code, otherCode = null, lines = null, at } = fault;
  const metres =
    fault.metres && rounded(fault.metres, fault.metres < 10 ? 2 : 0);
  return {
    kind,
    code,
    otherCode,
    metres: metres ?? null,
    lines,
    lat: rounded(at.lat, 7),
    lng: rounded(at.lng, 7),
    description: descriptions[kind]({ ...fault, metres }),
  };
}

const encoders: Record<ExportFormat, (rows: Row[]) => string> = {
  csv: rows =>
    stringify(rows, {
      ...csvOptions,
      columns,
      header: true,
      record_delimiter: 'unix',
      eof: false,
    }),
  geojson: rows =>
    JSON.stringify({
      type: 'FeatureCollection',
      features: rows.map(({ lat, lng, ...properties }) => ({
        type: 'Feature',
        properties,
        geometry: { type: 'Point', coordinates: [lng, lat] },
      })),
    }),
};

function summaryOf(faults: Fault[]): string {
  const counts = faultKinds.flatMap(kind => {
    const count = faults.filter(fault => fault.kind === kind).length;
    return count > 0 ? `${count} ${kind}` : [];
  });
  return counts.length > 0
    ? `Faults: ${counts.join(', ')}.`
    : 'No faults found.';
}

/** The counts go to standard error, so that the list can be saved as a file. */
export async function runCheck(format: ExportFormat): Promise<void> {
  const network = await withStore(store => store.read(loadedNetwork));
  const faults = await findFaults(network);
  print(encoders[format](faults.map(rowOf)));
  console.error(summaryOf(faults));
}
