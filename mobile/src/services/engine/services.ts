import { authApi } from '../api/auth';
import { serverApi } from '../api/serverApi';
import { createTransport } from '../api/transport';
import { Credentials } from '../state/credentials';
import { mapTokenRenewed, signInRefused } from '../state/sessionSlice';
import { ServerClock } from '../state/serverClock';
import { serverLost, serverRegained } from '../state/syncSlice';
import { createCommitter } from './committer';
import type { StoreAccess } from './committer';
import type { PlatformPorts, StandardPorts } from '../state/ports';
import type { Services } from '../state/types';

export function createServices(
  ports: PlatformPorts & StandardPorts,
  store: StoreAccess,
): Services {
  const serverClock = new ServerClock(ports.clock);
  const send = createTransport({
    serverUrl: ports.serverUrl,
    adapter: ports.httpAdapter,
    uptime: () => ports.clock.uptime(),
    expectTime: () => serverClock.expectTime(),
    onReach(reached) {
      if (store.getState().sync.reached !== reached) {
        store.dispatch(reached ? serverRegained() : serverLost());
      }
    },
  });
  const auth = authApi(send);
  const credentials = new Credentials(ports.vault, auth, {
    onRenewed: mapToken => store.dispatch(mapTokenRenewed(mapToken)),
    onRefused: ending => store.dispatch(signInRefused(ending)),
    onVaultFault: error => ports.crashReporter.record(error),
  });
  const api = serverApi((request, schema) =>
    credentials.authorise(accessToken =>
      send(
        {
          ...request,
          headers: {
            ...request.headers,
            Authorization: `Bearer ${accessToken}`,
          },
        },
        schema,
      ),
    ),
  );
  return {
    ...ports,
    ...createCommitter(ports, store),
    auth,
    api,
    credentials,
    serverClock,
  };
}
