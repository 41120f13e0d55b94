import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_RESOLUTION = 2 ** 30;

export interface Random {
  getFloat(min: number, max: number): number;
  /** Uniform in the logarithm, so that small values are as well covered as large ones. */
  getLogFloat(min: number, max: number): number;
  /** Normally distributed around 0. */
  getGaussian(standardDeviation: number): number;
  /** `min` and `max` are both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without the jump, consecutive seeds start with correlated outputs.
  generator.unsafeJump?.();

  const getInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);
  const getFloat = (min: number, max: number): number =>
    min +
    ((max - min) * getInteger(1, FRACTION_RESOLUTION - 1)) /
      FRACTION_RESOLUTION;

  return {
    getFloat,
    getInteger,
    getLogFloat: (min, max) => Math.exp(getFloat(Math.log(min), Math.log(max))),
    getGaussian: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(getFloat(0, 1))) *
      Math.cos(getFloat(0, 2 * Math.PI)),
    getBoolean: probability => getFloat(0, 1) < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)] as Item,
    pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
      const keys = Object.keys(weights) as Key[];
      let remainder = getFloat(
        0,
        keys.reduce((sum, key) => sum + weights[key], 0),
      );
      return keys.find(key => (remainder -= weights[key]) <= 0) as Key;
    },
  };
}
