import { emit, emitterMethods, platform, strict } from './nativeModule';

export const PERIODIC = 'react-native-background-fetch';
const AVAILABLE = 2;

const running = new Map();

function finish(taskId) {
  running.get(taskId)?.();
  running.delete(taskId);
}

/** As BackgroundFetch.java does, scheduling a task again ends its run. */
function schedule(taskId, config) {
  if (platform() === 'android') {
    finish(taskId);
  }
  scheduler.tasks.set(taskId, config);
}

export const scheduler = {
  tasks: new Map(),
  /** Runs a task, and resolves when the app says that it has finished. */
  run(taskId) {
    const config = scheduler.tasks.get(taskId);
    expect(config).toBeDefined();
    if (taskId !== PERIODIC) {
      scheduler.tasks.delete(taskId);
    }
    const finished = new Promise(resolve => running.set(taskId, resolve));
    const event = { taskId, timeout: false };
    if (platform() === 'ios') {
      emit('fetch', event);
    } else {
      expect(config).toMatchObject({
        enableHeadless: true,
        stopOnTerminate: false,
      });
      const { AppRegistry } = require('react-native');
      AppRegistry.startHeadlessTask(1, 'BackgroundFetch', event);
    }
    return finished;
  },
  timeOut: taskId => emit('fetch', { taskId, timeout: true }),
};

export const RNBackgroundFetch = strict('RNBackgroundFetch', {
  ...emitterMethods,
  async configure(config) {
    expect(config.minimumFetchInterval).toBeGreaterThanOrEqual(15);
    schedule(PERIODIC, config);
    return AVAILABLE;
  },
  async scheduleTask(config) {
    expect(config.taskId).toMatch(/^com\.transistorsoft\./);
    // FetchJobService.java drops a job that starts sooner.
    expect(config.delay).toBeGreaterThan(1_000);
    schedule(config.taskId, config);
    return true;
  },
  finish,
});
