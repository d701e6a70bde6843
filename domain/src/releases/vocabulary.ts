import { z } from 'zod';
import { byCollection, collectionEntry, collections } from '../collections';
import type { Collection } from '../collections';
import { itemKinds, kindEntry } from '../kinds';
import type { Item } from '../kinds';

/**
 * Raised only by a change that a vocabulary cannot describe. The app sends it in
 * `PROTOCOL_HEADER`, and a server works with any from `OLDEST_PROTOCOL` to its own.
 */
export const PROTOCOL = 1;
export const OLDEST_PROTOCOL = 1;
export const PROTOCOL_HEADER = 'waterops-protocol';

const termsSchema = z.array(z.string());

/**
 * What a release knows, as terms: a field such as `changes.status`, or a word that
 * it may hold, such as `changes.status=open`.
 */
export const vocabularySchema = z.object({
  collections: z.record(z.string(), termsSchema),
  kinds: z
    .record(z.string(), z.array(termsSchema))
    .describe('One list of terms for each form that the payload can take.'),
});

export const spokenVocabularySchema = vocabularySchema.extend({
  id: z.string(),
});

export type Vocabulary = z.infer<typeof vocabularySchema>;
export type SpokenVocabulary = z.infer<typeof spokenVocabularySchema>;
export type RecordTerms = Vocabulary['collections'];

type Shape = z.core.JSONSchema.JSONSchema;

const within = (path: string, field: string): string =>
  path ? `${path}.${field}` : field;

function termsOfShape(shape: Shape, path = ''): string[] {
  const { properties = {}, items = [], anyOf = [], oneOf = [] } = shape;
  return [
    ...(shape.enum ?? [shape.const])
      .filter(word => typeof word === 'string')
      .map(word => `${path}=${word}`),
    ...[items, anyOf, oneOf]
      .flat()
      .flatMap(part => termsOfShape(part as Shape, path)),
    ...Object.entries(properties).flatMap(([field, part]) => [
      within(path, field),
      ...termsOfShape(part as Shape, within(path, field)),
    ]),
  ];
}

function formsOf(schema: z.ZodType): string[][] {
  const shape = z.toJSONSchema(schema, { io: 'input' });
  return (shape.oneOf ?? shape.anyOf ?? [shape]).map(form => [
    ...new Set(termsOfShape(form)),
  ]);
}

let own: Vocabulary | undefined;

/** This release's vocabulary, read from the two tables. */
export function ownVocabulary(): Vocabulary {
  own ??= {
    collections: byCollection(name =>
      formsOf(collectionEntry(name).schema).flat(),
    ),
    kinds: Object.fromEntries(
      itemKinds.map(kind => [kind, formsOf(kindEntry(kind).payload)]),
    ),
  };
  return own;
}

function termsOfValue(value: unknown, path = ''): string[] {
  if (Array.isArray(value)) {
    return value.flatMap(part => termsOfValue(part, path));
  }
  if (value && typeof value === 'object') {
    return Object.entries(value).flatMap(([field, part]) =>
      part === undefined
        ? []
        : [within(path, field), ...termsOfValue(part, within(path, field))],
    );
  }
  return [`${path}=${value}`];
}

/** Whether a release would take the item whole. It would refuse or drop what it does not know. */
export function understands(
  { kinds }: Vocabulary,
  { kind, payload }: Pick<Item, 'kind' | 'payload'>,
): boolean {
  const ownTerms = new Set(ownVocabulary().kinds[kind].flat());
  const used = termsOfValue(payload).filter(term => ownTerms.has(term));
  return (kinds[kind] ?? []).some(form =>
    used.every(term => form.includes(term)),
  );
}

/** What survives the way from a server with this vocabulary into this release's tables. */
export function sharedTerms(server: Vocabulary): RecordTerms {
  return byCollection(name =>
    ownVocabulary().collections[name].filter(term =>
      server.collections[name]?.includes(term),
    ),
  );
}

/** The collections whose rows, stored under the terms `held`, may lack something of `shared`. */
export function collectionsLacking(
  held: RecordTerms,
  shared: RecordTerms,
): Collection[] {
  return collections.filter(name =>
    shared[name].some(term => !held[name]?.includes(term)),
  );
}
