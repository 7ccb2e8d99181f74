import { StorageError } from '../../domain/storageError'

export interface ProgressOptions {
    /** Receives the completed fraction, from 0 to 1. */
    onProgress?: (fraction: number) => void
    signal?: AbortSignal
}

/** Reports `fraction`, or throws a `cancelled` error if the operation has been aborted. */
export function reportProgress(
    { onProgress, signal }: ProgressOptions,
    fraction: number,
): void {
    if (signal?.aborted) {
        throw new StorageError('cancelled', 'The signal was aborted')
    }
    onProgress?.(fraction)
}

/** Returns options that map the progress of one of `stepCount` equal steps to the overall progress. */
export function createStepOptions(
    { onProgress, signal }: ProgressOptions,
    stepIndex: number,
    stepCount: number,
): ProgressOptions {
    return {
        signal,
        onProgress: (fraction) =>
            onProgress?.((stepIndex + fraction) / stepCount),
    }
}
