import seedrandom from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

const SEED = 'alder-valley';

/** Each `purpose` has its own sequence, so one generator's draws never shift another's. */
export function createRandom(purpose: string): () => number {
  return seedrandom.alea(`${SEED}:${purpose}`);
}

export function createNoise(purpose: string) {
  return createNoise2D(createRandom(purpose));
}
