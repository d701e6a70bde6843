import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { buildSync } from 'esbuild';

const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const count = Number(process.env.SIMULATION_SEEDS ?? 200);
const processes = availableParallelism();
// A process grows with each server that it builds, so none lives long.
const share = Math.min(Math.ceil(count / processes), 100);

const folder = mkdtempSync(join(tmpdir(), 'waterops-simulation-'));
const stopOthers = new AbortController();

afterAll(() => {
  stopOthers.abort();
  rmSync(folder, { recursive: true });
});

// Outside Jest's sandbox a seed takes less than half the time, and every core can help.
test(
  `${count} seeds lose nothing, double nothing and end level`,
  async () => {
    const program = join(folder, 'runSeeds.js');
    buildSync({
      entryPoints: [join(__dirname, 'runSeeds.ts')],
      outfile: program,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3', '@node-rs/argon2'],
    });
    const env = {
      ...process.env,
      NODE_PATH: module.paths.join(delimiter),
    };
    const last = first + count - 1;
    let next = first;
    let actions = 0;
    async function takeSeeds() {
      while (next <= last) {
        const range = [next, Math.min(next + share - 1, last)];
        next += share;
        const { stdout } = await promisify(execFile)(
          process.execPath,
          ['--max-semi-space-size=64', program, ...range.map(String)],
          { env, signal: stopOthers.signal },
        );
        actions += Number(stdout);
      }
    }

    await Promise.all(Array.from({ length: processes }, takeSeeds));
    expect(actions).toBeGreaterThan(count * 5);
  },
  60_000 + count * 3_000,
);
