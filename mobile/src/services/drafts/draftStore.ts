import type { Statement } from '../database/types';
import type { Services } from '../state/types';

export interface DraftRoute {
  name: string;
  params?: object;
}

/** One user's half-written input. It is written even after their session has ended. */
export class DraftStore {
  /** Typing is quicker than the disk, so only each key's latest change waits. */
  private readonly unwritten = new Map<string, Statement>();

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
    const isCommitDue = this.unwritten.size > 0;
    this.unwritten.set(
      key,
      json === null
        ? {
            sql: 'DELETE FROM drafts WHERE userId = ? AND key = ?',
            params: [this.userId, key],
          }
        : {
            sql: 'INSERT OR REPLACE INTO drafts (userId, key, json, route) VALUES (?, ?, ?, ?)',
            params: [
              this.userId,
              key,
              json,
              route ? JSON.stringify(route) : null,
            ],
          },
    );
    if (!isCommitDue) {
      // A failed commit raises the storage warning by itself.
      this.commit(tx => {
        const statements = [...this.unwritten.values()];
        this.unwritten.clear();
        return tx.execute(statements);
      }).catch(() => this.unwritten.clear());
    }
  }

  /** In a transaction, so as to come after the writes that wait. */
  private select(
    rest: string,
    ...params: string[]
  ): Promise<{ json: string; route: string | null }[]> {
    return this.commit(tx =>
      tx.query<{ json: string; route: string | null }>(
        `SELECT json, route FROM drafts WHERE userId = ? ${rest}`,
        [this.userId, ...params],
      ),
    ).catch(() => []);
  }
}
