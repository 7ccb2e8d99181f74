import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../test/createFakeServices'
import { advanceTime, renderApp, restartApp } from '../../test/renderApp'

describe('first launch', () => {
    it.each(['/', '/rooms', '/calibration', '/pinpoint'])(
        'redirects %s to the safety notice',
        async (url) => {
            const app = await renderApp({ isFirstLaunch: true, url })

            expect(app.getPathname()).toBe('/safety-notice')
        },
    )

    it('opens Calibration after the notice', async () => {
        const app = await renderApp({ isFirstLaunch: true })

        await app.pressButton('I understand')

        expect(app.getPathname()).toBe('/calibration')
    })

    it('skips the notice at the next start', async () => {
        const app = await renderApp({ isFirstLaunch: true })
        await app.pressButton('I understand')

        const restartedApp = await restartApp(app)

        expect(restartedApp.getPathname()).toBe('/')
    })

    it.each([
        ['en-US', 'in'],
        ['de-DE', 'cm'],
    ])('defaults the units in %s to %s', async (locale, expectedUnits) => {
        const app = await renderApp({
            isFirstLaunch: true,
            controls: { locale },
        })

        expect(app.getState().settings.units).toBe(expectedUnits)
    })

    it.each([
        ['de-DE', 'Bevor du scannst'],
        ['fr-FR', 'Before you scan'],
    ])('displays the locale %s as "%s"', async (locale, expectedText) => {
        await renderApp({ isFirstLaunch: true, controls: { locale } })

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })
})

describe('start-up', () => {
    it('keeps the splash screen during a slow read', async () => {
        const app = await renderApp({ controls: { keyValueRead: 'slow' } })

        await advanceTime(6000)

        expect(app.services.appearance.isSplashScreenVisible()).toBe(true)
    })

    it.each(['ok', 'fails'])(
        'hides the splash screen when databaseOpen is %s',
        async (databaseOpen) => {
            const app = await renderApp({ controls: { databaseOpen } })

            expect(app.services.appearance.isSplashScreenVisible()).toBe(false)
        },
    )

    it.each(['databaseOpen', 'keyValueRead'])(
        'starts with the stored settings on Retry after %s failed',
        async (control) => {
            const app = await renderApp({
                settings: { sensitivity: 'high' },
                controls: { [control]: 'fails' },
            })
            await app.setControls({ [control]: 'ok' })

            await app.pressButton('Retry')

            expect(app.getState().settings.sensitivity).toBe('high')
        },
    )

    it('starts if the fonts fail to load', async () => {
        const services = createFakeServices()
        services.appearance.loadFonts = () =>
            Promise.reject(new Error('Injected font failure'))

        await renderApp({ services, url: '/tips' })

        expect(
            screen.getByRole('heading', { name: 'Scanning tips' }),
        ).toBeOnTheScreen()
    })
})

describe('errors', () => {
    it('leads from an unknown link to Scan', async () => {
        const app = await renderApp({ url: '/unknown' })

        await app.pressButton('Go to Scan')

        expect(app.getPathname()).toBe('/')
    })

    function renderThrowingScreen() {
        // React logs the error that the boundary catches.
        jest.mocked(console.error).mockImplementation(() => undefined)
        return renderApp({ controls: { wakeLock: 'throws' } })
    }

    it('shows a message when a screen throws', async () => {
        await renderThrowingScreen()

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
    })

    it('resumes scanning on Retry after a screen threw', async () => {
        const app = await renderThrowingScreen()
        await app.setControls({ wakeLock: 'ok' })

        await app.pressButton('Retry')

        expect(app.services.magnetometer.getListenerCount()).toBe(1)
    })
})
