import { serveApp } from '../../scripts/browser/serveApp';

export default async function startServer() {
  globalThis.appServer = await serveApp();
  process.env.APP_URL = globalThis.appServer.url;
}
