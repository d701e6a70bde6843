export { connectionsOf } from './connections';
export { findFaults } from './faults/findFaults';
export { faultKinds } from './faults/types';
export type { Fault, FaultKind } from './faults/types';
export { traceDry } from './traceDry';
export { traceSection } from './traceSection';
export * from './types';
