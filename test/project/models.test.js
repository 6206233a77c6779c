import { readFileSync } from 'node:fs';
import { SHIPPED_MODELS } from '../../scripts/models/modelFiles';
import { readModel } from '../../scripts/models/tflite';

// fast-tflite keeps one buffer for each name, so two outputs with one name would mix.
test.each(Object.keys(SHIPPED_MODELS))('each output of %s has its own name', (model) => {
  const [{ tensors, outputs }] = readModel(readFileSync(SHIPPED_MODELS[model])).graphs;
  const names = Array.from(outputs, (index) => tensors[index].name ?? '');
  expect(new Set(names).size).toBe(outputs.length);
});
