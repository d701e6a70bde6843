import {
  collectionEntry,
  collectionsLacking,
  fieldsOf,
  firstVocabulary,
  itemKinds,
  kindEntry,
  ownVocabulary,
  sharedTerms,
  understands,
} from '../src';
import { z } from 'zod';

test("this release knows all of the first one's terms", () => {
  expect(sharedTerms(firstVocabulary)).toMatchObject(
    firstVocabulary.collections,
  );
  for (const [kind, forms] of Object.entries(firstVocabulary.kinds)) {
    expect(ownVocabulary().kinds[kind].flat()).toEqual(
      expect.arrayContaining(forms.flat()),
    );
  }
});

test('each field that a first-release server does not send has a default', () => {
  const lacking = Object.entries(firstVocabulary.collections).flatMap(
    ([name, terms]) =>
      fieldsOf(name).filter(
        field =>
          !terms.includes(field) &&
          collectionEntry(name).schema.shape[field].safeParse(undefined)
            .data === undefined,
      ),
  );
  expect(lacking).toEqual([]);
});

test.each([
  [true, 'waterLine', { diameterMm: 100, points: [{ lat: 1, lng: 2 }] }],
  [true, 'asset', { name: 'kind', status: 'open' }],
  [false, 'asset', { diameterMm: 100 }],
  [false, 'asset', { normalStatus: null }],
])(
  'the first release takes it whole (%s): an edit of %s with %j',
  (isTaken, target, changes) => {
    const item = { kind: 'assetEdit', payload: { target, changes } };
    expect(understands(firstVocabulary, item)).toBe(isTaken);
    expect(understands(ownVocabulary(), item)).toBe(true);
  },
);

test('a new word for an old field is reason to fetch that collection again', () => {
  const all = sharedTerms(ownVocabulary());
  const held = {
    ...all,
    assets: all.assets.filter(term => term !== 'kind=air'),
  };
  expect(collectionsLacking(held, all)).toEqual(['assets']);
});

test.each(itemKinds)('every text and list in a %s has a limit', kind => {
  const unlimited = [];
  const schema = z.toJSONSchema(kindEntry(kind).payload, { io: 'input' });
  JSON.stringify(schema, (field, shape) => {
    const limits = ['maxLength', 'maxItems', 'pattern', 'enum', 'const'];
    if (
      ['string', 'array'].includes(shape?.type) &&
      !limits.some(limit => limit in shape)
    ) {
      unlimited.push(field);
    }
    return shape;
  });
  expect(unlimited).toEqual([]);
});
