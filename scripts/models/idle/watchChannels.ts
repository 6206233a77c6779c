import { compileModel } from '../../../dev/litert/compileModel';
import type { ModelInput } from '../../../src/vision/poseModels';
import { writeModel, type Model } from '../format/tflite';
import { openGraph } from '../trimming/openGraph';
import type { IdleChannels } from './cutIdleChannels';
import { findExpansions } from './findExpansions';

/** Runs a model as usual, and notes which of its channels have had only one value. */
export async function watchChannels(model: Model) {
  const graph = model.graphs![0]!;
  const { widthOf } = openGraph(model);
  const tapsByExpansion = findExpansions(model).map(({ mixers }) =>
    mixers.map(({ inputs }) => inputs![0]!),
  );
  const taps = tapsByExpansion.flat();
  graph.outputs = Int32Array.of(...taps, ...graph.outputs!);
  taps.forEach((tap) => (graph.tensors![tap]!.name = `tap${tap}`));
  const run = await compileModel(writeModel(model));
  /** NaN once a channel has had two. */
  const onlyValues: Float32Array[] = [];

  async function show(inputs: ModelInput[]) {
    const outputs = await run(inputs);
    for (const tap of taps) {
      const values = outputs.shift()!;
      const only = (onlyValues[tap] ??= values.slice(0, widthOf(tap)));
      for (let at = 0; at < values.length; at++) {
        if (values[at] !== only[at % only.length]) {
          only[at % only.length] = NaN;
        }
      }
    }
    return outputs;
  }

  const idle = (): IdleChannels =>
    tapsByExpansion.map((ends) =>
      Array.from({ length: widthOf(ends[0]!) }, (_, channel) => [
        channel,
        ...ends.map((tap) => Number(onlyValues[tap]![channel]!.toPrecision(7))),
      ]).filter((row) => !row.includes(NaN)),
    );

  return { show, idle };
}
