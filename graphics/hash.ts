/** The constants of the MINSTD generator, whose products stay exact in a double. */
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export function hashText(text: string): number {
  let hash = 1;
  for (const character of text) {
    hash = ((hash + character.charCodeAt(0)) * MULTIPLIER) % MODULUS;
  }
  return hash;
}

/** Returns a generator of numbers from 0 up to 1 whose sequence depends only on `seed`. */
export function createSeededRandom(seed: string): () => number {
  let state = hashText(seed) || 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
