import type { AxiosAdapter } from 'axios';
import type { CrashReporter } from '../crash/types';
import type { LocalDatabase } from '../database/types';
import type {
  Connectivity,
  Foreground,
  Unsubscribe,
  Vault,
} from '../device/types';

export interface Clock {
  /** The device's date, which may be wrong and may jump. */
  now(): number;
  /** Milliseconds that never jump, but may pause while the device sleeps. */
  uptime(): number;
  after(delayMs: number, callback: () => void): Unsubscribe;
}

export type LiveSocket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onerror' | 'onclose'
>;

/** What every platform has, and only a test or a benchmark replaces. */
export interface StandardPorts {
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): LiveSocket;
  clock: Clock;
  random(): number;
}

export interface PlatformPorts {
  database: LocalDatabase;
  serverUrl: string;
  connectivity: Connectivity;
  foreground: Foreground;
  vault: Vault;
  crashReporter: CrashReporter;
  newId(): string;
}

export const standardPorts: StandardPorts = {
  openSocket: url => new WebSocket(url),
  clock: {
    now: () => Date.now(),
    uptime: () => performance.now(),
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
  random: Math.random,
};
