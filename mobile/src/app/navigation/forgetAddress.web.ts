/** So that the next person to sign in starts at the map, not where the last one left off. */
export function forgetAddress(): void {
  window.history.replaceState(null, '', '/');
}
