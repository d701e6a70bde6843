/** Takes a browser lock, and keeps it until the returned function is called or its holder is gone. */
export function holdLock(
  name: string,
  options: LockOptions = {},
): Promise<() => void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        name,
        options,
        () => new Promise<void>(release => resolve(release)),
      )
      .catch(reject);
  });
}
