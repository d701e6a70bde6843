import { crashReporter } from '../../services/crash';
import {
  isDamage,
  openDatabase,
  watchForDamage,
} from '../../services/database';
import type { LocalDatabase } from '../../services/database';
import { openDriver } from '../../services/database/drivers';
import { settings } from '../../services/device';
import { repairDatabase } from '../../services/engine';
import type { Repair } from '../../services/engine';

/** A damaged file is never deleted: the app leaves it and moves on to the next number. */
interface FileInUse {
  number: number;
  isDamaged?: boolean;
  /** Until the user has read of it. */
  repair?: Repair;
}

export interface OpenFile {
  database: LocalDatabase;
  repair: Repair | undefined;
  /** Resolves if the file proves damaged. Opening it again then repairs it. */
  damaged: Promise<void>;
}

const SETTING = 'databaseFile';

async function fileInUse(): Promise<FileInUse> {
  return (await settings.read<FileInUse>(SETTING)) ?? { number: 1 };
}

async function replaceFile({ number }: FileInUse): Promise<FileInUse> {
  const repair = await repairDatabase(
    () => openDriver(number),
    await openDriver(number + 1),
  );
  const next = { number: number + 1, repair };
  await settings.write(SETTING, next);
  return next;
}

async function open(file: FileInUse): Promise<OpenFile> {
  let onDamage = (): void => undefined;
  const damaged = new Promise<void>(resolve => (onDamage = resolve)).then(() =>
    settings.write(SETTING, { ...file, isDamaged: true }),
  );
  const driver = watchForDamage(await openDriver(file.number), onDamage);
  return { database: await openDatabase(driver), repair: file.repair, damaged };
}

export async function openDatabaseFile(): Promise<OpenFile> {
  const file = await fileInUse();
  if (!file.isDamaged) {
    try {
      return await open(file);
    } catch (error) {
      if (!isDamage(error)) {
        throw error;
      }
      crashReporter.record(error);
    }
  }
  return open(await replaceFile(file));
}

export async function acknowledgeRepair(): Promise<void> {
  await settings.write(SETTING, { ...(await fileInUse()), repair: undefined });
}
