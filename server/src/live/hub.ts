import type { WebSocket } from 'ws';
import { findCaller, usersOfSignIns } from '../accounts/callers';
import type { Caller } from '../accounts/callers';
import type { Clock } from '../clock';
import type { Store } from '../store/types';
import { SYNC_NEEDED } from './feed';
import type { Audience } from './feed';
import { deliver, framed } from './frames';

export const closeCodes = {
  goingAway: 1001,
  fault: 1011,
  badMessage: 4400,
  unauthorized: 4401,
  notActivated: 4403,
} as const;

/** The sockets whose users have been let in. */
export interface Hub extends Audience {
  /** Lets the socket in and says so, or closes it. */
  admit(socket: WebSocket, accessToken: string): Promise<void>;
  closeExpired(): void;
}

export function createHub(store: Store, clock: Clock): Hub {
  const callers = new Map<WebSocket, Caller>();
  let rechecks = 0;

  function dismiss(socket: WebSocket, isDeactivated: boolean): void {
    callers.delete(socket);
    socket.close(
      isDeactivated ? closeCodes.notActivated : closeCodes.unauthorized,
    );
  }

  async function admit(socket: WebSocket, accessToken: string): Promise<void> {
    const rechecksBefore = rechecks;
    const caller = await findCaller(store, accessToken, ['access'], clock());
    // A recheck that ran meanwhile did not see this socket, and our answer may predate it.
    if (rechecks !== rechecksBefore) {
      return admit(socket, accessToken);
    }
    if (!caller?.user.active) {
      dismiss(socket, caller !== undefined);
    } else if (socket.readyState === socket.OPEN) {
      callers.set(socket, caller);
      socket.once('close', () => callers.delete(socket));
      deliver(socket, framed([{ type: 'ready' }]));
    }
  }

  return {
    admit,
    size: () => callers.size,
    broadcast(messages) {
      const frames = framed(messages);
      for (const socket of callers.keys()) {
        deliver(socket, frames);
      }
    },
    async recheck() {
      rechecks += 1;
      const present = [...callers];
      const signInIds = present.map(([, { signInId }]) => signInId);
      const users = await usersOfSignIns(store, signInIds);
      for (const [socket, { signInId }] of present) {
        if (!users.get(signInId)?.active) {
          // The app's next request tells it why.
          deliver(socket, framed([SYNC_NEEDED]));
          dismiss(socket, users.has(signInId));
        }
      }
    },
    closeExpired() {
      const now = clock();
      for (const [socket, { expiresAt }] of callers) {
        if (expiresAt <= now) {
          dismiss(socket, false);
        }
      }
    },
  };
}
