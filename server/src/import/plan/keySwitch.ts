import type { Reader } from '../../store/types';
import { quoted, RowProblem } from '../problems';
import type { Entry, Interpreter } from '../rows/interpret';
import { candidatesFor } from './candidates';
import type { Match, NetworkCollection } from './candidates';
import { idsByNewKey } from './formerKeys';
import type { IdsByKey } from './formerKeys';
import { KeyColumn } from './keyColumn';
import { SAME_PLACE_METRES } from './merge';
import { ifNear, metresFrom, typeOf } from './nearness';

const OTHER_FILE =
  'If this is another file, give it a --code-prefix of its own';

/** Finds the records of rows whose keys come from another column than last time. */
export class KeySwitch {
  private readonly column: KeyColumn;
  private idsByKey?: IdsByKey;

  constructor(
    private readonly reader: Reader,
    private readonly collection: NetworkCollection,
    private readonly interpreter: Interpreter,
  ) {
    this.column = new KeyColumn(interpreter.keyHeading, interpreter.keyPrefix);
  }

  /** False if the row's key and the record's may be equal by chance. */
  isSameKey(holder: Match, entry: Entry): boolean {
    return this.interpreter.isExport || this.column.gaveKeyOf(holder, entry);
  }

  /** Returns a way to find the record that holds an entry's key among its attributes. */
  async finderFor(
    unmatched: readonly Entry[],
  ): Promise<(entry: Entry) => Match | undefined> {
    const { reader, collection, column, interpreter } = this;
    const keys = unmatched.flatMap(({ key, formerKey }) =>
      key && formerKey === undefined ? key : [],
    );
    if (keys.length === 0 || interpreter.isExport || interpreter.isKeyGuessed) {
      return () => undefined;
    }
    this.idsByKey ??= await idsByNewKey(reader, collection, column);
    const idsOf = (key = ''): readonly string[] =>
      this.idsByKey!.get(key) ?? [];
    const found = await candidatesFor(
      reader,
      collection,
      [],
      keys.flatMap(idsOf),
    );
    const byId = new Map(found.map(match => [match.record.id, match]));
    return entry => {
      const [nearest] = idsOf(entry.key)
        .flatMap(id => byId.get(id) ?? [])
        .filter(match => typeOf(match) === entry.type)
        .sort((a, b) => metresFrom(a, entry) - metresFrom(b, entry));
      return (
        nearest && (ifNear(nearest, entry) ?? this.ifMoved(nearest, entry))
      );
    };
  }

  /** For a row that has found no other record: the one that has its key from elsewhere, if the row shows itself to be that. */
  ifBorneOut(holder: Match, entry: Entry): Match | undefined {
    const { column } = this;
    const hasOtherKey = column.isHeldBy(holder);
    if (
      metresFrom(holder, entry) < SAME_PLACE_METRES ||
      (!hasOtherKey && column.agreesOnFormerKey(holder, entry))
    ) {
      return holder;
    }
    if (hasOtherKey && !this.interpreter.isKeyGuessed) {
      return undefined;
    }
    const former = column.formerHeading(holder);
    throw new RowProblem(
      `key ${quoted(entry.key!)} is from the column ${quoted(column.heading)}, but ${holder.record.code} has that key from ${former ? quoted(former) : 'another'}, and lies elsewhere. Import the file with --map key= naming that column, after which the key can be changed. If the column was renamed, give it its old heading, and if it was omitted, omit it again. ${OTHER_FILE}`,
    );
  }

  /** A file that lacks a far record's former key column is taken to be another file. */
  private ifMoved(match: Match, entry: Entry): Match | undefined {
    const agrees = this.column.agreesOnFormerKey(match, entry);
    if (agrees === false) {
      throw new RowProblem(
        `would move ${match.record.code} by ${Math.round(metresFrom(match, entry))} m while its key changes from the column ${quoted(this.column.formerHeading(match)!)} to ${quoted(this.column.heading)}. If it has moved, move it in the app first. ${OTHER_FILE}`,
      );
    }
    return agrees && match;
  }
}
