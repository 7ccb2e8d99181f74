import { describe, expect, it, jest } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { buildRoom } from '../../dev/demo/buildRoom'
import { renderApp } from '../test/renderApp'
import { queryRoomRow, runRowAction } from '../test/roomList'

async function openRenameDialog() {
    const app = await renderApp({
        url: '/rooms',
        rooms: [buildRoom({ id: 'study', name: 'Study' })],
        controls: { subscription: 'active' },
    })
    await runRowAction('Study', 'rename')
    return app
}

async function performEscapeGesture() {
    await fireEvent(screen.getByTestId('modal'), 'accessibilityEscape')
}

describe('a dialog with a screen reader', () => {
    it('hides the screen behind it', async () => {
        await openRenameDialog()

        expect(queryRoomRow('Study')).not.toBeOnTheScreen()
    })

    it('exposes the screen again when it closes', async () => {
        const app = await openRenameDialog()

        await app.pressButton('Cancel')

        expect(queryRoomRow('Study')).toBeOnTheScreen()
    })

    it('closes on the escape gesture', async () => {
        await openRenameDialog()

        await performEscapeGesture()

        expect(screen.queryByText('Rename room')).not.toBeOnTheScreen()
    })

    it('ignores the escape gesture while its action runs', async () => {
        const app = await openRenameDialog()
        await app.setControls({ databaseWrite: 'slow' })
        await app.user.paste(screen.getByLabelText('Name'), 'Attic')
        await app.pressButton('Save')

        await performEscapeGesture()

        expect(screen.getByText('Rename room')).toBeOnTheScreen()
    })

    it('translates the label of its backdrop', async () => {
        const app = await renderApp({
            url: '/settings',
            settings: { language: 'de' },
        })

        await app.pressButton('Alle Daten löschen')

        expect(screen.getByLabelText('Dialog schließen')).toBeOnTheScreen()
    })

    it('announces the error of a field', async () => {
        const announceSpy = jest.spyOn(
            AccessibilityInfo,
            'announceForAccessibility',
        )
        const app = await openRenameDialog()
        await app.user.clear(screen.getByLabelText('Name'))

        await app.pressButton('Save')

        expect(announceSpy).toHaveBeenCalledWith('Enter a name')
    })
})
