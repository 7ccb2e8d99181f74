import type { ReactNode } from 'react'
import { PremiumRoute } from '../components/PremiumRoute'
import { SensorPositionScreen } from '../screens/sensorPosition/SensorPositionScreen'

export default function SensorPositionRoute(): ReactNode {
    return (
        <PremiumRoute>
            <SensorPositionScreen />
        </PremiumRoute>
    )
}
