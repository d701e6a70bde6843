import type { Dialect } from '../types';
import { addColumns, columnTypes } from './columnTypes';

export function jobsSchema(dialect: Dialect): string[] {
  const { text, long } = columnTypes[dialect];
  const keys = `seq ${long} not null primary key, id ${text} not null unique`;
  const revision = `"updatedAt" ${text} not null, version integer not null,
    stamps ${text} not null`;
  return [
    ...addColumns('commands', [`"jobIds" ${text}`]),

    `create table jobs (
      ${keys},
      type ${text} not null,
      title ${text} not null,
      "zoneId" ${text} not null,
      lat double precision not null,
      lng double precision not null,
      "lineId" ${text},
      "reportId" ${text},
      "listId" ${text},
      reversed integer not null,
      "plannedFor" ${text},
      "plannedUntil" ${text},
      steps ${text} not null,
      "createdBy" ${text} not null,
      "createdAt" ${text} not null,
      state ${text} not null,
      crew ${text} not null,
      "startedAt" ${text},
      "waterOffAt" ${text},
      "waterBackAt" ${text},
      "endedAt" ${text},
      "countsUntil" ${text} not null,
      ${revision}
    )`,
    'create index jobs_by_end on jobs (type, "countsUntil")',

    `create table "jobEvents" (
      ${keys},
      "jobId" ${text} not null,
      "assetId" ${text},
      what ${text} not null,
      note ${text},
      "otherJobId" ${text},
      refusal ${text},
      outside integer not null,
      "createdBy" ${text} not null,
      "createdAt" ${text} not null,
      "clampedFrom" ${text}
    )`,
    'create index job_events_by_job on "jobEvents" ("jobId")',

    `create table "switchLists" (
      ${keys},
      name ${text} not null,
      steps ${text} not null,
      retired integer not null,
      "updatedBy" ${text} not null,
      ${revision}
    )`,
  ];
}
