import Database from 'better-sqlite3';
import { Client, types } from 'pg';

async function connect({ file, url }) {
  if (file) {
    const connection = new Database(file);
    return {
      tables: "select name from sqlite_master where type = 'table'",
      rows: async text => connection.prepare(text).all(),
      close: () => connection.close(),
    };
  }
  const client = new Client(url);
  await client.connect();
  client.setTypeParser(types.builtins.INT8, Number);
  return {
    tables:
      "select tablename as name from pg_tables where schemaname = 'public'",
    rows: async text => (await client.query(text)).rows,
    close: () => client.end(),
  };
}

/** Jest compares buffers a byte at a time, which is slow. */
const comparable = row =>
  Object.fromEntries(
    Object.entries(row).map(([column, cell]) => [
      column,
      Buffer.isBuffer(cell) ? cell.toString('hex') : cell,
    ]),
  );

/** Every table's rows, read as an outside program would, in an order that both databases share. */
export async function everyRow(location) {
  const { tables, rows, close } = await connect(location);
  const found = {};
  for (const { name } of await rows(tables)) {
    const all = await rows(`select * from "${name}" order by 1`);
    found[name] = Array.from(all, comparable);
  }
  await close();
  return found;
}
