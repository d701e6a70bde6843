import { limits } from '@waterops/domain';
import { metaEntry } from '../database/meta';
import type { LocalDatabase, Statement } from '../database/types';
import type { Clock } from './ports';

interface Reading {
  /** The server's time at the last contact. */
  contactAt: number;
  /** The server's time less the device's. */
  offset: number;
  /** Time since that contact. */
  silenceMs: number;
  /** How much of it the app has been running for, which no clock setting alters. */
  runningMs?: number;
  /** The corrected time when `silenceMs` was last set. */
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

  /**
   * A clock that reads within the offline limit after the last contact is
   * believed, as it may just have been put right. Of any other, only the steps
   * forward count, so that turning it back gains nothing.
   */
  sinceContact(): number {
    const { contactAt, silenceMs, seenAt } = this.reading;
    const now = this.corrected();
    const uptime = this.device.uptime();
    const ran = uptime - this.uptimeWhenSeen;
    const runningMs = (this.reading.runningMs ?? 0) + ran;
    // The offset no longer applies to a clock that was wrong at the contact and is right now.
    const believed = [now, this.device.now()]
      .map(time => time - contactAt)
      .find(elapsed => elapsed >= 0 && elapsed < limits.offlineSessionMs);
    this.reading = {
      ...this.reading,
      silenceMs: Math.max(
        believed ?? silenceMs + Math.max(now - seenAt, ran),
        runningMs,
      ),
      runningMs,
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
