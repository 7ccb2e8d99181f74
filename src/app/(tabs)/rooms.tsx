import type { ReactNode } from 'react'
import { RoomsScreen } from '../../screens/rooms/RoomsScreen'

export default function RoomsRoute(): ReactNode {
    return <RoomsScreen />
}
