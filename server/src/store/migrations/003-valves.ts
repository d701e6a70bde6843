import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

export function valvesSchema(dialect: Dialect): string[] {
  const { text, long } = columnTypes[dialect];
  return [
    ...addColumns('assets', [
      `kind ${text}`,
      `"kindLabel" ${text}`,
      `"normalStatus" ${text}`,
      '"diameterMm" integer',
      'turns double precision',
      `closes ${text}`,
      `"locationNote" ${text}`,
      `attributes ${text}`,
      `condition ${text}`,
      `"checkedAt" ${text}`,
    ]),
    `update assets set kind = 'shutoff' where type = 'valve'`,
    ...addColumns('waterLines', [
      'inlet integer not null default 0',
      `attributes ${text}`,
    ]),

    `create table checks (
      seq ${long} not null primary key,
      id ${text} not null unique,
      "assetId" ${text} not null,
      condition ${text} not null,
      turns double precision,
      note ${text},
      "createdBy" ${text} not null,
      "createdAt" ${text} not null,
      recent integer not null
    )`,
    'create index checks_by_asset on checks ("assetId", recent)',
    'create index recent_checks on checks (seq) where recent = 1',
  ];
}
