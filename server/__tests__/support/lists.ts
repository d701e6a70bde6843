export const times = (count, make) =>
  Array.from({ length: count }, (_, i) => make(i));

/** The rows' ids, in an order fit for comparing. */
export const ids = rows => rows.map(({ id }) => id).sort();
