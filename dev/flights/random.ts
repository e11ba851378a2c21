const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** The first outputs for nearby seeds are correlated. */
const DISCARDED_OUTPUT_COUNT = 4;

export interface Random {
  /** Uniform in [min, max). */
  drawUniform: (min: number, max: number) => number;
  /** Uniform in [min, max]. */
  drawInteger: (min: number, max: number) => number;
  drawNormal: (standardDeviation: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

/** A Park-Miller generator: the same `seed` gives the same draws in every runtime. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function drawRatio(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  for (let count = 0; count < DISCARDED_OUTPUT_COUNT; count += 1) {
    drawRatio();
  }

  return {
    drawUniform: (min, max) => min + drawRatio() * (max - min),
    drawInteger: (min, max) => min + Math.floor(drawRatio() * (max - min + 1)),
    drawNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(drawRatio())) *
      Math.cos(2 * Math.PI * drawRatio()),
    drawItem(items) {
      const item = items[Math.floor(drawRatio() * items.length)];
      if (item === undefined) {
        throw new RangeError("items must not be empty");
      }
      return item;
    },
  };
}
