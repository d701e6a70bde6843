import { combineSlices } from '@reduxjs/toolkit';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { localApi } from './localApi';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import type { Services } from './types';

export const reducer = combineSlices(sessionSlice, syncSlice, localApi);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
