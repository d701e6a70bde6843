export type { DraftRoute } from './draftStore';
export { useDraftStore } from './useDraftStore';
