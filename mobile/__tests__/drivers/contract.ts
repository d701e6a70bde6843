const CREATE = `CREATE TABLE items (
  id INTEGER PRIMARY KEY, name TEXT, amount REAL, parent INTEGER REFERENCES items (id)
)`;

const add = (id, name = 'valve', amount = null, parent = null) => ({
  sql: 'INSERT INTO items (id, name, amount, parent) VALUES (?, ?, ?, ?)',
  params: [id, name, amount, parent],
});
const sql = text => ({ sql: text });
const idsIn = async driver =>
  (await driver.query('SELECT id FROM items ORDER BY id')).map(row => row.id);

/**
 * What every database driver must do. Each case takes `open`, which opens one
 * and the same database, empty at first, and the test runner's `expect`.
 */
export const driverContract = {
  async 'gives back what was stored'(open, expect) {
    const rows = [
      { id: 1, name: 'محبس \'الشمال\' 💧 "?"; --', amount: 31.123456789012 },
      { id: 2, name: '', amount: -1e-7 },
      { id: 3, name: null, amount: null },
      { id: 4, name: '007', amount: 0 },
      { id: 1_800_000_000_123, name: 'x'.repeat(200_000), amount: 2 ** 40 },
    ];
    const driver = await open();
    await driver.execute([
      sql(CREATE),
      ...rows.map(({ id, name, amount }) => add(id, name, amount)),
    ]);
    expect(
      await driver.query('SELECT id, name, amount FROM items ORDER BY id'),
    ).toEqual(rows);
  },

  async 'compares bound numbers with typed columns as numbers'(open, expect) {
    const driver = await open();
    await driver.execute([
      sql(CREATE),
      ...[9.5, 10, 10.25, 100].map((amount, id) => add(id, 'valve', amount)),
    ]);
    const between = 'SELECT id FROM items WHERE amount BETWEEN ? AND ? LIMIT ?';
    expect(await driver.query(between, [9.75, 100, 2])).toEqual([
      { id: 1 },
      { id: 2 },
    ]);
    expect(await driver.query(between, [200, 300, 2])).toEqual([]);
  },

  async 'binds 999 values, and takes an empty batch'(open, expect) {
    const ids = Array.from({ length: 999 }, (_, id) => id);
    const driver = await open();
    await driver.execute([]);
    await driver.execute([sql(CREATE), add(0), add(998), add(999)]);
    expect(
      await driver.query(
        `SELECT count(*) AS found FROM items WHERE id IN (${ids.map(() => '?')})`,
        ids,
      ),
    ).toEqual([{ found: 2 }]);
  },

  async 'stops a batch at its first failure, and works on'(open, expect) {
    const driver = await open();
    await expect(
      driver.execute([sql(CREATE), add(1), add(1), add(2)]),
    ).rejects.toThrow(/UNIQUE/);
    await expect(driver.query('SELECT * FROM nowhere')).rejects.toThrow(
      /no such table/,
    );
    await driver.execute([add(3)]);
    expect(await idsIn(driver)).toEqual([1, 3]);
  },

  async 'holds a transaction open across calls'(open, expect) {
    const driver = await open();
    await driver.execute([sql(CREATE), sql('BEGIN IMMEDIATE'), add(1)]);
    expect(await idsIn(driver)).toEqual([1]);
    await driver.execute([add(2), sql('COMMIT')]);

    await driver.execute([sql('BEGIN'), add(3)]);
    await expect(driver.execute([add(1), sql('COMMIT')])).rejects.toThrow();
    await driver.execute([sql('ROLLBACK')]);
    expect(await idsIn(driver)).toEqual([1, 2]);
  },

  async 'keeps no part of a transaction that filled the disk'(open, expect) {
    const driver = await open();
    await driver.execute([sql(CREATE)]);
    await driver.query('PRAGMA max_page_count = 20');
    const tooLarge = add(2, 'x'.repeat(500_000));
    await expect(
      driver.execute([sql('BEGIN'), add(1), tooLarge, add(3), sql('COMMIT')]),
    ).rejects.toThrow(/full/);
    // SQLite may have rolled back by itself already.
    await driver.execute([sql('ROLLBACK')]).catch(() => {});
    expect(await idsIn(driver)).toEqual([]);
  },

  async 'enforces foreign keys'(open, expect) {
    const driver = await open();
    await expect(
      driver.execute([sql(CREATE), add(1, 'orphan', null, 99)]),
    ).rejects.toThrow(/FOREIGN KEY/);
  },

  async 'runs calls in the order they were made'(open, expect) {
    const driver = await open();
    const [, first, , second] = await Promise.all([
      driver.execute([sql(CREATE), add(1)]),
      idsIn(driver),
      driver.execute([add(2)]),
      idsIn(driver),
    ]);
    expect([first, second]).toEqual([[1], [1, 2]]);
  },

  async 'reads a table again after it has changed shape'(open, expect) {
    const driver = await open();
    await driver.execute([sql('CREATE TABLE notes (a TEXT)')]);
    await driver.execute([sql("INSERT INTO notes VALUES ('a')")]);
    await driver.query('SELECT * FROM notes');
    await driver.execute([sql('ALTER TABLE notes ADD COLUMN b TEXT')]);
    expect(await driver.query('SELECT * FROM notes')).toEqual([
      { a: 'a', b: null },
    ]);
  },

  async 'keeps only what was committed when reopened'(open, expect) {
    const driver = await open();
    await driver.execute([sql(CREATE), sql('PRAGMA user_version = 7'), add(1)]);
    await driver.execute([sql('BEGIN'), add(2)]);
    await driver.close();
    await expect(idsIn(driver)).rejects.toThrow();

    const reopened = await open();
    expect(await idsIn(reopened)).toEqual([1]);
    expect(await reopened.query('PRAGMA user_version')).toEqual([
      { user_version: 7 },
    ]);
  },
};
