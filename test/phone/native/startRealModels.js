import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

const GIVE_UP_MS = 120_000;

/** The shipped models behind a call that blocks, which LiteRT.js itself doesn't offer. */
export function startRealModels() {
  const { port1, port2: port } = new MessageChannel();
  const answered = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(require.resolve('./modelWorker'), {
    workerData: { port, answered },
    transferList: [port],
  });
  return {
    run(name, input) {
      Atomics.store(answered, 0, 0);
      port1.postMessage({ name, input });
      Atomics.wait(answered, 0, 0, GIVE_UP_MS);
      return receiveMessageOnPort(port1).message;
    },
    stop: () => worker.terminate(),
  };
}
