import type { ReactNode } from 'react'
import { LicensesScreen } from '../screens/legal/LicensesScreen'

export default function LicensesRoute(): ReactNode {
    return <LicensesScreen />
}
