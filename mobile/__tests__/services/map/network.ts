import { openDatabase } from '../../../src/services/database';
import { columnsOf, toDense } from '@waterops/domain';
import {
  insertRows,
  withDerived,
} from '../../../src/services/database/rowWrites';
import { overlayOf } from '../../../src/services/database/tables';
import { openNodeDriver } from '../../drivers/nodeDriver';

export const CENTRE = { lat: 31.95, lng: 35.91 };

const TWIN_COLUMNS = ['unsent', 'subjectId'];

const common = {
  zoneId: 'north',
  retired: false,
  attributes: {},
  updatedAt: '2026-01-01T00:00:00.000Z',
  updatedBy: 'system',
  version: 1,
};

export function asset(code, fields = {}) {
  return {
    ...common,
    ...CENTRE,
    id: `id-${code}`,
    code,
    name: 'Unnamed',
    type: 'valve',
    status: 'open',
    statusAt: null,
    statusBy: null,
    underMaintenance: false,
    kind: null,
    kindLabel: null,
    normalStatus: null,
    diameterMm: null,
    turns: null,
    closes: null,
    locationNote: null,
    condition: null,
    checkedAt: null,
    ...fields,
  };
}

export function line(code, points, fields = {}) {
  return {
    ...common,
    id: `id-${code}`,
    code,
    points,
    diameterMm: 100,
    inlet: false,
    ...fields,
  };
}

export function command(code, action, issuedAt, fields = {}) {
  return {
    id: `${code} ${issuedAt}`,
    assetId: `id-${code}`,
    action,
    issuedAt,
    issuedBy: 'crew',
    receivedAt: issuedAt,
    state: 'accepted',
    baseVersion: 1,
    ...fields,
  };
}

export const LOCKED_OUT = {
  state: 'rejected',
  rejectReason: 'not permitted',
  rejectDetail: 'under_maintenance',
};

/** Runs `read`, and gives each step that SQLite takes on the network's tables. */
export async function planOf(db, read) {
  const steps = [];
  await read({
    async query(sql, params) {
      const plan = await db.query(`EXPLAIN QUERY PLAN ${sql}`, params);
      steps.push(...plan.map(({ detail }) => detail));
      return db.query(sql, params);
    },
  });
  return steps.filter(step => / (assets|waterLines|commands)\b/.test(step));
}

function insertions(table, collection, records, ownColumns = []) {
  const { fields, rows } = toDense(collection, records, ownColumns);
  const columns = columnsOf({
    fields,
    rows: rows.map(row => row.map(cell => cell ?? null)),
  });
  return insertRows(table, withDerived(collection, columns), 'REPLACE');
}

/** A device's database. A record with `unsent` goes into the twin, as the outbox would put it. */
export async function deviceWith(tables) {
  const db = await openDatabase(openNodeDriver());
  await db.transaction(async sql => {
    for (const [name, records] of Object.entries(tables)) {
      const stored = records.filter(record => !record.unsent);
      const unsent = records
        .filter(record => record.unsent)
        .map(record => ({ ...record, subjectId: record.id }));
      await sql.execute([
        ...insertions(name, name, stored),
        ...insertions(overlayOf(name).twin, name, unsent, TWIN_COLUMNS),
      ]);
    }
  });
  return db;
}

/** A square of streets, with a line along every side of every block. */
export function streetGrid(blocks, fieldsAt = (_row, _column) => ({})) {
  const step = 0.0008;
  const corner = (row, column) => ({
    lat: CENTRE.lat + (row - blocks / 2) * step,
    lng: CENTRE.lng + (column - blocks / 2) * step,
  });
  const lines = [];
  for (let row = 0; row < blocks; row++) {
    for (let column = 0; column < blocks; column++) {
      const from = corner(row, column);
      lines.push(
        line(
          `E-${row}-${column}`,
          [from, corner(row, column + 1)],
          fieldsAt(row, column),
        ),
        line(
          `N-${row}-${column}`,
          [from, corner(row + 1, column)],
          fieldsAt(column, row),
        ),
      );
    }
  }
  return lines;
}

/** What a 1280 by 800 screen shows. */
export function viewAt(centre, zoom) {
  const halfWidth = (640 * 360) / (512 * 2 ** zoom);
  const halfHeight = halfWidth * 0.625 * Math.cos((centre.lat * Math.PI) / 180);
  const { lat, lng } = centre;
  return {
    centre,
    zoom,
    bbox: [
      lng - halfWidth,
      lat - halfHeight,
      lng + halfWidth,
      lat + halfHeight,
    ],
  };
}

export const codesOf = records => records.map(({ code }) => code).sort();
