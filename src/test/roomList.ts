import { fireEvent, screen } from '@testing-library/react-native'

export function queryRoomRow(roomName: string) {
    return screen.queryByRole('button', { name: new RegExp(`^${roomName},`) })
}

/** Runs a row's swipe action as a screen reader does. */
export async function runRowAction(
    roomName: string,
    actionName: 'rename' | 'delete',
) {
    const row = await screen.findByRole('button', {
        name: new RegExp(`^${roomName},`),
    })
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } })
}
