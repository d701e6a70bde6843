import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

/** Each change of a report's status, with the status that it ended. */
const STATUS_CHANGES = `(
  select seq, "reportId", "statusChange", lag("statusChange", 1, 'new')
    over (partition by "reportId" order by seq) as ended
  from "reportUpdates" where "statusChange" is not null
) as changes`;

export function reportsSchema(dialect: Dialect): string[] {
  const { text } = columnTypes[dialect];
  return [
    ...addColumns('reports', [
      `"lineId" ${text}`,
      'lat double precision',
      'lng double precision',
      `"resolvedAt" ${text}`,
      `"photoIds" ${text}`,
    ]),
    ...addColumns('reportUpdates', [
      'reopened integer not null default 0',
      `"photoIds" ${text}`,
    ]),
    `update "reportUpdates" set reopened = 1 where seq in (
      select seq from ${STATUS_CHANGES}
      where ended = 'resolved' and "statusChange" in ('assigned', 'in_progress')
    )`,
    `update reports set "resolvedAt" = finish."createdAt"
      from "reportUpdates" as finish
      where reports.id = finish."reportId"
        and reports.status in ('resolved', 'closed')
        and finish.seq in (
          select max(seq) from ${STATUS_CHANGES}
          where ended <> 'resolved' group by "reportId"
        )`,

    `create table photos (
      id ${text} not null primary key,
      "authorId" ${text} not null,
      jpeg ${dialect === 'sqlite' ? 'blob' : 'bytea'}
    )`,
    'create index awaited_photos on photos ("authorId") where jpeg is null',
  ];
}
