import type { Model, StoredOperator } from '../format/tflite';
import { CODE, openGraph } from '../trimming/openGraph';

/** Channels that one convolution makes, which stay apart until others mix them. */
export interface Expansion {
  maker: StoredOperator;
  carriers: StoredOperator[];
  mixers: StoredOperator[];
}

/** The places in a model where a channel can be cut out by itself, in running order. */
export function findExpansions(model: Model): Expansion[] {
  const { operators = [] } = model.graphs![0]!;
  const { codeOf } = openGraph(model);
  const isConv = (operator: StoredOperator) => codeOf(operator) === CODE.conv;
  const carries = (operator: StoredOperator) =>
    codeOf(operator) === CODE.depthwiseConv || codeOf(operator) === CODE.pad;

  const followers = ({ outputs }: StoredOperator): StoredOperator[] =>
    operators
      .filter(({ inputs }) => inputs!.includes(outputs![0]!))
      .flatMap((reader) => (carries(reader) ? [reader, ...followers(reader)] : reader));

  return operators.filter(isConv).flatMap((maker) => {
    const carriers = followers(maker).filter(carries);
    const mixers = followers(maker).filter((reader) => !carries(reader));
    return carriers.length > 0 && mixers.every(isConv) ? { maker, carriers, mixers } : [];
  });
}
