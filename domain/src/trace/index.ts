export { traceSection } from './traceSection';
export * from './types';
