import type { Model } from '../format/tflite';
import { CODE, openGraph } from '../trimming/openGraph';
import { findExpansions } from './findExpansions';
import { foldIntoBias } from './foldIntoBias';

/** Kernels work on this many channels at once, and are slower on a remainder. */
const VECTOR_WIDTH = 4;

/** For each expansion, rows of a channel's number and the value that each mixer gets. */
export type IdleChannels = number[][][];

/** Training left some channels the same for every picture, so a bias can stand for them. */
export function cutIdleChannels(model: Model, idle: IdleChannels): Model {
  const { codeOf, widthOf, bitsOf, keepResults, keepWeights } = openGraph(model);

  findExpansions(model).forEach(({ maker, carriers, mixers }, index) => {
    const rows = idle[index]!;
    const spared = mixers.flatMap(({ inputs }, at) => {
      const constants = rows.map((row) => ({ channel: row[0]!, value: row[at + 1]! }));
      return foldIntoBias(bitsOf(inputs![1]!), bitsOf(inputs![2]!), constants);
    });
    const unused = rows
      .map(([channel]) => channel!)
      .filter((each) => !spared.includes(each));
    const cut = unused.slice(unused.length % VECTOR_WIDTH);
    const channels = [...Array(widthOf(maker.outputs![0]!)).keys()];
    const kept = channels.filter((channel) => !cut.includes(channel));

    maker.inputs!.slice(1).forEach((weights) => keepWeights(weights, 0, kept));
    for (const { inputs } of carriers.filter((carrier) => codeOf(carrier) !== CODE.pad)) {
      inputs!.slice(1).forEach((weights) => keepWeights(weights, -1, kept));
    }
    mixers.forEach(({ inputs }) => keepWeights(inputs![1]!, -1, kept));
    [maker, ...carriers].forEach(({ outputs }) => keepResults(outputs![0]!, kept));
  });
  return model;
}
