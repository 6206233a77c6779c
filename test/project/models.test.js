import { readFileSync } from 'node:fs';
import { SHIPPED_MODELS } from '../../scripts/models/modelFiles';
import { readModel } from '../../scripts/models/format/tflite';

// fast-tflite crashes on a missing name, and gives two outputs of one name one buffer.
test.each(Object.keys(SHIPPED_MODELS))(
  'each input and output of %s has its own name',
  (model) => {
    const [{ tensors, inputs, outputs }] = readModel(
      readFileSync(SHIPPED_MODELS[model]),
    ).graphs;
    const names = [...inputs, ...outputs].map((index) => tensors[index].name);
    expect(new Set(names.filter(Boolean)).size).toBe(names.length);
  },
);
