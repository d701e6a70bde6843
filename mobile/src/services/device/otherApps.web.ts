import type { OtherApps } from './types';

function share(text: string): Promise<void> {
  // Closing the share sheet is no failure.
  return navigator
    .share({ text })
    .catch(error =>
      error.name === 'AbortError' ? undefined : Promise.reject(error),
    );
}

export const otherApps: OtherApps = {
  hasAppleMaps: /iPhone|iPad|Macintosh/.test(navigator.userAgent),
  copy: text => navigator.clipboard.writeText(text),
  share: 'share' in navigator ? share : undefined,
};
