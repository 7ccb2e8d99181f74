import type { ReactNode } from 'react'
import { TipsScreen } from '../screens/tips/TipsScreen'

export default function TipsRoute(): ReactNode {
    return <TipsScreen />
}
