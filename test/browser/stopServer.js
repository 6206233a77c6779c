export default async function stopServer() {
  await globalThis.appServer.stop();
}
