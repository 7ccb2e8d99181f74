import type { ReactNode } from 'react'
import { PremiumRoute } from '../../../../components/PremiumRoute'
import { EditPointScreen } from '../../../../screens/pointEditor/EditPointScreen'

export default function EditPointRoute(): ReactNode {
    return (
        <PremiumRoute>
            <EditPointScreen />
        </PremiumRoute>
    )
}
