/** Has the browser ask before a reload or a closed tab, until the returned function is called. */
export function warnBeforeUnload(): (() => void) | undefined {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
