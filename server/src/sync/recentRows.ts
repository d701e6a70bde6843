import { fieldsOf } from '@waterops/domain';
import type { Collection } from '@waterops/domain';
import { hasLost, latestCheckpoint } from '../store/checkpoints';
import type { Counter, Reader } from '../store/types';
import { syncedRows } from './changes';
import type { Span } from './changes';

/** How far behind the change counter a row is still kept. */
const KEPT_CHANGES = 10_000;
/** What a shift changes all day, in rows that are short. */
const keptCollections: Collection[] = ['assets', 'commands'];
// A small Buffer would keep the whole pool that it was cut from.
const utf8 = new TextEncoder();

/**
 * The dense bytes of rows that changed lately. Every device fetches each of them,
 * but from a cursor of its own, so no page can be shared. The database still says
 * which rows a page holds, and a row never changes under one number.
 */
export class RecentRows {
  private checkpoint = '';
  private texts = new Map<number, Uint8Array>();

  covers(name: Collection, after: number, { head }: Counter): boolean {
    return keptCollections.includes(name) && head - after <= KEPT_CHANGES;
  }

  /** The JSON text of the span's rows, with commas between. */
  async read(
    reader: Reader,
    name: Collection,
    span: Span,
    counter: Counter,
  ): Promise<Buffer> {
    const checkpoint = latestCheckpoint(counter);
    if (
      this.texts.size > 2 * KEPT_CHANGES ||
      (checkpoint !== this.checkpoint &&
        (await hasLost(reader, this.checkpoint)))
    ) {
      this.texts = new Map();
    }
    this.checkpoint = checkpoint;
    const { texts } = this;
    const [[listed]] = await reader.selectCells(
      reader.db
        .selectFrom(
          syncedRows(reader, name, span)
            .select('seq')
            .orderBy('seq')
            .as('page'),
        )
        .select(reader.cellsAsJson(['seq']).as('cells')),
    );
    const numbers: [number][] = JSON.parse(String(listed));
    const missing = numbers.filter(([seq]) => !texts.has(seq)).flat();
    if (missing.length > 0) {
      const rows = await reader.selectCells(
        syncedRows(reader, name, {
          after: missing[0] - 1,
          through: missing[missing.length - 1],
        }).select<string>(['seq', ...fieldsOf(name)]),
      );
      for (const [seq, ...cells] of rows) {
        texts.set(Number(seq), utf8.encode(`,${JSON.stringify(cells)}`));
      }
    }
    return Buffer.concat(numbers.map(([seq]) => texts.get(seq)!)).subarray(1);
  }
}
