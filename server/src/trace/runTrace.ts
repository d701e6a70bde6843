import {
  metresBetween,
  traceDry,
  traceLimits,
  traceSection,
} from '@waterops/domain';
import type {
  Asset,
  Doubt,
  DryTrace,
  Point,
  Stretch,
  TracedSection,
} from '@waterops/domain';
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

const whyUnknown = {
  noSource:
    'no pipe leads from here to an inlet line or to a well that is not stopped',
  noLine: 'there is no line here',
  tooLarge: 'a line beyond the section is too long to follow',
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
  const { valves, valvesAtBreak, passedValves, inlets, wells, doubts } =
    section;
  return [
    ...(valves.length === 0 ? ['No valve bounds this section.'] : []),
    ...valvesAtBreak.map(
      ({ code }) =>
        `The burst is on valve ${code}, so both of its sides are isolated.`,
    ),
    ...passedValves.map(
      ({ code, condition, checkedAt }) =>
        `The trace goes past valve ${code}, whose last check (${checkedAt?.slice(0, 10)}) says "${condition?.replace('_', ' ')}".`,
    ),
    ...inlets.map(
      ({ code }) =>
        `Water enters the section by inlet ${code}, and no valve on the map stops it. Have it shut off upstream.`,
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

function codesOf(stretches: Stretch[]): string[] {
  return [...new Set(stretches.map(({ code }) => code))].sort();
}

function describeDry(dry: DryTrace): string {
  if (dry.outcome !== 'traced') {
    return `Cannot tell who else loses water: ${whyUnknown[dry.outcome]}.`;
  }
  return dry.stretches.length === 0
    ? 'No line beyond the section loses water.'
    : `Also without water (${Math.round(dry.metres)} m, in ${dry.zoneIds.join(', ')}): ${codesOf(dry.stretches).join(', ')}`;
}

/** Warnings go to standard error, so that the JSON stays as programs expect it. */
export async function runTrace(
  at: Point,
  format: 'json' | 'text',
): Promise<void> {
  const [trace, beyond] = await withStore(store =>
    store.read(async reader => {
      const network = storedNetwork(reader);
      return [
        await traceSection(network, { at }),
        await traceDry(network, { at }),
      ] as const;
    }),
  );
  if (trace.outcome !== 'traced') {
    throw new Error(failures[trace.outcome]);
  }
  const running = trace.wells.filter(({ status }) => status === 'running');
  const lines = codesOf(trace.stretches);
  if (format === 'json') {
    const [valves, wells] = [trace.valves, running].map(assets =>
      assets.map(({ code }) => code),
    );
    const own = new Set(lines);
    const dry =
      beyond.outcome === 'traced'
        ? codesOf(beyond.stretches).filter(code => !own.has(code))
        : null;
    print(JSON.stringify({ valves, wells, lines, dry }));
  } else {
    print(`Burst on line ${trace.lineCode}`);
    printAssets('Valves to close, nearest first', trace.valves, trace.at);
    printAssets('Wells to stop', running, trace.at);
    print(`\nLines in the section: ${lines.join(', ')}`);
    print(describeDry(beyond));
    print("This is advice from the map's geometry. Check it on site.");
  }
  warningsOf(trace).forEach(warning => console.error(`warning: ${warning}`));
}
