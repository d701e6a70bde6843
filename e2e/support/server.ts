import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { serverBundle } from '../../scripts/build';

export const PASSWORD = 'a password for tests';

/** Everyone but the manager, who covers all zones, works in the north. */
export const accounts = {
  inspector: {
    email: 'inspector@example.org',
    name: 'Day Inspector',
    role: 'inspector',
  },
  colleague: {
    email: 'colleague@example.org',
    name: 'Night Inspector',
    role: 'inspector',
  },
  supervisor: {
    email: 'supervisor@example.org',
    name: 'Shift Supervisor',
    role: 'supervisor',
  },
  manager: {
    email: 'manager@example.org',
    name: 'Network Manager',
    role: 'manager',
  },
  inactive: {
    email: 'inactive@example.org',
    name: 'New Inspector',
    role: 'inspector',
  },
};

export const CENTRE = { lat: 31.95, lng: 35.91 };

function environment(dataFolder) {
  const { DATABASE_URL: _ignored, ...rest } = process.env;
  // Given extra certificates, Node parses all of its own at every start.
  return { ...rest, WATEROPS_DATA: dataFolder, NODE_EXTRA_CA_CERTS: '' };
}

async function waterops(dataFolder, args, input = '') {
  const running = promisify(execFile)(
    process.execPath,
    [serverBundle, ...args],
    { env: environment(dataFolder) },
  );
  running.child.stdin.end(input);
  return (await running).stdout;
}

export async function addZonesAndAccounts(dataFolder) {
  await waterops(dataFolder, ['zone', 'add', 'north', 'North']);
  await waterops(dataFolder, ['zone', 'add', 'south', 'South']);
  for (const [key, { email, name, role }] of Object.entries(accounts)) {
    const options = ['--name', name, '--role', role, '--password-stdin'];
    const zones = role === 'manager' ? [] : ['--zones', 'north'];
    const inactive = key === 'inactive' ? ['--inactive'] : [];
    await waterops(
      dataFolder,
      ['user', 'add', email, ...options, ...zones, ...inactive],
      PASSWORD,
    );
  }
}

/** A real `waterops` process, and what its administrator and outside programs can do to it. */
export class RunningServer {
  url = '';
  /** Everything that the process has printed. */
  output = '';
  private process;
  private tokens = new Map();

  constructor(
    readonly dataFolder,
    private args = ['serve'],
  ) {}

  /** After `stop`, it comes back on the same port. */
  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(
      process.execPath,
      [serverBundle, ...this.args, '--port', port],
      {
        cwd: this.dataFolder,
        env: environment(this.dataFolder),
      },
    );
    this.process = child;
    child.stderr.on('data', text => (this.output += text));
    this.url = await new Promise((resolve, reject) => {
      child.once('exit', () =>
        reject(new Error(`The server stopped:\n${this.output}`)),
      );
      createInterface(child.stdout).on('line', line => {
        this.output += `${line}\n`;
        const address = /Listening on (https?:\/\/[^\s"]+)/.exec(line);
        if (address) {
          resolve(address[1]);
        }
      });
    });
  }

  async stop() {
    if (this.process.kill()) {
      await once(this.process, 'exit');
    }
  }

  cli(...args) {
    return waterops(this.dataFolder, args);
  }

  /** Calls the API as one of `accounts`: a GET, or a POST when there is a body. */
  async call(account, path, body = undefined) {
    if (!this.tokens.has(account)) {
      const grant = await this.fetchJson('/auth/login', {
        email: accounts[account].email,
        password: PASSWORD,
      });
      this.tokens.set(account, grant.accessToken);
    }
    return this.fetchJson(path, body, {
      authorization: `Bearer ${this.tokens.get(account)}`,
    });
  }

  /** Sends one item that must be accepted, and returns the rows that it changed. */
  async send(account, kind, payload) {
    const { results, changed } = await this.call(account, '/outbox', {
      items: [{ id: randomUUID(), kind, payload }],
    });
    if (results[0].status !== 'accepted') {
      throw new Error(`Not accepted: ${JSON.stringify(results[0])}`);
    }
    return changed;
  }

  async addAsset(code, fields = {}) {
    const changes = {
      type: 'valve',
      code,
      name: `Asset ${code}`,
      zoneId: 'north',
      ...CENTRE,
      ...fields,
    };
    return (await this.create('asset', changes)).assets[0];
  }

  async addLine(code, points, fields = {}) {
    const changes = {
      code,
      points,
      zoneId: 'north',
      diameterMm: 150,
      ...fields,
    };
    return (await this.create('waterLine', changes)).waterLines[0];
  }

  async addReport(account, asset, fields = {}) {
    const report = {
      title: 'Leaking gland',
      description: '',
      priority: 'low',
      ...fields,
    };
    const changed = await this.send(account, 'report', {
      assetId: asset.id,
      createdAt: now(),
      ...report,
    });
    return changed.reports[0];
  }

  operate(account, asset, action) {
    return this.send(account, 'command', {
      assetId: asset.id,
      action,
      issuedAt: now(),
      baseVersion: asset.version,
    });
  }

  private create(target, changes) {
    return this.send('manager', 'assetEdit', {
      target,
      targetId: randomUUID(),
      changes,
      issuedAt: now(),
      baseVersion: 0,
    });
  }

  private async fetchJson(path, body, headers = {}) {
    const response = await fetch(this.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${path} answered ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }
}

function now() {
  return new Date().toISOString();
}
