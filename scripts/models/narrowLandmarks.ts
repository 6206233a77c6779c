import type { Model } from './tflite';

const STOCK_LANDMARKS = 39;
/** BlazePose's numbers for the 17 keypoints, in their order, then the hips and the crown. */
export const KEPT_LANDMARKS = [
  0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 33, 34,
];

const CONV_2D = 3;

/**
 * Has the model answer for the kept landmarks alone. Its points and its heatmap each come
 * from a convolution whose filters lie in landmark order, so the rest can simply be cut.
 */
export function narrowLandmarks(model: Model): Model {
  const { tensors = [], outputs = [], operators = [] } = model.graphs![0]!;
  const makerOf = (tensor: number) =>
    operators.find((operator) => operator.outputs!.includes(tensor))!;
  const bufferOf = (tensor: number) => model.buffers![tensors[tensor]!.buffer!]!;

  function narrowAxis(tensor: number, axis: number) {
    const shape = tensors[tensor]!.shape!;
    const length = (shape.at(axis)! / STOCK_LANDMARKS) * KEPT_LANDMARKS.length;
    return (tensors[tensor]!.shape = shape.with(axis, length));
  }

  /** Weights are stored in half precision, and reach their convolution by an operator. */
  function narrowWeights(tensor: number) {
    const stored = makerOf(tensor).inputs![0]!;
    const data = bufferOf(stored).data!;
    const each = data.length / STOCK_LANDMARKS;
    bufferOf(stored).data = data.filter((_, at) =>
      KEPT_LANDMARKS.includes(Math.floor(at / each)),
    );
    narrowAxis(stored, 0);
    narrowAxis(tensor, 0);
  }

  function narrowResult(tensor: number) {
    const shape = narrowAxis(tensor, -1);
    const { code = 0, inputs } = makerOf(tensor);
    const [source, ...constants] = inputs!;
    if (model.operatorCodes![code]!.code === CONV_2D) {
      constants.forEach(narrowWeights);
    } else {
      // A reshape, whose one constant is the shape.
      bufferOf(constants[0]!).data = new Uint8Array(shape.buffer);
      narrowResult(source!);
    }
  }

  for (const output of outputs) {
    if (tensors[output]!.shape!.at(-1)! % STOCK_LANDMARKS === 0) {
      narrowResult(output);
    }
  }
  return model;
}
