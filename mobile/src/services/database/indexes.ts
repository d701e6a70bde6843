import { metaEntry } from './meta';
import type { SqlRunner } from './types';

const storedDefinitions = metaEntry<string[]>('suspendedIndexes');

/**
 * Building an index once costs a fraction of growing it row by row. The
 * definitions are kept in the database, so a restart does not lose them.
 */
export async function suspendNetworkIndexes(sql: SqlRunner): Promise<void> {
  const indexes = await sql.query<{ name: string; definition: string }>(
    `SELECT name, sql AS definition FROM sqlite_master WHERE type = 'index'
      AND tbl_name IN ('assets', 'waterLines') AND sql IS NOT NULL`,
  );
  const earlier = (await storedDefinitions.read(sql)) ?? [];
  await sql.execute([
    ...indexes.map(({ name }) => ({ sql: `DROP INDEX ${name}` })),
    storedDefinitions.write([
      ...earlier,
      ...indexes.map(index => index.definition),
    ]),
  ]);
}

export async function restoreNetworkIndexes(sql: SqlRunner): Promise<void> {
  const definitions = (await storedDefinitions.read(sql)) ?? [];
  await sql.execute([
    ...definitions.map(definition => ({ sql: definition })),
    storedDefinitions.write(null),
  ]);
}
