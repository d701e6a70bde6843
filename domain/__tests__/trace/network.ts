import { boundsOf, rulerAt, traceDry, traceSection } from '../../src';

const ORIGIN = { lat: 31.95, lng: 35.91 };
const ruler = rulerAt(ORIGIN);

/** So many metres east and north of the origin. */
export function place([x, y]) {
  const [lng, lat] = ruler.offset([ORIGIN.lng, ORIGIN.lat], x, y);
  return { lat, lng };
}

export const line = (code, ...path) => ({
  id: code,
  code,
  zoneId: 'town',
  points: path.map(place),
  retired: false,
});

export const valve = (code, xy, more = {}) => ({
  id: code,
  code,
  type: 'valve',
  ...place(xy),
  retired: false,
  ...more,
});

export const well = (code, xy, more = {}) =>
  valve(code, xy, { type: 'well', ...more });

export const inlet = (code, ...path) => ({
  ...line(code, ...path),
  inlet: true,
});

/** Gives only what is asked for, and keeps the codes of all that it gave. */
export function sourceOf(records) {
  const supplied = new Set();
  const finder = kind => {
    const boxes = kind.map(record => boundsOf(record.points ?? [record]));
    return async ([west, south, east, north]) => {
      const found = kind.filter(
        (_, n) =>
          boxes[n][0] <= east &&
          boxes[n][2] >= west &&
          boxes[n][1] <= north &&
          boxes[n][3] >= south,
      );
      found.forEach(({ code }) => supplied.add(code));
      return found;
    };
  };
  return {
    supplied,
    sources: async () =>
      records
        .filter(
          record =>
            record.inlet ||
            (record.type === 'well' && record.status !== 'stopped'),
        )
        .map(record => record.points?.[0] ?? record),
    linesIn: finder(records.filter(record => record.points)),
    assetsIn: finder(records.filter(record => !record.points)),
  };
}

export const codes = records => records.map(({ code }) => code);
export const lineCodes = trace => [...new Set(codes(trace.stretches))].sort();

export function traceAt(records, xy, options = {}) {
  return traceSection(sourceOf(records), { at: place(xy), ...options });
}

export function dryAt(records, xy, options = {}) {
  return traceDry(sourceOf(records), { at: place(xy), ...options });
}

export function grid(side, block) {
  return Array.from({ length: side * side }, (_, n) => {
    const [x, y] = [(n % side) * block, Math.floor(n / side) * block];
    return [
      line(`H-${n}`, [x, y], [x + block, y]),
      line(`V-${n}`, [x, y], [x, y + block]),
    ];
  }).flat();
}
