import type { Model } from '../format/tflite';
import { CODE, openGraph } from './openGraph';

const STOCK_LANDMARKS = 39;
/** BlazePose's numbers for the 17 keypoints, in their order, then the hips and the crown. */
export const KEPT_LANDMARKS = [
  0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 33, 34,
];

/**
 * Has the model answer for the kept landmarks alone. Its points and its heatmap each come
 * from a convolution whose filters lie in landmark order, so the rest can simply be cut.
 */
export function narrowLandmarks(model: Model): Model {
  const { outputs = [] } = model.graphs![0]!;
  const { codeOf, makerOf, bufferOf, widthOf, keepResults, keepWeights } =
    openGraph(model);

  function narrow(tensor: number, kept: number[]) {
    const shape = keepResults(tensor, kept);
    const [source, ...constants] = makerOf(tensor).inputs!;
    if (codeOf(makerOf(tensor)) === CODE.conv) {
      constants.forEach((weights) => keepWeights(weights, 0, kept));
    } else {
      // A reshape, whose one constant is the shape.
      bufferOf(constants[0]!).data = new Uint8Array(shape.buffer);
      narrow(source!, kept);
    }
  }

  for (const output of outputs) {
    const width = widthOf(output);
    const each = width / STOCK_LANDMARKS;
    if (Number.isInteger(each)) {
      const isKept = (at: number) => KEPT_LANDMARKS.includes(Math.floor(at / each));
      narrow(output, [...Array(width).keys()].filter(isKept));
    }
  }
  return model;
}
