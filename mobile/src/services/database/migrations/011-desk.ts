import { reportListCells } from '../reportOrder';
import { addColumns, deriveColumns } from './steps';
import type { Step } from './steps';

const tables = ['reports', 'pendingReports'];

export const deskSchema: readonly Step[] = [
  'DROP INDEX reportsByUrgency',
  ...addColumns(tables, ['listOrder TEXT', 'searchText TEXT']),
  ...deriveColumns(
    tables,
    ['listOrder', 'searchText'],
    'title, priority, status, createdAt, updatedAt, resolvedAt',
    reportListCells,
  ),
  'CREATE INDEX reportsInListOrder ON reports (listOrder, id, createdBy, assigneeId)',
];
