import type { Statement } from '../database/types';
import type { Services } from '../state/types';

export interface DraftRoute {
  name: string;
  params?: object;
}

interface DraftRow {
  json: string;
  route: string | null;
}

/** For a session's start, when no form is on show, whatever the last one left marked. */
export const closeDrafts: Statement = {
  sql: 'UPDATE drafts SET isOnShow = 0 WHERE isOnShow = 1',
};

/** One user's half-written input. It is written even after their session has ended. */
export class DraftStore {
  /** Typing is quicker than the disk, so only each key's latest change waits. */
  private readonly unwritten = new Map<string, Statement>();
  private readonly onShow = new Set<string>();
  private isCommitDue = false;

  constructor(
    private readonly commit: Services['commit'],
    private readonly userId: string,
  ) {}

  async read(key: string): Promise<string | null> {
    const [row] = await this.select('AND key = ?', key);
    return row?.json ?? null;
  }

  /** The form that was written in last. */
  async latestRoute(): Promise<DraftRoute | null> {
    const [row] = await this.select(
      'AND route IS NOT NULL ORDER BY rowid DESC LIMIT 1',
    );
    return row?.route ? JSON.parse(row.route) : null;
  }

  write(key: string, json: string | null, route?: object): void {
    const params = [this.userId, key];
    this.unwritten.set(
      key,
      json === null
        ? { sql: 'DELETE FROM drafts WHERE userId = ? AND key = ?', params }
        : {
            sql: 'INSERT OR REPLACE INTO drafts (userId, key, json, route) VALUES (?, ?, ?, ?)',
            params: [...params, json, route ? JSON.stringify(route) : null],
          },
    );
    this.save();
  }

  /** Until the returned function is called, the user's next queued item uses this draft up. */
  show(key: string): () => void {
    this.onShow.add(key);
    this.save();
    return () => {
      this.onShow.delete(key);
      this.save();
    };
  }

  private save(): void {
    if (this.isCommitDue) {
      return;
    }
    this.isCommitDue = true;
    this.commit(tx => {
      const writes = [...this.unwritten.values()];
      const marks = [...this.onShow].map(key => ({
        sql: 'UPDATE drafts SET isOnShow = 1 WHERE userId = ? AND key = ?',
        params: [this.userId, key],
      }));
      this.unwritten.clear();
      this.isCommitDue = false;
      return tx.execute([...writes, closeDrafts, ...marks]);
    }).catch(() => {
      // The failed commit has raised the storage warning.
      this.isCommitDue = false;
    });
  }

  /** In a transaction, so as to come after the writes that wait. */
  private select(rest: string, ...params: string[]): Promise<DraftRow[]> {
    return this.commit(tx =>
      tx.query<DraftRow>(
        `SELECT json, route FROM drafts WHERE userId = ? ${rest}`,
        [this.userId, ...params],
      ),
    ).catch(() => []);
  }
}
