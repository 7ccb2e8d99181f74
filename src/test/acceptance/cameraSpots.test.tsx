import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import {
    getSavedSpots,
    openCameraSpots,
    saveSpotsToNorthWall,
    tapViewfinder,
} from '../cameraSpots'
import { advanceTime } from '../renderApp'

describe('Camera spot to map', () => {
    it('stores the spot on the north wall at the fraction screenX', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.25, 0.4)

        await saveSpotsToNorthWall(app)

        expect(await getSavedSpots(app)).toMatchObject([
            {
                wallLabel: 'north',
                xCm: 100,
                yCm: 0,
                screenX: 0.25,
                screenY: 0.4,
                positionSource: 'camera',
            },
        ])
    })

    it('shows the point on the Room Map with its wall and strength', async () => {
        const app = await openCameraSpots()
        await tapViewfinder(0.25, 0.4)
        await saveSpotsToNorthWall(app)

        await app.pressButton('Show map')
        await app.pressRadio('Points')

        expect(
            screen.getByRole('button', {
                name: /^Point 1, North wall, ≈\s100\scm.*Strength 7\d/,
            }),
        ).toBeOnTheScreen()
    })
})

describe('Camera denied', () => {
    const controls = { cameraPermission: 'denied' }

    it('explains why the camera is needed', async () => {
        await openCameraSpots({ controls })

        expect(
            screen.getByText(/needs the camera to show the wall/),
        ).toBeOnTheScreen()
    })

    it('opens the system settings', async () => {
        const app = await openCameraSpots({ controls })

        await app.pressButton('Open settings')

        expect(app.services.system.openedUrls).toEqual(['app-settings:'])
    })

    it('leaves Scan working', async () => {
        const app = await openCameraSpots({ controls })

        await app.pressButton('Back')
        await advanceTime(1000)

        expect(
            screen.getByRole('progressbar', { name: 'Signal strength' }),
        ).toHaveAccessibilityValue({ text: /Strong/ })
    })
})
