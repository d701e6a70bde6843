export { createEngine } from './engine';
export type { AppDispatch, Engine, EnginePorts, RootState } from './engine';
export { useAppDispatch, useAppSelector } from './hooks';
export { localApi, localQuery, tablesChanged } from './localApi';
export type { QueryFailure } from './localApi';
export type { AppThunk } from './types';
