import type { ReactNode } from 'react'
import { PremiumRoute } from '../../../components/PremiumRoute'
import { ReportPreviewScreen } from '../../../screens/reportPreview/ReportPreviewScreen'

export default function ReportRoute(): ReactNode {
    return (
        <PremiumRoute>
            <ReportPreviewScreen />
        </PremiumRoute>
    )
}
