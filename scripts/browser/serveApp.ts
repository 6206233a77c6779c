import type { AddressInfo } from 'node:net';
import webpack, { type Configuration, type FileCacheOptions } from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import configure from '../../dev/webpack.config';

const HOUR_MS = 3_600_000;

/** Saving webpack's cache stalls this process, and with it the stand-in voice, for seconds. */
const SAVE_CACHE_ON_STOP = {
  idleTimeout: HOUR_MS,
  idleTimeoutForInitialStore: HOUR_MS,
  idleTimeoutAfterLargeChanges: HOUR_MS,
};

/** Serves what `npm run dev` serves, on a free loopback port and with no live reload. */
export async function serveApp(mode: 'development' | 'production' = 'development') {
  const config = configure({}, { mode }) as Configuration;
  const compiler = webpack({
    ...config,
    cache: { ...(config.cache as FileCacheOptions), ...SAVE_CACHE_ON_STOP },
    infrastructureLogging: { level: 'error' },
    watchOptions: { ignored: /./ },
  });
  const compiled = new Promise<webpack.Stats>((resolve) =>
    compiler.hooks.done.tap('serveApp', resolve),
  );
  const server = new WebpackDevServer(
    { ...config.devServer, port: 0, client: false, webSocketServer: false },
    compiler,
  );
  await server.start();

  async function stop() {
    await server.stop();
    await new Promise((resolve) => compiler.close(resolve));
  }

  if ((await compiled).hasErrors()) {
    await stop();
    throw new Error('The browser build failed: see the errors above');
  }
  const { port } = server.server?.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, stop };
}
