import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import type { StoreLocation } from './types';

function dataFolder(): string {
  return resolve(process.env.WATEROPS_DATA || join(homedir(), '.waterops'));
}

export function isPostgresUrl(text: string): boolean {
  return /^postgres(ql)?:\/\//.test(text);
}

export function configuredLocation(): StoreLocation {
  const url = process.env.DATABASE_URL;
  if (!url) {
    return { file: join(dataFolder(), 'waterops.sqlite') };
  }
  if (!isPostgresUrl(url)) {
    throw new Error('DATABASE_URL must begin with postgres://');
  }
  return { url };
}
