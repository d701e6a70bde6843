import { limits } from '@waterops/domain';
import { admissionProblem, usersOfSignIns } from '../accounts/callers';
import { isoTime } from '../clock';
import type { Clock } from '../clock';
import { ApiProblem } from '../problems';
import { hasLost, latestCheckpoint } from '../store/checkpoints';
import type { Counter, Store, Writer } from '../store/types';
import { applyIntakes } from './applyBatches';
import type { Outcome } from './applyBatches';
import { readBatch } from './intake';
import type { Batch, Intake } from './intake';
import { applyOneByOne } from './isolateFailures';

const ITEMS_PER_COMMIT = 4 * limits.batchItems;
const MOST_WAITING_BATCHES = 5_000;

type Submission = Pick<Batch, 'deviceId' | 'items'> & {
  signInId: string;
  seen?: string | null;
};

export type Answer = Outcome & { checkpoint: string };

interface Listeners {
  onFailure(error: unknown): void;
  onCommit(counter: Counter): void;
}

interface Waiting extends Submission {
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

type Apply = (writer: Writer, intakes: Intake[]) => Promise<Outcome[]>;

/**
 * Gives the way to submit a batch. Batches that arrive together share one
 * commit, and none is answered until that commit is on disk.
 */
export function createCommitQueue(
  store: Store,
  clock: Clock,
  { onFailure, onCommit }: Listeners,
): (submission: Submission) => Promise<Answer> {
  const queue: Waiting[] = [];
  let draining = false;

  async function commit(group: Waiting[], apply: Apply): Promise<void> {
    const admitted: Waiting[] = [];
    const { outcomes, counter } = await store.write(async writer => {
      // Read under the lock: an account can change while its batch waits.
      const signInIds = group.map(({ signInId }) => signInId);
      const users = await usersOfSignIns(writer, signInIds);
      const receivedAt = isoTime(clock());
      const intakes: Intake[] = [];
      for (const waiting of group) {
        const actor = users.get(waiting.signInId);
        if (!actor?.active) {
          waiting.reject(admissionProblem(actor));
        } else if (await hasLost(writer, waiting.seen)) {
          // The device has earlier work to bring back first, or its order would be lost.
          waiting.reject(new ApiProblem('history_lost'));
        } else {
          admitted.push(waiting);
          intakes.push(readBatch(writer, { ...waiting, actor, receivedAt }));
        }
      }
      return {
        outcomes: await apply(writer, intakes),
        counter: writer.counter,
      };
    });
    onCommit(counter);
    const checkpoint = latestCheckpoint(counter);
    // The authors already see their change, so the live events for everyone else go first.
    setImmediate(() =>
      admitted.forEach((waiting, index) =>
        waiting.resolve({ ...outcomes[index], checkpoint }),
      ),
    );
  }

  const applyWithCare: Apply = async (writer, intakes) => {
    const outcomes: Outcome[] = [];
    for (const intake of intakes) {
      outcomes.push(await applyOneByOne(writer, intake, onFailure));
    }
    return outcomes;
  };

  function nextGroup(): Waiting[] {
    let items = 0;
    const overflow = queue.findIndex(
      waiting => (items += waiting.items.length) > ITEMS_PER_COMMIT,
    );
    return queue.splice(0, overflow < 0 ? queue.length : overflow);
  }

  async function drain(): Promise<void> {
    const group = nextGroup();
    try {
      await commit(group, applyIntakes).catch(() =>
        commit(group, applyWithCare),
      );
    } catch (cause) {
      const problem = new ApiProblem('unavailable', { cause });
      group.forEach(waiting => waiting.reject(problem));
    }
    draining = false;
    schedule();
  }

  function schedule(): void {
    if (!draining && queue.length > 0) {
      draining = true;
      // Lets the other requests that have already arrived join this commit.
      setImmediate(drain);
    }
  }

  return submission =>
    new Promise((resolve, reject) => {
      if (queue.length >= MOST_WAITING_BATCHES) {
        throw new ApiProblem('busy', { retryAfterSeconds: 5 });
      }
      queue.push({ ...submission, resolve, reject });
      schedule();
    });
}
