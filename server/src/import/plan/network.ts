import { lengthInMetres, traceLimits } from '@waterops/domain';
import type { AssetType } from '@waterops/domain';
import type { SourceRow } from '../readers/source';
import type { Entry } from '../rows/interpret';
import type { Job, Plan } from './plan';
import { planRecords } from './records';

const codeStems = { valve: 'V-', well: 'W-', line: 'L-' };

function codeStemOf({ options }: Job, type: Entry['type']): string {
  return options.codePrefix?.toUpperCase() || codeStems[type];
}

export function planLines(job: Job): Promise<Plan> {
  return planRecords(job, {
    collection: 'waterLines',
    codeStem: codeStemOf(job, 'line'),
    entriesOf: row => job.interpreter.lines(row),
  });
}

/** A model's pipes stop at each end of a valve's link, so without a line there the valve would be on none. */
function planLinks(
  job: Job,
  type: AssetType,
  zonesByRow: Map<SourceRow, string | undefined>,
): Promise<Plan> {
  return planRecords(
    { ...job, rows: [...zonesByRow.keys()], identities: undefined },
    {
      collection: 'waterLines',
      codeStem: 'LINK-',
      entriesOf(row) {
        const { key, code, zone, link, fields } = job.interpreter.asset(
          row,
          type,
        );
        return [
          {
            type: 'line',
            key: `link:${key ?? code}`,
            zone: zone ?? zonesByRow.get(row),
            points: link!,
            fields: { diameterMm: fields.diameterMm },
          },
        ];
      },
    },
  );
}

export async function planAssets(job: Job, assumed: AssetType): Promise<Plan> {
  const linkZones = new Map<SourceRow, string | undefined>();
  let unkinded = 0;
  const assets = await planRecords(job, {
    collection: 'assets',
    codeStem: codeStemOf(job, assumed),
    entriesOf: row => [job.interpreter.asset(row, assumed)],
    onValid(row, { type, link, fields }, match) {
      unkinded += Number(type === 'valve' && !match && !fields.kind);
      if (link && lengthInMetres(link) > traceLimits.joinMetres) {
        linkZones.set(row, match?.record.zoneId);
      }
    },
  });
  if (unkinded > 0) {
    assets.notes.push(
      `New valves with no kind, which count as shut-off valves: ${unkinded}. If a column says their kind, give --map kind=COLUMN.`,
    );
  }
  if (linkZones.size === 0) {
    return assets;
  }
  const links = await planLinks(job, assumed, linkZones);
  return {
    ...assets,
    invalid: [...assets.invalid, ...links.invalid],
    differences: [...assets.differences, ...links.differences],
    notes: [
      ...assets.notes,
      `Rows drawn as links also become short lines: ${links.added} new, ${links.changed} redrawn.`,
    ],
    async write(writer) {
      await assets.write?.(writer);
      await links.write?.(writer);
    },
  };
}
