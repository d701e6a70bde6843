import type { Command } from 'commander';
import type { FastifyPluginAsync } from 'fastify';
import { addBasemapOptions } from '../basemap/options';
import type { BasemapOptions } from '../basemap/options';
import { isDemo } from '../store/counter';
import { addListenOptions } from './listenOptions';
import type { ListenOptions } from './listenOptions';
import { withStore } from '../cli/withStore';

const warnOfNoToken: FastifyPluginAsync = async app => {
  app.addHook('onListen', async () =>
    app.log.warn(
      'No Mapbox token: the phone apps will show no map, though search, lists and every action work. Give --mapbox-token or MAPBOX_TOKEN. Browsers need none.',
    ),
  );
};

async function serve(options: ListenOptions & BasemapOptions): Promise<void> {
  const { runServer } = await import('./runServer');
  const { openBasemap } = await import('../basemap/openBasemap');
  const { basemapRoutes } = await import('../basemap/routes');
  const plugins = [
    basemapRoutes(await openBasemap(options)),
    ...(options.mapboxToken ? [] : [warnOfNoToken]),
  ];
  await withStore(async store => {
    if (await isDemo(store)) {
      throw new Error(
        "This is a demo's database, with made-up assets and accounts. Point WATEROPS_DATA at another folder.",
      );
    }
    const { stopped } = await runServer(store, { ...options, plugins });
    await stopped;
  });
}

export function registerServeCommand(program: Command): void {
  const command = program
    .command('serve')
    .description('serve the API and the web app');
  addBasemapOptions(addListenOptions(command)).action(serve);
}
