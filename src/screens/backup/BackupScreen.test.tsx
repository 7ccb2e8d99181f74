import { beforeAll, describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import type { RoomDetail } from '../../domain/room'
import { listRooms } from '../../operations/rooms'
import { advanceTime, renderApp } from '../../test/renderApp'
import { createBackupBytes } from '../../test/storageHarness'

const DEMO_ROOMS = createDemoRooms()

let backupBytes: Uint8Array

beforeAll(async () => {
    backupBytes = await createBackupBytes(DEMO_ROOMS)
})

function openScreen(controls?: Record<string, string>) {
    return renderApp({ url: '/backup', rooms: DEMO_ROOMS, controls })
}

async function cancelBackup() {
    const app = await openScreen({ fileWrite: 'slow' })
    await app.pressButton('Share')
    await app.pressButton('Cancel')
    await app.setControls({ fileWrite: 'ok' })
    await advanceTime(100)
    return app
}

async function pickBackup(bytes: Uint8Array, rooms: RoomDetail[] = []) {
    const app = await renderApp({ url: '/backup', rooms })
    app.services.sharing.setPickedFile(bytes)
    await app.pressButton('Choose backup file')
    return app
}

describe('backing up', () => {
    it('shares a zip file for a free user', async () => {
        const app = await openScreen()
        await app.pressButton('Share')
        expect(app.services.sharing.sharedFiles).toMatchObject([
            { mimeType: 'application/zip' },
        ])
    })

    it('confirms a saved backup', async () => {
        const app = await openScreen()
        await app.pressButton('Save')
        expect(screen.getByText('Backup saved')).toBeOnTheScreen()
    })

    it('does not confirm when the directory picker is cancelled', async () => {
        const app = await openScreen({ sharingResult: 'cancelled' })
        await app.pressButton('Save')
        expect(screen.queryByText('Backup saved')).not.toBeOnTheScreen()
    })

    it('is disabled without rooms', async () => {
        await renderApp({ url: '/backup' })
        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
    })

    it.each([
        ['fileWrite', /Check that it is not full/],
        ['sharingResult', /Try another folder or app/],
    ])('names the cause when %s fails', async (controlName, message) => {
        const app = await openScreen({ [controlName]: 'fails' })
        await app.pressButton('Save')
        expect(screen.getByRole('alert')).toHaveTextContent(message)
    })

    it('shares nothing after Cancel', async () => {
        const app = await cancelBackup()
        expect(app.services.sharing.sharedFiles).toEqual([])
    })

    it('says that no backup was made after Cancel', async () => {
        await cancelBackup()
        expect(
            screen.getByText('Cancelled. No backup was made.'),
        ).toBeOnTheScreen()
    })
})

describe('restoring', () => {
    it('lists the rooms that are added and skipped', async () => {
        await pickBackup(backupBytes, DEMO_ROOMS.slice(2))
        expect(screen.getByText('2 rooms will be added')).toBeOnTheScreen()
        expect(screen.getByText('Living room, Kitchen')).toBeOnTheScreen()
        expect(
            screen.getByText('3 rooms are skipped: already here'),
        ).toBeOnTheScreen()
    })

    it('says that both versions of a conflicting room are kept', async () => {
        const [{ room, ...content }] = DEMO_ROOMS
        await pickBackup(backupBytes, [
            { ...content, room: { ...room, notes: 'Edited here' } },
        ])
        expect(
            screen.getByText('1 room differs: you keep both versions'),
        ).toBeOnTheScreen()
    })

    it('refreshes the totals after the confirmation', async () => {
        const app = await pickBackup(backupBytes)
        await app.pressButton('Restore')
        expect(screen.getByLabelText('Rooms: 5')).toBeOnTheScreen()
    })

    it('stores nothing when the confirmation is cancelled', async () => {
        const app = await pickBackup(backupBytes)
        await app.pressButton('Cancel')
        expect(await listRooms(app.getStorage())).toEqual([])
    })

    it.each(['Restore', 'Cancel'])(
        'deletes the copy of the picked file after %s',
        async (buttonName) => {
            const app = await pickBackup(backupBytes)
            await app.pressButton(buttonName)
            expect(await app.services.files.listFileNames('temporary')).toEqual(
                [],
            )
        },
    )

    it('offers no restore when all rooms are up to date', async () => {
        await pickBackup(backupBytes, DEMO_ROOMS)
        expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Restore' }),
        ).not.toBeOnTheScreen()
    })

    it('names truncation as the cause of a rejected file', async () => {
        await pickBackup(backupBytes.slice(0, 500))
        expect(screen.getByRole('alert')).toHaveTextContent(
            /This file is incomplete/,
        )
    })

    it('shows an error when the database write fails', async () => {
        const app = await pickBackup(backupBytes)
        await app.setControls({ databaseWrite: 'fails' })
        await app.pressButton('Restore')
        expect(screen.getByText('Could not restore')).toBeOnTheScreen()
    })
})
