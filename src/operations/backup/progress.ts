import { StorageError } from '../../domain/storageError'

export interface ProgressOptions {
    /** Receives the completed fraction, from 0 to 1. */
    onProgress?: (fraction: number) => void
    signal?: AbortSignal
}

/** Reports `fraction`, or throws a `cancelled` error if the operation has been aborted. */
function reportProgress(
    { onProgress, signal }: ProgressOptions,
    fraction: number,
): void {
    if (signal?.aborted) {
        throw new StorageError('cancelled', 'The signal was aborted')
    }
    onProgress?.(fraction)
}

/**
 * Runs `runStep` for each item in turn, as equal parts of the progress. A step can report its own
 * progress through `stepOptions`.
 */
export async function runSteps<Item>(
    items: readonly Item[],
    options: ProgressOptions,
    runStep: (item: Item, stepOptions: ProgressOptions) => Promise<unknown>,
): Promise<void> {
    for (const [index, item] of items.entries()) {
        reportProgress(options, index / items.length)
        await runStep(item, {
            signal: options.signal,
            onProgress: (fraction) =>
                options.onProgress?.((index + fraction) / items.length),
        })
    }
    reportProgress(options, 1)
}
