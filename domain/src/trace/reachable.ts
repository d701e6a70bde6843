/** The starts, and all that any number of steps lead to from them. */
export function reachable<T>(
  starts: Iterable<T>,
  step: (from: T) => readonly T[],
): Set<T> {
  const reached = new Set(starts);
  for (const from of reached) {
    step(from).forEach(next => reached.add(next));
  }
  return reached;
}
