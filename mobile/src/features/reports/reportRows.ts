import {
  limits,
  openReportStatuses,
  priorities,
  reportStatuses,
  searchWords,
} from '@waterops/domain';
import type { Report } from '@waterops/domain';
import { LIST, queryList, readShown } from '../../services/database';
import type { LocalDatabase, Shown } from '../../services/database';
import { OPEN_FROM } from '../../services/database/reportOrder';
import type { Sort } from '../desk';

export const reportTabs = ['open', 'mine', 'done'] as const;
export type ReportTab = (typeof reportTabs)[number];
export type ReportFilter = Partial<Record<keyof typeof filtered, string>>;
export type ReportSort = keyof typeof sortKeys;

export interface ReportQuery {
  tab: ReportTab;
  userId: string;
  search?: string;
  filter?: ReportFilter;
  /** Without one, and among equals, the order is `listOrder`. */
  sort?: Sort<ReportSort>;
}

/** Blank while the asset or line has yet to arrive. */
interface SubjectFacts {
  subjectCode: string | undefined;
  zoneId?: string;
}

export type ListedReport = Shown<Report> & SubjectFacts;

export interface ReportPage {
  reports: ListedReport[];
  /** How many rows come before the next page. */
  next: number | null;
}

type Condition = [sql: string, ...params: string[]];

const PAGE_SIZE = 40;
const BATCH_SIZE = 900;

const ofAsset = (column: string): string =>
  `(SELECT ${column} FROM shownAssets WHERE id = assetId)`;
const ofSubject = (column: string): string =>
  `COALESCE(${ofAsset(column)}, (SELECT ${column} FROM shownWaterLines WHERE id = lineId), '')`;

// The plus keeps the planner off the index on status, which would need a sort.
const filtered = {
  priority: 'priority',
  status: '+status',
  zoneId: ofSubject('zoneId'),
  assigneeId: 'assigneeId',
};

const sortKeys = {
  code: ofSubject('code'),
  title: 'searchText',
  zone: `(SELECT lower(name) FROM zones WHERE zones.id = ${ofSubject('zoneId')})`,
  priority: `instr('${priorities}', priority)`,
  status: `instr('${reportStatuses}', status)`,
  assignee: '(SELECT lower(fullName) FROM users WHERE id = assigneeId)',
  filed: 'createdAt',
  finished: `CASE WHEN listOrder < '${OPEN_FROM}' THEN listOrder END`,
};

function holding(word: string): Condition {
  const coded = (view: string): string =>
    `(SELECT id FROM ${view} WHERE instr(replace(code, '-', ''), upper(?)))`;
  // Only Latin letters and digits can be part of a code.
  return /^[a-z\d]+$/.test(word)
    ? [
        `(instr(searchText, ?) OR assetId IN ${coded('shownAssets')}
          OR lineId IN ${coded('shownWaterLines')})`,
        word,
        word,
        word,
      ]
    : ['instr(searchText, ?)', word];
}

function conditionsOf({
  tab,
  userId,
  search = '',
  filter = {},
}: ReportQuery): Condition[] {
  const tabs: Record<ReportTab, Condition> = {
    open: ['listOrder >= ?', OPEN_FROM],
    mine: ['? IN (createdBy, assigneeId)', userId],
    done: ['listOrder < ?', OPEN_FROM],
  };
  return [
    tabs[tab],
    ...Object.entries(filtered).flatMap(([field, column]): Condition[] => {
      const value = filter[field as keyof ReportFilter];
      return value ? [[`${column} = ?`, value]] : [];
    }),
    ...searchWords(search.slice(0, limits.titleMax)).map(holding),
  ];
}

/** Only ids are sorted, so that a sort never carries whole reports. */
async function readIds(
  db: LocalDatabase,
  query: ReportQuery,
  paging = '',
): Promise<string[]> {
  const { sort } = query;
  const conditions = conditionsOf(query);
  const rows = await db.query<{ id: string }>(
    `SELECT id, listOrder ${sort ? `, ${sortKeys[sort.by]} AS sortKey` : ''}
     FROM shownReports WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY ${sort ? `sortKey ${sort.order},` : ''} listOrder DESC, id DESC ${paging}`,
    conditions.flatMap(([, ...params]) => params),
  );
  return rows.map(row => row.id);
}

/** A report on an asset is given that asset's place. */
async function readListed(
  db: LocalDatabase,
  ids: string[],
): Promise<ListedReport[]> {
  const [reports, subjects] = await Promise.all([
    readShown(db, 'reports', `WHERE id IN (${ids.map(() => '?')})`, ids),
    queryList<SubjectFacts & Pick<Report, 'id' | 'lat' | 'lng'>>(
      db,
      `SELECT id, ${ofSubject('code')} AS subjectCode, ${ofSubject('zoneId')} AS zoneId,
         COALESCE(lat, ${ofAsset('lat')}) AS lat, COALESCE(lng, ${ofAsset('lng')}) AS lng
       FROM shownReports WHERE id IN ${LIST}`,
      ids,
    ),
  ]);
  const reportsById = new Map(reports.map(row => [row.id, row]));
  const subjectsById = new Map(subjects.map(row => [row.id, row]));
  return ids.flatMap(id => {
    const [report, subject] = [reportsById.get(id), subjectsById.get(id)];
    return report && subject ? { ...report, ...subject } : [];
  });
}

export async function readReportPage(
  db: LocalDatabase,
  query: ReportQuery,
  offset: number,
): Promise<ReportPage> {
  const ids = await readIds(
    db,
    query,
    `LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`,
  );
  return {
    reports: await readListed(db, ids.slice(0, PAGE_SIZE)),
    next: ids.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Every report that matches at the start, once, for as long as `take` returns true. */
export async function readAllReports(
  db: LocalDatabase,
  query: ReportQuery,
  take: (reports: ListedReport[]) => boolean,
): Promise<void> {
  const ids = await readIds(db, query);
  for (let first = 0; first < ids.length; first += BATCH_SIZE) {
    if (!take(await readListed(db, ids.slice(first, first + BATCH_SIZE)))) {
      return;
    }
  }
}

/** One asset's open reports, urgent first and then newest first. */
export function readOpenReports(
  db: LocalDatabase,
  assetId: string,
  limit: number,
): Promise<Shown<Report>[]> {
  return readShown(
    db,
    'reports',
    `WHERE assetId = ? AND +status IN (${openReportStatuses.map(() => '?')})
      ORDER BY +listOrder DESC, id DESC LIMIT ${limit}`,
    [assetId, ...openReportStatuses],
  );
}
