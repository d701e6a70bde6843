import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

export function checkpointsSchema(dialect: Dialect): string[] {
  const { text, long } = columnTypes[dialect];
  return [
    // All earlier history counts as one commit, which keeps the devices' cursors good.
    `create table commits (head ${long} not null primary key, mark ${text} not null)`,
    'insert into commits select head, epoch from counter',
    'alter table counter rename column epoch to mark',
    ...addColumns('counter', [
      `"restoredAt" ${text}`,
      `"latestTime" ${text}`,
      `"clockBehindSince" ${text}`,
    ]),
    'update counter set "latestTime" = (select max("receivedAt") from "judgedItems")',

    ...addColumns('commands', [`"duplicateOf" ${text}`]),
    // Commands that were refused for these reasons used to count among an asset's last ten.
    `update commands set recent = 1 where recent = 0 and seq in (
      select seq from (
        select seq, row_number() over (
          partition by "assetId" order by "issuedAt" desc, id desc
        ) as place
        from commands
        where coalesce("rejectDetail", 'under_maintenance') = 'under_maintenance'
          and "assetId" in (
            select "assetId" from commands
            where recent = 1 and "rejectDetail" in ('wrong_action', 'retired')
          )
      ) as ranked where place <= 10
    )`,
    `update commands set recent = 0
      where recent = 1 and "rejectDetail" in ('wrong_action', 'retired')`,
  ];
}
