export interface TaskOptions {
  /** Aborting it rejects the task at its next chunk and undoes its work. */
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Called between two chunks of a task. Throws to stop the task. */
export type Checkpoint = (fraction: number) => void;

export function createCheckpoint({
  signal,
  onProgress,
}: TaskOptions): Checkpoint {
  return fraction => {
    if (signal?.aborted) {
      throw new Error(`Task was aborted at fraction=${fraction}`);
    }
    onProgress?.(fraction);
  };
}
