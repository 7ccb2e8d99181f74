import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import {
    layOutViewfinder,
    openCameraSpots,
    tapViewfinder,
} from '../../test/cameraSpots'
import { advanceTime } from '../../test/renderApp'

describe('capturing', () => {
    it('freezes the frame at the first tap', async () => {
        await openCameraSpots()

        await tapViewfinder(0.5, 0.5)

        expect(screen.getByTestId('frozen-frame')).toBeOnTheScreen()
    })

    it('freezes the frame without a spot on Take photo', async () => {
        const app = await openCameraSpots()
        await layOutViewfinder()

        await app.pressButton('Take photo')

        expect(await screen.findByTestId('frozen-frame')).toBeOnTheScreen()
        expect(screen.queryByTestId('heat-spot')).not.toBeOnTheScreen()
    })

    it('asks the user to hold still during the capture', async () => {
        await openCameraSpots({ controls: { cameraResponse: 'captureHangs' } })

        await tapViewfinder(0.5, 0.5)

        expect(screen.getByText('Hold still…')).toBeOnTheScreen()
    })

    it('crops the photo to the preview and limits it to 1600 px', async () => {
        const app = await openCameraSpots()

        await tapViewfinder(0.5, 0.5)

        expect(app.services.images.requests).toMatchObject([
            {
                crop: { originX: 100, originY: 0, width: 400, height: 800 },
                maxSizePx: 1600,
            },
        ])
    })

    it('removes the last spot on Undo', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.2, 0.5)
        await tapViewfinder(0.8, 0.5)

        await app.pressButton('Undo')

        expect(screen.getByTestId('heat-spot')).toHaveStyle({ left: '20%' })
    })

    it('holds the reading of an undone spot again', async () => {
        const app = await openCameraSpots()
        await app.setControls({ sensorScenario: 'rest' })
        await advanceTime(1500)
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Undo')

        expect(await screen.findByText(/^Peak 7\d held/)).toBeOnTheScreen()
    })

    it('keeps the spots if Retake is cancelled', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Retake')
        await app.pressButton('Cancel')

        expect(screen.getByTestId('heat-spot')).toBeOnTheScreen()
    })

    it('offers Retake before a room exists', async () => {
        await openCameraSpots({ rooms: [] })

        await tapViewfinder(0.5, 0.5)

        expect(screen.getByRole('button', { name: 'Retake' })).toBeEnabled()
    })

    it('returns to the preview on Retake', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Retake')
        await app.pressButton('Discard')

        expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
    })

    it('deletes the temporary photos on Retake', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Retake')
        await app.pressButton('Discard')

        expect(await app.services.files.listFileNames('temporary')).toEqual([])
    })

    it.each([
        ['captureFails', /Could not take the photo/],
        ['landscape', /Hold the phone upright/],
    ])(
        'explains the camera response %s',
        async (cameraResponse, expectedText) => {
            await openCameraSpots({ controls: { cameraResponse } })

            await tapViewfinder(0.5, 0.5)

            expect(screen.getByText(expectedText)).toBeOnTheScreen()
        },
    )

    it('times out a capture after 8 s', async () => {
        await openCameraSpots({ controls: { cameraResponse: 'captureHangs' } })
        await tapViewfinder(0.5, 0.5)

        await advanceTime(8000)

        expect(screen.getByText(/Could not take the photo/)).toBeOnTheScreen()
    })

    it('keeps the start error although the camera then reports ready', async () => {
        await openCameraSpots({ controls: { cameraResponse: 'startFails' } })

        expect(screen.getByText('The camera did not start')).toBeOnTheScreen()
    })

    it('adds no spot without a reading', async () => {
        const app = await openCameraSpots()
        await app.setControls({ sensorScenario: 'stalled' })
        await advanceTime(3000)

        await tapViewfinder(0.5, 0.5)

        expect(screen.queryByTestId('heat-spot')).not.toBeOnTheScreen()
    })

    it('asks before leaving with unsaved spots', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.5, 0.5)

        await app.pressButton('Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })
})

describe('permission', () => {
    it('shows the preview after the user grants it', async () => {
        const app = await openCameraSpots({
            controls: { cameraPermission: 'undetermined' },
        })

        await app.pressButton('Continue')

        expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
    })

    it('prompts again after a denial that is not permanent', async () => {
        const app = await openCameraSpots({
            controls: { cameraPermission: 'denied' },
        })

        await app.pressButton('Ask again')

        expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
    })

    it('offers no prompt if the permission is blocked', async () => {
        await openCameraSpots({ controls: { cameraPermission: 'blocked' } })

        expect(screen.queryByText('Ask again')).not.toBeOnTheScreen()
    })

    it('reports system settings that cannot be opened', async () => {
        const app = await openCameraSpots({
            controls: { cameraPermission: 'blocked' },
        })
        jest.spyOn(app.services.system, 'openSettings').mockRejectedValue(
            new Error('No settings activity'),
        )

        await app.pressButton('Open settings')

        expect(
            screen.getByText(/^Could not open the settings/),
        ).toBeOnTheScreen()
    })

    it('shows the preview on return from the system settings', async () => {
        const app = await openCameraSpots({
            controls: { cameraPermission: 'denied' },
        })
        await app.setControls({
            appState: 'background',
            cameraPermission: 'granted',
        })

        await app.setControls({ appState: 'active' })

        expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen()
    })
})
