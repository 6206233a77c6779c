import type { Model } from '../format/tflite';
import { CODE, openGraph } from '../trimming/openGraph';
import { findExpansions } from './findExpansions';

/** Training left some channels always at zero. `idle` lists them for each expansion. */
export function cutIdleChannels(model: Model, idle: number[][]): Model {
  const { tensors = [] } = model.graphs![0]!;
  const { codeOf, keepResults, keepWeights } = openGraph(model);

  findExpansions(model).forEach(({ maker, carriers, mixers }, index) => {
    const channels = [...Array(tensors[maker.outputs![0]!]!.shape!.at(-1)).keys()];
    const kept = channels.filter((channel) => !idle[index]!.includes(channel));

    maker.inputs!.slice(1).forEach((weights) => keepWeights(weights, 0, kept));
    for (const { inputs } of carriers.filter((carrier) => codeOf(carrier) !== CODE.pad)) {
      inputs!.slice(1).forEach((weights) => keepWeights(weights, -1, kept));
    }
    mixers.forEach(({ inputs }) => keepWeights(inputs![1]!, -1, kept));
    [maker, ...carriers].forEach(({ outputs }) => keepResults(outputs![0]!, kept));
  });
  return model;
}
