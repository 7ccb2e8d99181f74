import type { ReactNode } from 'react'
import { RetryScreen } from './RetryScreen'

interface Props {
    readonly onRetry: () => Promise<void>
}

export function StorageErrorScreen({ onRetry }: Props): ReactNode {
    return <RetryScreen cause="storageError" onRetry={onRetry} />
}
