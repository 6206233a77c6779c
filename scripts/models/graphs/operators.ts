/** A built-in operator, numbered as in TensorFlow Lite's schema. */
export interface Operator {
  code: number;
  version?: number;
  optionsType?: number;
  options?: object;
}

const RELU = 1;
const everyCell = { strideWidth: 1, strideHeight: 1 };

/** The operators that we add to a graph. */
export const OPERATORS = {
  add: { code: 0, optionsType: 11, options: {} },
  addNotBelowZero: { code: 0, optionsType: 11, options: { activation: RELU } },
  halve: {
    code: 1,
    optionsType: 5,
    options: { strideWidth: 2, strideHeight: 2, filterWidth: 2, filterHeight: 2 },
  },
  filterChannels: {
    code: 4,
    optionsType: 2,
    options: { ...everyCell, depthMultiplier: 1 },
  },
  dequantize: { code: 6 },
  floor: { code: 8 },
  multiply: { code: 18, optionsType: 21, options: {} },
  reshape: { code: 22 },
  resize: { code: 23, version: 3, optionsType: 15, options: { halfPixelCentres: 1 } },
  gather: { code: 36, optionsType: 23, options: {} },
  cast: { code: 53 },
  minimum: { code: 57 },
  multiplyMatrices: { code: 126, optionsType: 101, options: {} },
} satisfies Record<string, Operator>;
