import { readFileSync } from 'node:fs';
import { compileModel } from '../../../dev/litert/compileModel';
import { FINDER_OUTPUTS, FINDER_SIDE } from '../../../src/vision/reading/readFinder';
import { SAMPLE_SIDE } from '../../../src/vision/sampling/samplerTensors';
import { loadModel } from '../../media/loadPoseModels';
import { STOCK_MODELS } from '../modelFiles';
import { readModel, writeModel } from '../format/tflite';
import { trimModel } from './trimModel';

const bytesOf = ({ buffer, byteOffset, byteLength }) =>
  Buffer.from(buffer, byteOffset, byteLength);

describe.each([
  ['finder', FINDER_SIDE, Object.values(FINDER_OUTPUTS)],
  ['landmarks', SAMPLE_SIDE, [39 * 5, 1, 64 * 64 * 39]],
])('the trimmed %s model', (name, side, lengths) => {
  const stock = readFileSync(STOCK_MODELS[name]);
  const trimmed = writeModel(trimModel(readModel(stock), lengths));
  const {
    graphs: [graph],
    buffers,
    metadata,
  } = readModel(trimmed);

  test('gives only the outputs that we read, identical bit for bit', async () => {
    const input = new Float32Array(side * side * 3).map(
      (_, at) => Math.sin(at / 97) ** 2,
    );
    const expected = await (await loadModel(STOCK_MODELS[name]))([input]);
    const outputs = await (await compileModel(trimmed))([input]);

    expect(outputs.map(({ length }) => length)).toEqual(lengths);
    for (const output of outputs) {
      const twin = expected.find(({ length }) => length === output.length);
      expect(bytesOf(output).equals(bytesOf(twin))).toBe(true);
    }
  });

  test('holds no tensor that goes unread, and is at least 8% smaller', () => {
    const read = graph.operators.flatMap(({ inputs }) => [...inputs]);
    expect(new Set([...read, ...graph.outputs]).size).toBe(graph.tensors.length);
    expect(trimmed.length / stock.length).toBeLessThan(0.92);
  });

  test('keeps the empty first buffer, the alignment and the metadata of a native model', () => {
    expect(buffers[0]).toEqual({});
    for (const { data } of buffers.slice(1)) {
      const length = bytesOf(Int32Array.of(data.length));
      const start =
        bytesOf(trimmed).indexOf(Buffer.concat([length, data])) + length.length;
      expect(start % 16).toBe(0);
    }
    expect(metadata.map((entry) => entry.name)).toEqual(
      readModel(stock).metadata.map((entry) => entry.name),
    );
  });
});

test('asking for an output that the model lacks is an error', () => {
  expect(() => trimModel(readModel(readFileSync(STOCK_MODELS.landmarks)), [7])).toThrow(
    'no output of 7 numbers',
  );
});

test('a file that is no model is refused', () => {
  expect(() => readModel(Buffer.from('just some words'))).toThrow(
    'not a TensorFlow Lite model',
  );
});
