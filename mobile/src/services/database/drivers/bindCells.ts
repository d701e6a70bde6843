import type { PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Cell } from '@waterops/domain';

const MOST_BYTES_PER_UTF16_UNIT = 3;
const encoder = new TextEncoder();

/**
 * Does what `statement.bind` does, straight through SQLite's C functions. The
 * library's checks and copies for each value took half of a first sync.
 */
export function bindCells(
  { capi, wasm, oo1 }: Sqlite3Static,
  { pointer }: PreparedStatement,
  cells: readonly Cell[],
): void {
  const sqlite = wasm.exports;

  function bind(place: number, cell: Cell): number {
    if (cell === null) {
      return sqlite.sqlite3_bind_null(pointer, place);
    }
    if (typeof cell === 'number') {
      return Number.isSafeInteger(cell)
        ? sqlite.sqlite3_bind_int64(pointer, place, BigInt(cell))
        : sqlite.sqlite3_bind_double(pointer, place, cell);
    }
    // Never empty, since no memory would be given and SQLite would bind NULL.
    const room = cell.length * MOST_BYTES_PER_UTF16_UNIT + 1;
    const text = wasm.alloc(room);
    const { written } = encoder.encodeInto(
      cell,
      wasm.heap8u().subarray(text, text + room),
    );
    const release = capi.SQLITE_WASM_DEALLOC;
    return sqlite.sqlite3_bind_text(pointer, place, text, written, release);
  }

  cells.forEach((cell, index) => {
    const result = bind(index + 1, cell);
    if (result !== capi.SQLITE_OK) {
      oo1.DB.checkRc(null, result);
    }
  });
}
