import { metaEntry } from '../database/meta';
import type { LocalDatabase, Statement } from '../database/types';
import type { Clock } from './ports';

const YEAR_MS = 365 * 24 * 60 * 60_000;

interface Reading {
  /** The server's time at the last contact. */
  contactAt: number;
  /** The server's time less the device's. */
  offset: number;
  /** Time since that contact, which only ever grows. */
  silenceMs: number;
  /** The corrected time when `silenceMs` was last raised. */
  seenAt: number;
}

const storedReading = metaEntry<Reading>('clock');

/** The server's time, as well as a device with a clock of its own can tell it. */
export class ServerClock {
  private reading: Reading = {
    contactAt: 0,
    offset: 0,
    silenceMs: 0,
    seenAt: 0,
  };
  private uptimeAtContact = 0;
  private uptimeWhenSeen = 0;

  constructor(private readonly device: Clock) {}

  async restore(database: LocalDatabase): Promise<void> {
    this.adopt((await storedReading.read(database)) ?? this.reading);
  }

  save(): Statement {
    this.sinceContact();
    return storedReading.write(this.reading);
  }

  /** Call it as a request leaves, and give the result the time in the answer. */
  expectTime(): (serverTime: string) => void {
    const sentAt = this.device.now();
    const uptimeWhenSent = this.device.uptime();
    return serverTime => {
      const now = this.device.now();
      // Uptime pauses if the device falls asleep with the answer on its way.
      const roundTripMs = Math.max(
        now - sentAt,
        Math.ceil(this.device.uptime() - uptimeWhenSent),
      );
      const contactAt = Date.parse(serverTime);
      // The server read its clock at some moment of the round trip. Any offset
      // in that range may be true: none is likeliest, and then the last one.
      const least = contactAt - now;
      const nearest = (guess: number): number =>
        Math.min(Math.max(guess, least), least + roundTripMs);
      const offset = nearest(0) === 0 ? 0 : nearest(this.reading.offset);
      const seenAt = now + offset;
      this.adopt({ contactAt, offset, silenceMs: seenAt - contactAt, seenAt });
    };
  }

  /** Never earlier than the last contact and the time that the app has run since. */
  now(): number {
    const running = Math.floor(this.device.uptime() - this.uptimeAtContact);
    return Math.max(this.corrected(), this.reading.contactAt + running);
  }

  /** Counts only steps forward, so that turning the clock back gains nothing. */
  sinceContact(): number {
    const { contactAt, silenceMs, seenAt } = this.reading;
    const now = this.corrected();
    const uptime = this.device.uptime();
    // A flat battery can reset the date to 1970. Putting that right is not time passing.
    const putRight = seenAt < contactAt - YEAR_MS && now >= contactAt;
    const step = putRight ? now - contactAt - silenceMs : now - seenAt;
    this.reading = {
      ...this.reading,
      silenceMs: silenceMs + Math.max(step, uptime - this.uptimeWhenSeen),
      seenAt: now,
    };
    this.uptimeWhenSeen = uptime;
    return this.reading.silenceMs;
  }

  private corrected(): number {
    return this.device.now() + this.reading.offset;
  }

  private adopt(reading: Reading): void {
    this.reading = reading;
    this.uptimeAtContact = this.uptimeWhenSeen = this.device.uptime();
  }
}
