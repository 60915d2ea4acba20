import type { Random } from './random';

/** Mutates a valid input and processes it. It must resolve, or reject with an `AppError`. */
export type FuzzTarget = (random: Random) => Promise<void>;
