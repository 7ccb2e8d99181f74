import type { ReactNode } from 'react'
import { TermsScreen } from '../screens/legal/TermsScreen'

export default function TermsRoute(): ReactNode {
    return <TermsScreen />
}
