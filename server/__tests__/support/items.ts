import { randomUUID } from 'node:crypto';

export const NOON = Date.parse('2026-03-01T12:00:00.000Z');
export const MINUTE = 60_000;

/** A time so many minutes after noon, which is when a test server's clock starts. */
export const at = minutes => new Date(NOON + minutes * MINUTE).toISOString();

const item = (kind, payload) => ({ id: randomUUID(), kind, payload });

let codes = 0;

const creation = (target, changes) =>
  item('assetEdit', {
    target,
    targetId: randomUUID(),
    changes: { code: `T-${++codes}`, zoneId: 'north', ...changes },
    issuedAt: at(-600),
    baseVersion: 0,
  });

export const newAsset = (changes = {}) =>
  creation('asset', { type: 'valve', lat: 31.95, lng: 35.91, ...changes });

export const newLine = (changes = {}) =>
  creation('waterLine', {
    points: [
      { lat: 31.95, lng: 35.91 },
      { lat: 31.96, lng: 35.92 },
    ],
    ...changes,
  });

export const edit = (record, changes, more = {}) =>
  item('assetEdit', {
    target: record.points ? 'waterLine' : 'asset',
    targetId: record.id,
    changes,
    issuedAt: at(0),
    baseVersion: record.version,
    ...more,
  });

export const command = (asset, action, more = {}) =>
  item('command', {
    assetId: asset.id,
    action,
    issuedAt: at(0),
    baseVersion: asset.version,
    ...more,
  });

export const report = (asset, more = {}) =>
  item('report', {
    assetId: asset.id,
    title: 'Leaking gland',
    description: '',
    priority: 'low',
    createdAt: at(0),
    ...more,
  });

export const update = (filed, more = {}) =>
  item('reportUpdate', {
    reportId: filed.id,
    text: '',
    createdAt: at(0),
    baseVersion: filed.version ?? 1,
    ...more,
  });

/** A verdict in one word: accepted, error, superseded, or the cause of a refusal. */
export const inWord = result => result.detail ?? result.reason ?? result.status;
