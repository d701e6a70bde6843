import type { Point } from '@waterops/domain';

export type Unsubscribe = () => void;

/** One secret, kept by the platform's keystore. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls back at once and on each change. False only when no network is attached at all. */
  subscribe(listener: (attached: boolean) => void): Unsubscribe;
}

export interface Foreground {
  /** Calls back each time the user returns to the app. */
  subscribe(listener: () => void): Unsubscribe;
}

export type LocationOutcome =
  | {
      status: 'found';
      point: Point;
      accuracyMetres: number;
      /** The way that the user is moving, in degrees clockwise from north. */
      course?: number;
    }
  | { status: 'denied' | 'unavailable' };

export interface Locator {
  /** Whether the user has refused location. It never prompts. */
  isDenied(): Promise<boolean>;
  locate(): Promise<LocationOutcome>;
  /** Calls back as the user moves. */
  follow(listener: (outcome: LocationOutcome) => void): Unsubscribe;
}

export interface OtherApps {
  hasAppleMaps: boolean;
  copy(text: string): Promise<void>;
  /** Some desktop browsers have no share sheet. */
  share?(text: string): Promise<unknown>;
}

export interface Disk {
  /** Null when the platform cannot tell. */
  freeBytes(): Promise<number | null>;
  /** Asks the platform not to evict this app's data. */
  keepData(): Promise<void>;
}

/** Small preferences, such as the language. Never a crew's work. */
export interface Settings {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
}
