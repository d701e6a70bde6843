import { headingKey } from '../headings';
import { plainKey } from '../rows/fields';
import type { Entry, Fields } from '../rows/interpret';
import { remembering } from '../rows/words';
import type { Match } from './candidates';

type Attributes = Fields['attributes'];

/** Follows a key that another record has taken, so that each key has one holder. */
export const FORMER_MARK = ' (former)';

const LATER_PART = /#\d+$/;
const ONLY_A_PART = /^(#\d+)?$/;

/**
 * The column that this import takes its keys from. Which column a stored key came
 * from is not recorded, but a record keeps that column among its attributes.
 */
export class KeyColumn {
  private readonly isSameHeading: (heading: string) => boolean;

  constructor(
    readonly heading: string,
    private readonly prefix: string,
  ) {
    const wanted = headingKey(heading);
    this.isSameHeading = remembering(other => headingKey(other) === wanted);
  }

  /** Whether a record's key came from this column, as far as can be told. */
  gaveKeyOf(holder: Match, { key, fields }: Entry): boolean {
    const held = this.textsOf(holder);
    return held.length > 0
      ? held.some(text => this.gives(text, key!))
      : !this.textIn(fields.attributes) && !this.formerHeading(holder);
  }

  isHeldBy(match: Match): boolean {
    return this.textsOf(match).length > 0;
  }

  /** The column that a record's key seems to have come from. */
  formerHeading({ record, imported }: Match): string | undefined {
    return this.headingThatGave(record.attributes, imported?.key ?? '');
  }

  /** Whether a row has a record's key in that column too. Undefined if the row lacks the column. */
  agreesOnFormerKey(match: Match, { fields }: Entry): boolean | undefined {
    const heading = this.formerHeading(match);
    const text = heading && fields.attributes?.[heading];
    return text ? this.gives(text, match.imported!.key!) : undefined;
  }

  /** The key that this column gives a record that has its own from another. */
  newKeyOf(attributes: Attributes, key: string): string | undefined {
    const text = this.textIn(attributes);
    if (!text || this.gives(text, key)) {
      return undefined;
    }
    const former = this.headingThatGave(attributes, key);
    const stem = former && this.prefix + plainKey(attributes![former]);
    const [part = ''] =
      LATER_PART.exec(unmarked(key).slice(stem?.length)) ?? [];
    const bare = plainKey(text) + part;
    // 12 ends with 2 by chance.
    const endsAsPrefixed =
      key.endsWith(bare) && !/^\d+$/.test(key.slice(0, -bare.length));
    const isUnderOtherPrefix =
      !former && (endsAsPrefixed || !key.startsWith(this.prefix));
    return isUnderOtherPrefix ? undefined : this.prefix + bare;
  }

  private gives(text: string, key: string): boolean {
    const own = this.prefix + plainKey(text);
    return key.startsWith(own) && ONLY_A_PART.test(key.slice(own.length));
  }

  private headingThatGave(
    attributes: Attributes = {},
    key: string,
  ): string | undefined {
    return Object.keys(attributes).find(heading =>
      this.gives(attributes[heading], unmarked(key)),
    );
  }

  private textIn(attributes: Attributes = {}): string | undefined {
    const heading = Object.hasOwn(attributes, this.heading)
      ? this.heading
      : Object.keys(attributes).find(this.isSameHeading);
    return heading && attributes[heading];
  }

  private textsOf({ record, brought }: Match): string[] {
    return [record, brought].flatMap(
      ({ attributes }) => this.textIn(attributes) ?? [],
    );
  }
}

function unmarked(key: string): string {
  return key.replaceAll(FORMER_MARK, '');
}
