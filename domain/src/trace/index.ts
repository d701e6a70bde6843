export { traceDry } from './traceDry';
export { traceSection } from './traceSection';
export * from './types';
