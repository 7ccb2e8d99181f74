import type { ReactNode } from 'react'
import { UnknownLinkScreen } from '../screens/startup/UnknownLinkScreen'

export default function UnknownLinkRoute(): ReactNode {
    return <UnknownLinkScreen />
}
