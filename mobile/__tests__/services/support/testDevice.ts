import { openDatabase, readShown } from '../../../src/services/database';
import { readStored } from '../../../src/services/database/records';
import { selectSessionStatus, signIn } from '../../../src/services/session';
import { createEngine } from '../../../src/services/engine';
import { selectConnection, submitItem } from '../../../src/services/sync';
import { queueApi } from '../../../src/services/sync/queue';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { Link } from './link';
import { emailOf, PASSWORD, uuid } from './town';

const never = new Promise(() => {});

function signal() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A phone: its disk, keystore and clock outlive the app, which can die at any step. */
export class TestDevice {
  secret = null;
  attached = true;
  clockError = 0;
  sleptMs = 0;
  /** The app dies before the step, of storage or network, that takes this to zero. */
  stepsToLive = Infinity;
  /** Says which statements the disk refuses. */
  diskFails = _sql => false;
  lastId = 0;
  errors = [];
  identified = null;
  app = null;

  constructor(time, server, number, diskImage) {
    this.disk = openNodeDriver(diskImage);
    Object.assign(this, { time, number, link: new Link(time, server) });
  }

  async start() {
    const { time, disk, link } = this;
    const app = { network: signal(), foreground: signal(), alive: true };
    app.death = new Promise(resolve => (app.onDeath = resolve));
    const survives = () => {
      if (app.alive && --this.stepsToLive <= 0) {
        this.kill();
      }
      return app.alive;
    };
    const step =
      action =>
      (...args) =>
        survives() ? action(...args) : never;
    const execute = step(async statement => {
      if (this.diskFails(statement.sql)) {
        throw new Error('database or disk is full');
      }
      await disk.execute([statement]);
    });

    this.app = app;
    const opening = openDatabase({
      query: step(disk.query),
      async execute(statements) {
        for (const statement of statements) {
          await execute(statement);
        }
      },
      close: async () => {},
    });
    app.database = await Promise.race([opening, app.death]).catch(error => {
      this.errors.push(error);
      this.kill();
    });
    if (!app.alive) {
      return;
    }
    app.engine = createEngine({
      database: app.database,
      serverUrl: 'https://waterops.test',
      httpAdapter: step(link.adapter),
      openSocket: link.openSocket,
      clock: {
        now: () => time.now() + this.clockError,
        uptime: () => time.now() - this.sleptMs,
        after(ms, callback) {
          const timer = setTimeout(callback, ms);
          return () => clearTimeout(timer);
        },
      },
      random: () => this.random(),
      connectivity: {
        subscribe: listener => {
          listener(this.attached);
          return app.network.subscribe(listener);
        },
      },
      foreground: app.foreground,
      vault: {
        read: step(async () => this.secret),
        write: step(async secret => (this.secret = secret)),
        clear: step(async () => (this.secret = null)),
      },
      crashReporter: {
        identify: userId => (this.identified = userId),
        record: error => this.errors.push(error),
      },
      newId: () => this.newId(),
    });
    if (!app.alive) {
      app.engine.stop();
    }
    await time.pass(0);
  }

  random = () => 0.5;

  nextId() {
    return uuid(this.number, this.lastId + 1);
  }

  newId() {
    return uuid(this.number, ++this.lastId);
  }

  kill() {
    const { app } = this;
    if (app?.alive) {
      app.alive = false;
      this.stepsToLive = Infinity;
      // What SQLite does on finding the journal of a process that died.
      this.disk.execute([{ sql: 'ROLLBACK' }]).catch(() => {});
      Promise.resolve().then(() => app.engine?.stop());
      app.onDeath();
    }
  }

  async restart() {
    this.kill();
    await this.start();
  }

  get state() {
    return this.app.engine.store.getState();
  }

  get connection() {
    return selectConnection(this.state);
  }

  get session() {
    return selectSessionStatus(this.state);
  }

  /** Gives the action's result, or nothing if the app died first. */
  run(action) {
    const { engine, death } = this.app;
    return this.time.wait(Promise.race([engine.store.dispatch(action), death]));
  }

  signIn(userId, password = PASSWORD) {
    return this.run(signIn({ email: emailOf(userId), password }));
  }

  submit(kind, payload, options = {}) {
    return this.run(submitItem({ kind, payload, ...options }));
  }

  command(assetId, action, options = {}) {
    return this.submit('command', { assetId, action }, options);
  }

  async queue() {
    const query = queueApi.endpoints.queue.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    });
    const { data, error } = await this.run(query);
    return data ?? { error };
  }

  async entries() {
    return (await this.queue()).entries;
  }

  shown(collection) {
    return readShown(this.disk, collection, 'ORDER BY id');
  }

  async shownRecord(collection, id) {
    return (await readShown(this.disk, collection, 'WHERE id = ?', [id]))[0];
  }

  asset(id) {
    return this.shownRecord('assets', id);
  }

  stored(collection) {
    return readStored(this.disk, collection, 'ORDER BY id');
  }

  setAttached(attached) {
    this.attached = attached;
    this.link.state = attached ? 'up' : 'refusing';
    this.app?.network.emit(attached);
  }

  returnToApp() {
    this.app.foreground.emit();
  }
}
