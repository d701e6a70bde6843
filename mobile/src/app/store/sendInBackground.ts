import { vault } from '../../services/device';
import { selectUser } from '../../services/session';
import { selectConnection } from '../../services/sync';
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
    if (!app.ok) {
      return false;
    }
    await app.sendQueued();
    const state = app.store.getState();
    return !selectUser(state) || selectConnection(state).queued === 0;
  } finally {
    release();
  }
}
