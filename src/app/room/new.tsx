import type { ReactNode } from 'react'
import { PremiumRoute } from '../../components/PremiumRoute'
import { NewRoomScreen } from '../../screens/roomEditor/NewRoomScreen'

export default function NewRoomRoute(): ReactNode {
    return (
        <PremiumRoute>
            <NewRoomScreen />
        </PremiumRoute>
    )
}
