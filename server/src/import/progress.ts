import { SingleBar } from 'cli-progress';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Where progress is drawn. Without one, the import is silent. */
export type ProgressStream = NodeJS.WritableStream & { isTTY?: boolean };

const CHUNK_SIZE = 500;
const LONG_JOB = 5_000;

/** Works through a list in chunks, emptying it to free memory, and shows a bar if it is long. */
export async function drainInChunks<T>(
  label: string,
  list: T[],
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
  // Taking from the front would move all that is left, each time.
  list.reverse();
  try {
    while (list.length > 0) {
      const chunk = list.splice(-CHUNK_SIZE).reverse();
      await work(chunk);
      bar?.increment(chunk.length);
      await yieldToEventLoop();
    }
  } finally {
    bar?.stop();
  }
}
