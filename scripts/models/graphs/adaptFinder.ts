import { FINDER_SIDE } from '../../../src/vision/reading/readFinder';
import { SAMPLE_SIDE } from '../../../src/vision/sampling/samplerTensors';
import { editGraph } from './editGraph';
import type { Model } from '../format/tflite';

/** The finder wants a smaller square, from -1 to 1. This has it take a sample as it is. */
export function adaptFinder(finder: Model): Model {
  const graph = finder.graphs![0]!;
  const { tensor, constant, apply } = editGraph(finder);
  const shape = [1, FINDER_SIDE, FINDER_SIDE, 3];

  const sample = tensor([1, SAMPLE_SIDE, SAMPLE_SIDE, 3], { name: 'sample' });
  const size = constant(Int32Array.of(FINDER_SIDE, FINDER_SIDE));
  const smaller = apply('resize', [sample, size], shape);
  const doubled = apply('multiply', [smaller, constant(Float32Array.of(2))], shape);
  apply('add', [doubled, constant(Float32Array.of(-1))], graph.inputs![0]!);
  graph.inputs = Int32Array.of(sample);
  return finder;
}
