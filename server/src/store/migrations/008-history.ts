import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

const zoneOf = (command: string): string =>
  `(select "zoneId" from assets where id = ${command}."assetId")`;
const MOVE_COMMANDS =
  'update commands set "zoneId" = new."zoneId" where "assetId" = new.id';
const IS_MOVED = '(new."zoneId" <> old."zoneId")';
const HAS_NO_ZONE = '(new."zoneId" is null)';

/** They keep each command in the zone that its asset is in now. */
const triggers: Record<Dialect, string[]> = {
  sqlite: [
    `create trigger place_command after insert on commands when ${HAS_NO_ZONE}
      begin update commands set "zoneId" = ${zoneOf('new')} where seq = new.seq; end`,
    `create trigger move_commands after update of "zoneId" on assets when ${IS_MOVED}
      begin ${MOVE_COMMANDS}; end`,
  ],
  postgres: [
    `create function place_command() returns trigger language plpgsql
      as $$ begin new."zoneId" := ${zoneOf('new')}; return new; end $$`,
    `create trigger place_command before insert on commands
      for each row when ${HAS_NO_ZONE} execute function place_command()`,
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
    `update commands set "zoneId" = ${zoneOf('commands')}`,
    // Partial, so that SQLite enters a new command once, when it has its zone.
    `create index commands_by_zone on commands ("zoneId", state, "issuedAt")
      where "zoneId" is not null`,
    `create index commands_by_user on commands ("issuedBy", "zoneId", state, "issuedAt")
      where "zoneId" is not null`,
    ...triggers[dialect],

    'create index reports_by_filing on reports ("createdAt")',
    'create index reports_by_finish on reports ("resolvedAt") where "resolvedAt" is not null',
    'create index checks_by_time on checks ("createdAt")',
    'create index jobs_by_outage on jobs ("waterOffAt")',
  ];
}
