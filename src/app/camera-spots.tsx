import type { ReactNode } from 'react'
import { PremiumRoute } from '../components/PremiumRoute'
import { CameraSpotsScreen } from '../screens/cameraSpots/CameraSpotsScreen'

export default function CameraSpotsRoute(): ReactNode {
    return (
        <PremiumRoute>
            <CameraSpotsScreen />
        </PremiumRoute>
    )
}
