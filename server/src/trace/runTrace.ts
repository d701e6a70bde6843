import { metresBetween, traceLimits, traceSection } from '@waterops/domain';
import type { Asset, Doubt, Point, TracedSection } from '@waterops/domain';
import { print, printColumns } from '../cli/output';
import { withStore } from '../cli/withStore';
import { storedNetwork } from './storedNetwork';

type Section = TracedSection<Asset>;

const failures = {
  noLine: `There is no water line within ${traceLimits.searchMetres} m of that point. The order is latitude, longitude.`,
  tooLarge:
    `No valves bound this section within ${traceLimits.lines} lines or ${traceLimits.squares} map squares, so there is no answer. ` +
    'Valves may be missing from the map, or a line may have a stray point.',
};

function describeDoubt({ kind, code, otherCode, at }: Doubt): string {
  const fault = {
    gap: `Line ${code} ends close to line ${otherCode} without joining it`,
    nearValve: `Valve ${code} is near the section but not on it`,
    nearWell: `Well ${code} is near the section but not on it`,
    sharedValve: `Valve ${code} lies on lines that do not join, and may stop only one`,
  }[kind];
  return `${fault}, at ${at.lat.toFixed(6)},${at.lng.toFixed(6)}.`;
}

function warningsOf(section: Section): string[] {
  const { valves, valvesAtBreak, wells, doubts } = section;
  return [
    ...(valves.length === 0 ? ['No valve bounds this section.'] : []),
    ...valvesAtBreak.map(
      ({ code }) =>
        `The burst is on valve ${code}, so both of its sides are isolated.`,
    ),
    ...wells
      .filter(({ status }) => status === 'unknown')
      .map(({ code }) => `Well ${code} is in the section, and may be running.`),
    ...doubts.map(describeDoubt),
  ];
}

function printAssets(title: string, assets: Asset[], from: Point): void {
  if (assets.length > 0) {
    print(`\n${title}`);
    printColumns(
      assets.map(asset => [
        `  ${asset.code}`,
        `${Math.round(metresBetween(from, asset))} m`,
        asset.underMaintenance
          ? `${asset.status}, under maintenance`
          : asset.status,
        asset.name,
      ]),
    );
  }
}

/** Warnings go to standard error, so that the JSON stays as programs expect it. */
export async function runTrace(
  at: Point,
  format: 'json' | 'text',
): Promise<void> {
  const trace = await withStore(store =>
    store.read(reader => traceSection(storedNetwork(reader), { at })),
  );
  if (trace.outcome !== 'traced') {
    throw new Error(failures[trace.outcome]);
  }
  const running = trace.wells.filter(({ status }) => status === 'running');
  const lines = [...new Set(trace.stretches.map(({ code }) => code))].sort();
  if (format === 'json') {
    const [valves, wells] = [trace.valves, running].map(assets =>
      assets.map(({ code }) => code),
    );
    print(JSON.stringify({ valves, wells, lines }));
  } else {
    print(`Burst on line ${trace.lineCode}`);
    printAssets('Valves to close, nearest first', trace.valves, trace.at);
    printAssets('Wells to stop', running, trace.at);
    print(`\nLines in the section: ${lines.join(', ')}`);
    print("This is advice from the map's geometry. Check it on site.");
  }
  warningsOf(trace).forEach(warning => console.error(`warning: ${warning}`));
}
