import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

const MOVE_COMMANDS =
  'update commands set "zoneId" = new."zoneId" where "assetId" = new.id';
const IS_MOVED = '(new."zoneId" <> old."zoneId")';

/** They keep each command in the zone that its asset is in now. */
const triggers: Record<Dialect, string[]> = {
  sqlite: [
    `create trigger move_commands after update of "zoneId" on assets when ${IS_MOVED}
      begin ${MOVE_COMMANDS}; end`,
  ],
  postgres: [
    `create function move_commands() returns trigger language plpgsql
      as $$ begin ${MOVE_COMMANDS}; return null; end $$`,
    `create trigger move_commands after update of "zoneId" on assets
      for each row when ${IS_MOVED} execute function move_commands()`,
  ],
};

export function historySchema(dialect: Dialect): string[] {
  return [
    'drop index commands_by_time',
    'drop index commands_by_user',
    ...addColumns('commands', [`"zoneId" ${columnTypes[dialect].text}`]),
    `update commands set "zoneId" = 
      (select "zoneId" from assets where id = commands."assetId")`,
    'create index commands_by_zone on commands ("zoneId", state, "issuedAt")',
    'create index commands_by_user on commands ("issuedBy", "zoneId", state, "issuedAt")',
    ...triggers[dialect],

    'create index reports_by_filing on reports ("createdAt")',
    'create index reports_by_finish on reports ("resolvedAt") where "resolvedAt" is not null',
    'create index checks_by_time on checks ("createdAt")',
    'create index jobs_by_outage on jobs ("waterOffAt")',
  ];
}
