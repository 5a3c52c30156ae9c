/** Receives a fraction from 0 to 1. The operation waits for it, and is cancelled and rolled back if it throws. */
export type ProgressListener = (fraction: number) => Promise<void> | void;
