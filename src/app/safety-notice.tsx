import type { ReactNode } from 'react'
import { SafetyNoticeScreen } from '../screens/safetyNotice/SafetyNoticeScreen'

export default function SafetyNoticeRoute(): ReactNode {
    return <SafetyNoticeScreen />
}
