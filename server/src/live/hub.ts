import { findCaller, usersOfSignIns } from '../accounts/callers';
import type { Caller } from '../accounts/callers';
import type { Clock } from '../clock';
import { hasLost } from '../store/checkpoints';
import type { Store } from '../store/types';
import { SYNC_NEEDED } from './feed';
import type { Audience } from './feed';
import { deliver, encoded } from './listener';
import type { Listener } from './listener';

export const closeCodes = {
  goingAway: 1001,
  fault: 1011,
  badMessage: 4400,
  unauthorized: 4401,
  notActivated: 4403,
  historyLost: 4409,
} as const;

interface Greeting {
  accessToken: string;
  seen?: string | null;
}

/** The sockets whose users have been let in. */
export interface Hub extends Audience {
  /** Lets the socket in and says so, or closes it. */
  admit(listener: Listener, greeting: Greeting): Promise<void>;
  closeExpired(): void;
}

export function createHub(store: Store, clock: Clock): Hub {
  const callers = new Map<Listener, Caller>();
  let rechecks = 0;

  function dismiss(listener: Listener, isDeactivated: boolean): void {
    callers.delete(listener);
    listener.socket.close(
      isDeactivated ? closeCodes.notActivated : closeCodes.unauthorized,
    );
  }

  async function admit(listener: Listener, greeting: Greeting): Promise<void> {
    const { accessToken, seen } = greeting;
    const rechecksBefore = rechecks;
    const mustReset = await hasLost(store, seen);
    const caller = await findCaller(store, accessToken, ['access'], clock());
    // A recheck that ran meanwhile did not see this socket, and our answer may predate it.
    if (rechecks !== rechecksBefore) {
      return admit(listener, greeting);
    }
    if (!caller?.user.active) {
      dismiss(listener, caller !== undefined);
    } else if (mustReset) {
      listener.socket.close(closeCodes.historyLost);
    } else if (listener.socket.readyState === listener.socket.OPEN) {
      callers.set(listener, caller);
      listener.socket.once('close', () => callers.delete(listener));
      deliver(listener, encoded([{ type: 'ready' }]));
    }
  }

  return {
    admit,
    size: () => callers.size,
    broadcast(messages) {
      const texts = encoded(messages);
      for (const listener of callers.keys()) {
        deliver(listener, texts);
      }
    },
    dropAll() {
      callers.forEach((_, { socket }) => socket.close(closeCodes.historyLost));
      callers.clear();
    },
    async recheck() {
      rechecks += 1;
      const present = [...callers];
      const signInIds = present.map(([, { signInId }]) => signInId);
      const users = await usersOfSignIns(store, signInIds);
      for (const [listener, { signInId }] of present) {
        if (!users.get(signInId)?.active) {
          // The app's next request tells it why.
          deliver(listener, encoded([SYNC_NEEDED]));
          dismiss(listener, users.has(signInId));
        }
      }
    },
    closeExpired() {
      const now = clock();
      for (const [listener, { expiresAt }] of callers) {
        if (expiresAt <= now) {
          dismiss(listener, false);
        }
      }
    },
  };
}
