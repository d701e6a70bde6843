export * from './problemText';
export * from './useFormat';
export * from './useKeyboardIsUp';
export * from './useLeaveGuard';
export * from './useNow';
export * from './useWideLayout';
