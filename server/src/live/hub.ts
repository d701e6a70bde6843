import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { findCaller, usersOfSignIns } from '../accounts/callers';
import type { Clock } from '../clock';
import type { Store } from '../store/types';
import { SYNC_NEEDED } from './feed';
import type { Audience } from './feed';
import { closeCodes, deliver, encode } from './listener';
import type { Listener } from './listener';

export interface Hub extends Audience {
  /** Lets the socket in and says so, or closes it. */
  admit(
    socket: WebSocket,
    wire: Socket | undefined,
    accessToken: string,
  ): Promise<Listener | undefined>;
  closeExpired(): void;
}

export function createHub(store: Store, clock: Clock): Hub {
  const listeners = new Set<Listener>();
  let rechecks = 0;

  function dismiss(listener: Listener, code: number): void {
    listeners.delete(listener);
    listener.socket.close(code);
  }

  const admit: Hub['admit'] = async (socket, wire, accessToken) => {
    const rechecksBefore = rechecks;
    const caller = await findCaller(store, accessToken, ['access'], clock());
    // A recheck that ran meanwhile did not see this socket, and our answer may predate it.
    if (rechecks !== rechecksBefore) {
      return admit(socket, wire, accessToken);
    }
    if (!caller?.user.active || socket.readyState !== socket.OPEN) {
      socket.close(caller ? closeCodes.notActivated : closeCodes.unauthorized);
      return undefined;
    }
    const listener = { socket, wire, caller };
    listeners.add(listener);
    socket.once('close', () => listeners.delete(listener));
    deliver(listener, [encode({ type: 'ready' })]);
    return listener;
  };

  return {
    admit,
    isEmpty: () => listeners.size === 0,
    broadcast(messages) {
      if (messages.length > 0) {
        const frames = messages.map(encode);
        listeners.forEach(listener => deliver(listener, frames));
      }
    },
    async recheck() {
      rechecks += 1;
      const present = [...listeners];
      const signInIds = present.map(({ caller }) => caller.signInId);
      const users = await usersOfSignIns(store, signInIds);
      const shutOut = present.filter(
        ({ caller }) => !users.get(caller.signInId)?.active,
      );
      for (const listener of shutOut) {
        // The app's next request tells it why.
        deliver(listener, [encode(SYNC_NEEDED)]);
        dismiss(
          listener,
          users.has(listener.caller.signInId)
            ? closeCodes.notActivated
            : closeCodes.unauthorized,
        );
      }
    },
    closeExpired() {
      const now = clock();
      for (const listener of listeners) {
        if (listener.caller.expiresAt <= now) {
          dismiss(listener, closeCodes.unauthorized);
        }
      }
    },
  };
}
