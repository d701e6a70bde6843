import { lengthInMetres, traceLimits } from '@waterops/domain';
import type { AssetType } from '@waterops/domain';
import type { SourceRow } from '../readers/source';
import type { Entry } from '../rows/interpret';
import type { Match } from './candidates';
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

/** What a link takes from its valve's record. */
type LinkOwner = Pick<Entry, 'zone' | 'formerKey'>;

const linkKey = (name: string | null | undefined): string => `link:${name}`;

/** A link is known by its valve's key, so it must follow a change of that. */
function formerLinkKey({ key }: Entry, match?: Match): string | undefined {
  const { imported } = match ?? {};
  if (!key || key === imported?.key) {
    return undefined;
  }
  return imported ? linkKey(imported.key ?? imported.code) : '';
}

/** A model's pipes stop at each end of a valve's link, so without a line there the valve would be on none. */
function planLinks(
  job: Job,
  type: AssetType,
  owners: Map<SourceRow, LinkOwner>,
): Promise<Plan> {
  return planRecords(
    { ...job, rows: [...owners.keys()], identities: undefined },
    {
      collection: 'waterLines',
      codeStem: 'LINK-',
      entriesOf(row) {
        const { key, code, zone, link, fields } = job.interpreter.asset(
          row,
          type,
        );
        const owner = owners.get(row)!;
        return [
          {
            type: 'line',
            key: linkKey(key ?? code),
            formerKey: owner.formerKey,
            zone: zone ?? owner.zone,
            points: link!,
            fields: { diameterMm: fields.diameterMm },
          },
        ];
      },
    },
  );
}

export async function planAssets(job: Job, assumed: AssetType): Promise<Plan> {
  const linkOwners = new Map<SourceRow, LinkOwner>();
  let unkinded = 0;
  const assets = await planRecords(job, {
    collection: 'assets',
    codeStem: codeStemOf(job, assumed),
    entriesOf: row => [job.interpreter.asset(row, assumed)],
    onValid(row, entry, match) {
      const { type, link, fields } = entry;
      unkinded += Number(type === 'valve' && !match && !fields.kind);
      if (link && lengthInMetres(link) > traceLimits.joinMetres) {
        const formerKey = formerLinkKey(entry, match);
        // A retired valve keeps its key, and so must its link.
        if (!(formerKey && match?.record.retired)) {
          linkOwners.set(row, { zone: match?.record.zoneId, formerKey });
        }
      }
    },
  });
  if (unkinded > 0) {
    assets.notes.push(
      `New valves with no kind, which count as shut-off valves: ${unkinded}. If a column says their kind, give --map kind=COLUMN.`,
    );
  }
  if (linkOwners.size === 0) {
    return assets;
  }
  const links = await planLinks(job, assumed, linkOwners);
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
