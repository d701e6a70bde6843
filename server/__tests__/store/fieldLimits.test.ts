import { itemSchema } from '@waterops/domain';
import { z } from 'zod';

const boundsByType = {
  string: ['maxLength', 'pattern', 'enum', 'const'],
  array: ['maxItems', 'prefixItems'],
};

function* textsAndLists(schema, path) {
  const bounds = boundsByType[schema.type];
  if (bounds) {
    yield { path, isBounded: bounds.some(bound => bound in schema) };
  }
  for (const [key, part] of Object.entries(schema)) {
    if (part && typeof part === 'object') {
      yield* textsAndLists(part, `${path}.${key}`);
    }
  }
}

test('every text and list in every kind of item has a limit', () => {
  const schema = z.toJSONSchema(itemSchema, { io: 'input' });
  const fields = [...textsAndLists(schema, 'item')];
  expect(fields.length).toBeGreaterThan(50);
  expect(fields.filter(({ isBounded }) => !isBounded)).toEqual([]);
});
