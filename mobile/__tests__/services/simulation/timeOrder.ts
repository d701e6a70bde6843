const SKEW_MS = 600_000;

/** When an item was made: as its device stated, and as the server recorded it. */
export function momentOf({ id, payload }, { receivedAt, wentBackAt }) {
  const stated = Date.parse(payload.issuedAt ?? payload.createdAt);
  const recorded = stated > receivedAt + SKEW_MS ? receivedAt : stated;
  return { id, recorded, claimed: wentBackAt ? stated : recorded };
}

/** The documented order of two moments, for a server whose clock may have gone back. */
export function isLater(one, other, { receivedAt, wentBackAt }) {
  const isFuture = time => time > receivedAt + SKEW_MS;
  const bothAreFuture = isFuture(one.claimed) && isFuture(other.claimed);
  const counted = ({ claimed, recorded }) => {
    if (bothAreFuture || !isFuture(claimed)) {
      return claimed;
    }
    return isFuture(recorded) ? (wentBackAt || receivedAt) - SKEW_MS : recorded;
  };
  return counted(one) === counted(other)
    ? one.id > other.id
    : counted(one) > counted(other);
}
