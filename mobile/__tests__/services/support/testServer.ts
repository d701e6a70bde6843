import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  buildServer,
  changeUser,
  markAsRestored,
  openStore,
  readRecords,
  signOutEverywhere,
} from '@waterops/server';
import Database from 'better-sqlite3';
import { emailOf, foundTown } from './town';
import { DAY } from './virtualTime';

/** The real server on a SQLite file, which can be stopped, crashed and started again. */
export class TestServer {
  folder = mkdtempSync(join(tmpdir(), 'waterops-sync-'));
  file = join(this.folder, 'server.db');
  backupFile = join(this.folder, 'backup.db');
  clockError = 0;
  app = null;
  store = null;
  sockets = new Set();
  /** Called inside each write, after its work and before its commit. */
  beforeCommit = () => {};
  /** The database refuses this asset's commands, and takes everything else. */
  jammedAssetId = null;

  constructor(now) {
    this.now = () => now() + this.clockError;
  }

  static async found(now) {
    const server = new TestServer(now);
    await server.start();
    await server.store.write(writer => foundTown(writer, now()));
    return server;
  }

  async start() {
    const store = await openStore({ file: this.file }, { pollMs: DAY });
    const write = work =>
      store.write(async writer => {
        const result = await work({
          ...writer,
          insertRows: (table, rows, overwrite) =>
            table === 'commands' &&
            rows.some(row => row.assetId === this.jammedAssetId)
              ? Promise.reject(new Error('The row could not be stored.'))
              : writer.insertRows(table, rows, overwrite),
        });
        this.beforeCommit();
        return result;
      });
    const app = buildServer({ store: { ...store, write }, clock: this.now });
    await app.ready();
    Object.assign(this, { app, store });
  }

  /** No one is told: connections just break. */
  async stop() {
    const { app, store } = this;
    this.app = null;
    this.sockets.forEach(socket => socket.terminate());
    await app?.close();
    await (app && store.close());
  }

  backUp() {
    rmSync(this.backupFile, { force: true });
    const database = new Database(this.file);
    database.prepare('vacuum into ?').run(this.backupFile);
    database.close();
  }

  /** Unannounced, it is as if a snapshot of the machine were put back. */
  async restore({ announced }) {
    await this.stop();
    copyFileSync(this.backupFile, this.file);
    if (announced) {
      const store = await openStore({ file: this.file });
      await store.write(writer => markAsRestored(writer, this.now()));
      await store.close();
    }
    await this.start();
  }

  async dispose() {
    await this.stop();
    rmSync(this.folder, { recursive: true });
  }

  changeUser(userId, changes) {
    return this.store.write(writer =>
      changeUser(writer, emailOf(userId), changes, this.now()),
    );
  }

  endSignIns(userId) {
    return this.store.write(writer =>
      signOutEverywhere(writer, emailOf(userId), this.now()),
    );
  }

  records(collection) {
    return readRecords(this.store, collection, query => query.orderBy('id'));
  }

  async record(collection, id) {
    return (await this.records(collection)).find(record => record.id === id);
  }

  rows(table) {
    return this.store.db.selectFrom(table).selectAll().execute();
  }
}
