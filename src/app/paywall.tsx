import type { ReactNode } from 'react'
import { PaywallScreen } from '../screens/paywall/PaywallScreen'

export default function PaywallRoute(): ReactNode {
    return <PaywallScreen />
}
