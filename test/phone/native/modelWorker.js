require('tsx/cjs');
const { workerData } = require('node:worker_threads');
const { loadPoseModels } = require('../../../scripts/media/loadPoseModels');

const { port, answered } = workerData;
const loading = loadPoseModels();

port.on('message', async ({ name, inputs }) => {
  const models = await loading;
  port.postMessage(await models[name](inputs));
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
