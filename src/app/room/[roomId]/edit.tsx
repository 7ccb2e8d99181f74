import type { ReactNode } from 'react'
import { PremiumRoute } from '../../../components/PremiumRoute'
import { EditRoomScreen } from '../../../screens/roomEditor/EditRoomScreen'

export default function EditRoomRoute(): ReactNode {
    return (
        <PremiumRoute>
            <EditRoomScreen />
        </PremiumRoute>
    )
}
