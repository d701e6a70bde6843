import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { HeadlessEvent, TaskConfig } from 'react-native-background-fetch';

/** The least that either platform allows. */
const INTERVAL_MINUTES = 15;

const conditions = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

// Each waits for a network, and so runs as a crew drives into signal. Info.plist lists the ids.
// On Android the library drops a task that starts within a second, or twice in five.
const firstTry = { taskId: 'com.transistorsoft.outbox', delay: 5_000 };
const secondTry = { taskId: 'com.transistorsoft.outbox-again', delay: 120_000 };

/** It fails where the user has turned background work off. The app then sends while it is open. */
const ifAllowed = (request: Promise<unknown>): Promise<unknown> =>
  request.catch(() => undefined);

function schedule(task: TaskConfig): Promise<unknown> {
  return ifAllowed(
    BackgroundFetch.scheduleTask({
      ...conditions,
      ...task,
      requiresNetworkConnectivity: true,
    }),
  );
}

/** Phones only. `work` resolves false to ask for a second try. Call it as the bundle loads. */
export function runInBackground(work: () => Promise<boolean>): void {
  async function answer({ taskId, timeout }: HeadlessEvent): Promise<void> {
    try {
      const isDone = !timeout && (await work());
      if (!isDone && taskId === firstTry.taskId) {
        await schedule(secondTry);
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  async function askForRuns(): Promise<void> {
    await ifAllowed(
      BackgroundFetch.configure(
        { ...conditions, minimumFetchInterval: INTERVAL_MINUTES },
        taskId => answer({ taskId, timeout: false }),
        taskId => answer({ taskId, timeout: true }),
      ),
    );
    await schedule(firstTry);
  }

  if (Platform.OS === 'android') {
    // Asking for runs here would end the one for which Android has just started the app.
    BackgroundFetch.registerHeadlessTask(answer);
  } else {
    // After a launch, the library delivers a task only once it has been scheduled again.
    void askForRuns().then(() => schedule(secondTry));
  }
  AppState.addEventListener('change', state => {
    if (state === 'background') {
      void askForRuns();
    }
  });
}
