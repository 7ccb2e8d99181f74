import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { RetryScreen } from './RetryScreen'

export function UnexpectedErrorScreen({
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    return <RetryScreen cause="unexpectedError" onRetry={retry} />
}
