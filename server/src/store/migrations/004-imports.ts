import type { Dialect } from '../types';
import { columnTypes } from './columnTypes';

const IS_IMPORT = `"userId" = 'system' and kind = 'assetEdit'`;

/** Each field that an earlier import set. An import that was refused left no items. */
const importedFields: Record<Dialect, string> = {
  sqlite: `
    select content ->> 'targetId' as id, content ->> 'baseVersion' as version,
      "statedAt", field.key as name, content -> field.fullkey as value
    from "judgedItems", json_each(content, '$.changes') as field
    where ${IS_IMPORT}`,
  postgres: `
    select edit ->> 'targetId' as id, (edit ->> 'baseVersion')::bigint as version,
      "statedAt", field.key as name, field.value
    from (
      select content::jsonb as edit, "statedAt" from "judgedItems" where ${IS_IMPORT} offset 0
    ) as edits, jsonb_each(edit -> 'changes') as field`,
};

const asObject: Record<Dialect, string> = {
  sqlite: 'json_group_object(name, json(value))',
  postgres: 'json_object_agg(name, value)',
};

export function importsSchema(dialect: Dialect): string[] {
  const { text } = columnTypes[dialect];
  return [
    `create table "importedRows" (
      id ${text} not null primary key,
      type ${text} not null,
      key ${text},
      code ${text},
      source ${text} not null,
      fields ${text}
    )`,
    `insert into "importedRows" (id, type, code, source, fields)
      select brought.id, coalesce(assets.type, 'line'), fields ->> 'code', source, fields
      from (
        select id, min(source) as source, ${asObject[dialect]} as fields
        from (
          select id, name, value, "statedAt" as source,
            row_number() over (partition by id, name order by version desc) as place
          from (${importedFields[dialect]}) as imported
        ) as ranked
        where place = 1 group by id
      ) as brought left join assets on assets.id = brought.id`,
    'create index imported_by_key on "importedRows" (key) where key is not null',
    'create index imported_by_code on "importedRows" (code) where code is not null',
  ];
}
