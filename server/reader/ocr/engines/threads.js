import { availableParallelism } from 'node:os';

/** These small networks gain little from more than four threads, and each one costs memory. */
export const THREADS = Math.min(4, availableParallelism());
