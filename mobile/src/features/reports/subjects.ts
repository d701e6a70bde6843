import { subjectKeyOf } from '@waterops/domain';
import type { Asset, Point, Report, WaterLine } from '@waterops/domain';
import { LIST, queryList, readShown } from '../../services/database';
import type { LocalDatabase, Shown } from '../../services/database';

/** What a report is about. */
export type Subject = Shown<Asset> | Shown<WaterLine>;

type Naming = Partial<Pick<Report, 'assetId' | 'lineId'>>;

export function isAsset(subject: Subject): subject is Shown<Asset> {
  return 'type' in subject;
}

export type Spot = Point & { lineId: string };

/** A report's place on a line, if it is about one. */
export function spotOf({
  lineId,
  lat,
  lng,
}: Partial<Pick<Report, keyof Spot>>): Spot | undefined {
  return lineId && typeof lat === 'number' && typeof lng === 'number'
    ? { lineId, lat, lng }
    : undefined;
}

export async function readSubject(
  db: LocalDatabase,
  report: Naming,
): Promise<Subject | null> {
  const [collection, id] = subjectKeyOf(report);
  const [subject] = await readShown(db, collection, 'WHERE id = ?', [id ?? '']);
  return subject ?? null;
}

/** The code is missing while the asset or line has yet to arrive. */
export async function withSubjectCodes<Row extends Naming>(
  db: LocalDatabase,
  reports: readonly Row[],
): Promise<(Row & { subjectCode: string | undefined })[]> {
  const codesIn = (
    view: string,
    field: keyof Naming,
  ): Promise<Pick<Subject, 'id' | 'code'>[]> =>
    queryList(
      db,
      `SELECT id, code FROM ${view} WHERE id IN ${LIST}`,
      new Set(reports.flatMap(report => report[field] ?? [])),
    );
  const found = await Promise.all([
    codesIn('shownAssets', 'assetId'),
    codesIn('shownWaterLines', 'lineId'),
  ]);
  const codes = new Map<unknown, string>(
    found.flat().map(({ id, code }) => [id, code]),
  );
  return reports.map(report => ({
    ...report,
    subjectCode: codes.get(subjectKeyOf(report)[1]),
  }));
}
