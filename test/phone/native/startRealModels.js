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
  const last = {};
  return {
    run(name, inputs) {
      const bytes = inputs.map(({ buffer }) => Buffer.from(buffer));
      // A still mannequin gives the same inputs hundreds of times.
      if (!last[name]?.bytes.every((before, at) => before.equals(bytes[at]))) {
        Atomics.store(answered, 0, 0);
        port1.postMessage({ name, inputs });
        while (Atomics.wait(answered, 0, 0, GIVE_UP_MS) === 'ok') {
          // The wake-up may be a late one for the answer before, so look again.
        }
        const outputs = receiveMessageOnPort(port1).message;
        last[name] = { bytes: bytes.map((input) => Buffer.from(input)), outputs };
      }
      return last[name].outputs;
    },
    stop: () => worker.terminate(),
  };
}
