export * from './problemText';
export * from './useFormat';
export * from './useLeaveGuard';
export * from './useWideLayout';
