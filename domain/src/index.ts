export * from './basemap';
export * from './geometry';
export * from './inputs';
export * from './items';
export * from './limits';
export * from './numbers';
export * from './permissions';
export * from './protocol';
export * from './records';
export * from './stored';
export * from './text';
export * from './trace';
export * from './rules/arrival';
export * from './rules/judge';
export * from './rules/ledger';
export {
  actionsOffered,
  commandRefusal,
  commandToVerify,
  isSyncedCommand,
  statusAfter,
  statusesOf,
} from './rules/commands';
export {
  canBeAssigned,
  isOpenStatus,
  locksAsset,
  openReportStatuses,
  reportRefusal,
  transitionsOffered,
} from './rules/reports';
export type { Changes } from './rules/revisions';
