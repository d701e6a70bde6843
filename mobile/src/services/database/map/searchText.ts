import { foldForSearch } from '@waterops/domain';

/** Hyphens are dropped from what is stored and from what is typed, so "v12" finds V-12. */
export function searchForm(text: string): string {
  return foldForSearch(text).replace(/-/g, '');
}
