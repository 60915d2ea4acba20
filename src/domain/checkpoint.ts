/**
 * Awaited by long work between small steps. It yields to the UI when the job's time slice has elapsed,
 * and rejects with the `cancelled` error once the job is cancelled.
 */
export type Checkpoint = () => Promise<void>;
