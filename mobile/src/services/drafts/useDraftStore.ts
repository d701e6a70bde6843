import { useMemo } from 'react';
import { useAppDispatch, useUser } from '../state';
import type { AppThunk } from '../state';
import { DraftStore } from './draftStore';

function openDrafts(userId: string): AppThunk<DraftStore> {
  return (_dispatch, _getState, { commit }) => new DraftStore(commit, userId);
}

export function useDraftStore(): DraftStore {
  const dispatch = useAppDispatch();
  const { id } = useUser();
  return useMemo(() => dispatch(openDrafts(id)), [dispatch, id]);
}
