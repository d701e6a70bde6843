import { SingleBar } from 'cli-progress';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Where progress is drawn. Without one, the import is silent. */
export type ProgressStream = NodeJS.WritableStream & { isTTY?: boolean };

const CHUNK_SIZE = 2_000;
const LONG_JOB = 5_000;

/** Works through a list in chunks, and shows a bar if the list is long. */
export async function inChunks<T>(
  label: string,
  list: readonly T[],
  stream: ProgressStream | undefined,
  work: (chunk: T[]) => void | Promise<void>,
): Promise<void> {
  const bar =
    stream && list.length >= LONG_JOB
      ? new SingleBar({
          stream,
          format: `${label} {bar} {percentage}% ({value} of {total})`,
          noTTYOutput: true,
          fps: stream.isTTY ? 10 : 1,
        })
      : undefined;
  bar?.start(list.length, 0);
  try {
    for (let start = 0; start < list.length; start += CHUNK_SIZE) {
      const chunk = list.slice(start, start + CHUNK_SIZE);
      await work(chunk);
      bar?.increment(chunk.length);
      await yieldToEventLoop();
    }
  } finally {
    bar?.stop();
  }
}
