import { vault } from '../../services/device';
import { holdApp } from './holdApp';

function isKeystoreLocked(): Promise<boolean> {
  return vault.read().then(
    () => false,
    () => true,
  );
}

/** One background run, with or without a screen. False if another soon is worthwhile. */
export async function sendInBackground(): Promise<boolean> {
  // Without its tokens, the engine would take the user for signed out.
  if (await isKeystoreLocked()) {
    return false;
  }
  const { starting, release } = holdApp();
  try {
    const app = await starting;
    return app.ok && (await app.sendQueued());
  } finally {
    release();
  }
}
