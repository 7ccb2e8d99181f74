import type { ReactNode } from 'react'
import { RoomMapScreen } from '../../../screens/roomMap/RoomMapScreen'

export default function RoomMapRoute(): ReactNode {
    return <RoomMapScreen />
}
