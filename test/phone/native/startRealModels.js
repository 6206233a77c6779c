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
  let last;
  return {
    run(name, input) {
      // A still mannequin gives the same input hundreds of times.
      if (!last?.input.equals(Buffer.from(input))) {
        Atomics.store(answered, 0, 0);
        port1.postMessage({ name, input });
        Atomics.wait(answered, 0, 0, GIVE_UP_MS);
        const outputs = receiveMessageOnPort(port1).message;
        last = { input: Buffer.from(input.slice(0)), outputs };
      }
      return last.outputs;
    },
    stop: () => worker.terminate(),
  };
}
