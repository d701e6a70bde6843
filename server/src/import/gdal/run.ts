import { spawn } from 'node:child_process';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileProblem } from '../readers/source';

type Program = 'ogrinfo' | 'ogr2ogr' | 'gdaltransform' | 'projinfo';

export interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  input?: Iterable<string>;
}

/** Turns off what a file's contents could use to reach another file or an address. */
const SAFE_SETTINGS = {
  PROJ_NETWORK: 'OFF',
  GDAL_PAM_ENABLED: 'NO',
  SPATIALITE_LOAD: 'NO',
  OGR_SQLITE_STATIC_VIRTUAL_OGR: 'NO',
  OGR_SQLITE_ALLOW_EXTERNAL_ACCESS: 'NO',
  OGR_SQLITE_PRAGMA: 'trusted_schema=OFF',
};

/** GDAL reports a damaged row or lost letters, and then carries on and exits with 0. */
const COMPLAINT =
  /^ERROR \d+: (.*)|^Warning \d+: (.*(?:Recode|converted correctly).*)/m;
const COMPLAINTS_KEPT = 65_536;
const LONGEST_LINE = 2 ** 25;

function notInstalled(program: Program): FileProblem {
  return new FileProblem(
    `This file needs GDAL, and its program ${program} was not found. Install it with "apt install gdal-bin proj-bin" on Debian or Ubuntu, or "brew install gdal" on macOS. On Windows, install QGIS and run the import in its OSGeo4W Shell. CSV, xlsx, GeoJSON, KML and GPX in degrees need no GDAL.`,
  );
}

/** A program's output, some lines at a time. No shell is involved. */
export async function* outputLines(
  program: Program,
  args: readonly string[],
  { cwd, env, input }: RunOptions = {},
): AsyncGenerator<string[]> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...SAFE_SETTINGS, ...env },
  });
  const ended = new Promise<NodeJS.ErrnoException | number | null>(resolve =>
    child.on('error', resolve).on('close', resolve),
  );
  let complaints = '';
  child.stderr.setEncoding('utf8').on('data', text => {
    if (!COMPLAINT.test(complaints)) {
      complaints = complaints.slice(-COMPLAINTS_KEPT) + text;
    }
  });
  // A program that stops reading early says why when it exits.
  pipeline(Readable.from(input ?? []), child.stdin).catch(() => {});
  try {
    let unfinished = '';
    for await (const text of child.stdout.setEncoding('utf8')) {
      const lines: string[] = text.replaceAll('\r', '').split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop()!;
      if (unfinished.length > LONGEST_LINE) {
        throw new Error('One of its rows is too large.');
      }
      yield lines;
    }
    const outcome = await ended;
    if (outcome && typeof outcome === 'object') {
      throw outcome.code === 'ENOENT' ? notInstalled(program) : outcome;
    }
    // Given input, a program answers for each line of it, the failed ones too.
    const [, error, warning] = input ? [] : (COMPLAINT.exec(complaints) ?? []);
    if (outcome !== 0 || error || warning) {
      throw new Error(error ?? warning ?? 'GDAL does not recognise it.');
    }
  } finally {
    child.kill();
    await ended;
  }
}

export async function outputOf(
  ...call: Parameters<typeof outputLines>
): Promise<string> {
  const batches = [];
  for await (const lines of outputLines(...call)) {
    batches.push(lines);
  }
  return batches.flat().join('\n');
}

/** GDAL goes by a file's contents and not its name, and some formats are only pointers to other data. */
export async function onlyDrivers(
  ...wanted: string[]
): Promise<NodeJS.ProcessEnv> {
  const formats = await outputOf('ogrinfo', ['--formats']);
  const drivers = [...formats.matchAll(/^ +(.+?) -[\w ,]+- /gm)];
  const others = drivers
    .map(([, name]) => name)
    .filter(name => !wanted.includes(name));
  if (others.length === 0) {
    throw new Error("GDAL's list of formats could not be read.");
  }
  return { GDAL_SKIP: others.join(',') };
}
