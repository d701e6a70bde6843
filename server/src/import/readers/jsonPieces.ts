const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN, CLOSE] =
  Buffer.from('"\\,[]{}');
const PIECE_BYTES = 65_536;

export interface SplitJson {
  /** The document with the list left empty. */
  rest: Buffer;
  /** Runs of the list's members, without its brackets. */
  pieces: Buffer[];
}

/**
 * Cuts one top-level list out of UTF-8 JSON, so that it can be parsed a piece
 * at a time. Parsed whole, a file takes ten times its size in memory.
 */
export function splitList(bytes: Buffer, member: string): SplitJson {
  const cuts: number[] = [];
  let [depth, name] = [0, ''];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      const start = ++at;
      while (at < bytes.length && bytes[at] !== QUOTE) {
        at += bytes[at] === BACKSLASH ? 2 : 1;
      }
      name = depth === 1 ? bytes.toString('latin1', start, at) : name;
    } else if (byte === OPEN_LIST || byte === OPEN) {
      if (++depth === 2 && byte === OPEN_LIST && name === member) {
        cuts.push(at);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE) {
      if (--depth === 1 && cuts.length > 0) {
        const around = [bytes.subarray(0, cuts[0] + 1), bytes.subarray(at)];
        return {
          rest: Buffer.concat(around),
          pieces: cuts.map((cut, index) =>
            bytes.subarray(cut + 1, cuts[index + 1] ?? at),
          ),
        };
      }
    } else if (byte === COMMA && depth === 2) {
      if (at - (cuts.at(-1) ?? at) > PIECE_BYTES) {
        cuts.push(at);
      }
    }
  }
  return { rest: bytes, pieces: [] };
}
