import { configureStore } from '@reduxjs/toolkit';
import type { Store, UnknownAction } from '@reduxjs/toolkit';
import createSagaMiddleware, { END } from 'redux-saga';
import { localApi } from '../state/localApi';
import { standardPorts } from '../state/ports';
import type { PlatformPorts, StandardPorts } from '../state/ports';
import { reducer } from '../state/reducer';
import type { AppDispatch, RootState } from '../state/reducer';
import type { Services } from '../state/types';
import { rootSaga } from './rootSaga';
import { sendQueued } from './sendQueued';
import { createServices } from './services';

export type EnginePorts = PlatformPorts & Partial<StandardPorts>;

export interface Engine {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** The time by the server's clock, as well as the device can tell it. */
  now(): number;
  /** For a background run: syncs at once, and ends when all is sent or its time is up. False if work remains. */
  sendQueued(): Promise<boolean>;
  /** Ends every loop, call and timer. The database stays open. */
  stop(): void;
}

/** Starts at once: the session is `restoring` until the device has been read. */
export function createEngine(ports: EnginePorts): Engine {
  const services: Services = createServices(
    { ...standardPorts, ...ports },
    {
      dispatch: action => store.dispatch(action),
      getState: () => store.getState(),
    },
  );
  const sagas = createSagaMiddleware({
    onError: error => ports.crashReporter.record(error),
  });
  const store: Engine['store'] = configureStore({
    reducer,
    devTools: false,
    middleware: standard =>
      standard({
        thunk: { extraArgument: services },
        // Both walk the whole cache on every action, and it holds a map's worth of rows.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, sagas),
  });
  const root = sagas.run(rootSaga, services);
  return {
    store,
    now: () => services.serverClock.now(),
    sendQueued: () => sagas.run(sendQueued, services).toPromise(),
    stop() {
      root.cancel();
      store.dispatch(END as UnknownAction);
      store.dispatch(localApi.util.resetApiState());
    },
  };
}
