import { randomUUID } from 'node:crypto';
import type { Dialect } from '../types';
import { columnTypes } from './columnTypes';

const APPEND_ONLY = ['judgedItems', 'accountEvents'];
const REFUSAL = 'the record is append-only';

const triggers: Record<Dialect, string[]> = {
  sqlite: APPEND_ONLY.flatMap(table =>
    ['update', 'delete'].map(
      change => `create trigger "${table}_${change}" before ${change} on "${table}"
        begin select raise(abort, '${REFUSAL}'); end`,
    ),
  ),
  postgres: [
    `create function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception '${REFUSAL}'; end $$`,
    ...APPEND_ONLY.map(
      table => `create trigger append_only before update or delete on "${table}"
        execute function refuse_change()`,
    ),
    `create function announce_change() returns trigger language plpgsql
      as $$ begin notify waterops_changes; return null; end $$`,
    `create trigger announce after update on counter
      execute function announce_change()`,
  ],
};

export function initialSchema(dialect: Dialect): string[] {
  const { text, long } = columnTypes[dialect];
  return [
    `create table "schemaVersion" (version integer not null)`,
    `insert into "schemaVersion" values (0)`,

    `create table counter (
      epoch ${text} not null,
      head ${long} not null,
      latest ${text} not null,
      demo integer not null
    )`,
    `insert into counter values ('${randomUUID()}', 0, '{}', 0)`,

    `create table zones (
      id ${text} not null primary key,
      name ${text} not null,
      seq ${long} not null unique,
      boundary ${text}
    )`,

    `create table users (
      id ${text} not null primary key,
      email ${text} not null unique,
      "fullName" ${text} not null,
      role ${text} not null,
      active integer not null,
      "zoneIds" ${text} not null,
      "passwordHash" ${text},
      seq ${long} not null unique
    )`,

    `create table assets (
      id ${text} not null primary key,
      type ${text} not null,
      code ${text} not null unique,
      name ${text} not null,
      "zoneId" ${text} not null,
      lat double precision not null,
      lng double precision not null,
      status ${text} not null,
      "statusAt" ${text},
      "statusBy" ${text},
      "underMaintenance" integer not null,
      retired integer not null,
      "updatedAt" ${text} not null,
      "updatedBy" ${text} not null,
      version integer not null,
      stamps ${text} not null,
      seq ${long} not null unique
    )`,
    `create index assets_by_place on assets (lat, lng)`,

    `create table "waterLines" (
      id ${text} not null primary key,
      code ${text} not null unique,
      "zoneId" ${text} not null,
      "diameterMm" integer,
      retired integer not null,
      "updatedAt" ${text} not null,
      "updatedBy" ${text} not null,
      version integer not null,
      stamps ${text} not null,
      seq ${long} not null unique,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null,
      "heightClass" integer not null,
      points ${text} not null
    )`,
    `create index lines_by_place on "waterLines" ("heightClass", south, north, west, east)`,

    `create table reports (
      id ${text} not null primary key,
      "assetId" ${text} not null,
      title ${text} not null,
      description ${text} not null,
      priority ${text} not null,
      status ${text} not null,
      "createdBy" ${text} not null,
      "assigneeId" ${text},
      "createdAt" ${text} not null,
      "updatedAt" ${text} not null,
      version integer not null,
      stamps ${text} not null,
      seq ${long} not null unique
    )`,
    `create index reports_by_asset on reports ("assetId", status)`,

    `create table "reportUpdates" (
      seq ${long} not null primary key,
      id ${text} not null unique,
      "reportId" ${text} not null,
      "authorId" ${text} not null,
      text ${text} not null,
      "statusChange" ${text},
      "assigneeId" ${text},
      "createdAt" ${text} not null
    )`,

    `create table commands (
      seq ${long} not null primary key,
      id ${text} not null unique,
      "assetId" ${text} not null,
      action ${text} not null,
      note ${text},
      "issuedBy" ${text} not null,
      "issuedAt" ${text} not null,
      "clampedFrom" ${text},
      "receivedAt" ${text} not null,
      state ${text} not null,
      "rejectReason" ${text},
      "rejectDetail" ${text},
      "baseVersion" ${long} not null,
      recent integer not null
    )`,
    `create index commands_by_time on commands ("issuedAt")`,
    `create index commands_by_asset on commands ("assetId", recent)`,
    `create index commands_by_user on commands ("issuedBy", "issuedAt")`,
    `create index recent_commands on commands (seq) where recent = 1`,

    `create table "judgedItems" (
      id ${text} not null primary key,
      "userId" ${text} not null,
      role ${text} not null,
      "deviceId" ${text} not null,
      kind ${text},
      "statedAt" ${text},
      "receivedAt" ${text} not null,
      verdict ${text} not null,
      content ${text} not null
    )`,

    `create table "accountEvents" (
      seq ${long} not null primary key,
      "userId" ${text} not null,
      event ${text} not null,
      detail ${text} not null,
      at ${text} not null
    )`,
    `create index account_events_by_user on "accountEvents" ("userId", seq)`,

    `create table "signIns" (
      id ${text} not null primary key,
      "userId" ${text} not null references users,
      "usedGeneration" integer not null,
      "expiresAt" ${long} not null
    )`,
    `create index sign_ins_by_user on "signIns" ("userId")`,
    `create index sign_ins_by_expiry on "signIns" ("expiresAt")`,

    `create table tokens (
      hash ${text} not null primary key,
      "signInId" ${text} not null references "signIns" on delete cascade,
      kind ${text} not null,
      generation integer not null,
      "expiresAt" ${long}
    )`,
    `create index tokens_by_sign_in on tokens ("signInId")`,
    `create index tokens_by_expiry on tokens ("expiresAt")`,

    `create table "signInFailures" (
      address ${text} not null,
      "emailHash" ${text} not null,
      at ${long} not null
    )`,
    `create index failures_by_address on "signInFailures" (address, at)`,
    `create index failures_by_time on "signInFailures" (at)`,

    ...triggers[dialect],
  ];
}
