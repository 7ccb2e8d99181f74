import type { ReactNode } from 'react'
import { PremiumRoute } from '../components/PremiumRoute'
import { PinpointScreen } from '../screens/pinpoint/PinpointScreen'

export default function PinpointRoute(): ReactNode {
    return (
        <PremiumRoute>
            <PinpointScreen />
        </PremiumRoute>
    )
}
