import type { ReactNode } from 'react'
import { PremiumRoute } from '../components/PremiumRoute'
import { SavePointScreen } from '../screens/pointEditor/SavePointScreen'

export default function SavePointRoute(): ReactNode {
    return (
        <PremiumRoute>
            <SavePointScreen />
        </PremiumRoute>
    )
}
