import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import {
    getSavedSpots,
    openCameraSpots,
    saveSpotsToNorthWall,
    tapViewfinder,
} from '../../test/cameraSpots'
import { advanceTime } from '../../test/renderApp'

describe('saving', () => {
    it('stores one snapshot for several spots', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.2, 0.5)
        await tapViewfinder(0.8, 0.5)

        await saveSpotsToNorthWall(app)

        const [snapshotUri] =
            await app.services.files.listFileNames('snapshots')
        expect(await getSavedSpots(app)).toMatchObject([
            { snapshotUri },
            { snapshotUri },
        ])
    })

    it('stores the held peak after the phone has left the source', async () => {
        const app = await openCameraSpots()
        await app.setControls({ sensorScenario: 'rest' })
        await advanceTime(1500)
        await tapViewfinder(0.5, 0.5)

        await saveSpotsToNorthWall(app)

        const [spot] = await getSavedSpots(app)
        expect(spot.strength).toBeGreaterThan(60)
    })

    it('states how distances are derived once a wall is chosen', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressRadio('North')

        expect(screen.getByText(/^Distances assume/)).toBeOnTheScreen()
    })

    it('accepts no spot during a save, which would discard it', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.2, 0.5)
        await app.setControls({ databaseWrite: 'slow' })
        await saveSpotsToNorthWall(app)

        await tapViewfinder(0.8, 0.5)

        expect(screen.getAllByTestId('heat-spot')).toHaveLength(1)
    })

    it('requires a wall', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Save spot to room')

        expect(
            screen.getByText('Choose the wall that the photo shows.'),
        ).toBeOnTheScreen()
    })

    it('shows an error after a failed write', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)
        await app.setControls({ databaseWrite: 'fails' })

        await saveSpotsToNorthWall(app)

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
    })

    it('saves the same spots on a second attempt', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)
        await app.setControls({ databaseWrite: 'fails' })
        await saveSpotsToNorthWall(app)
        await app.setControls({ databaseWrite: 'ok' })

        await app.pressButton('Save spot to room')

        expect(await getSavedSpots(app)).toHaveLength(1)
    })

    it('opens the Paywall if the subscription has lapsed meanwhile', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)
        await app.setControls({ subscription: 'lapsed' })

        await saveSpotsToNorthWall(app)

        expect(app.getPathname()).toBe('/paywall')
    })

    it('keeps the spots during a recalibration', async () => {
        const app = await openCameraSpots({
            calibration: { createdAt: '2020-01-01T00:00:00.000Z' },
        })
        await tapViewfinder(0.5, 0.5)
        await app.user.press(screen.getByRole('link', { name: /Recalibrate/ }))

        await app.pressButton('Start calibration')
        await advanceTime(7500)

        expect(screen.getByTestId('heat-spot')).toBeOnTheScreen()
    })

    it('asks before a screen on top discards unsaved spots', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)
        await saveSpotsToNorthWall(app)
        await tapViewfinder(0.2, 0.5)
        await app.pressButton('Show map')

        await app.pressButton('Scan this room')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })

    it('keeps the spots during a visit to the Room Editor', async () => {
        const app = await openCameraSpots({ rooms: [] })
        await tapViewfinder(0.5, 0.5)
        await app.pressButton('New room')

        await app.pressButton('Close')

        expect(screen.getByTestId('heat-spot')).toBeOnTheScreen()
    })
})
