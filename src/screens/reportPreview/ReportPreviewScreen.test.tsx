import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { advanceTime, renderApp } from '../../test/renderApp'

const CREATING_TEXT = 'Creating the report…'

function openReport(controls: Record<string, string> = {}) {
    return renderApp({
        url: '/room/kitchen/report',
        rooms: [buildRoom({ id: 'kitchen', name: 'Küche & Bad' })],
        controls: { subscription: 'active', ...controls },
    })
}

describe('creating the report', () => {
    it('shows progress while the printer runs', async () => {
        await openReport({ printerResponse: 'hangs' })

        expect(await screen.findByText(CREATING_TEXT)).toBeOnTheScreen()
    })

    it('disables sharing while the printer runs', async () => {
        await openReport({ printerResponse: 'hangs' })

        expect(
            await screen.findByRole('button', { name: 'Share' }),
        ).toBeDisabled()
    })

    it('prints once', async () => {
        const app = await openReport()

        await advanceTime(1000)

        expect(app.services.printer.jobs).toHaveLength(1)
    })

    it('reports a printer failure', async () => {
        await openReport({ printerResponse: 'fails' })

        expect(
            await screen.findByText('Could not create report'),
        ).toBeOnTheScreen()
    })

    it('reports a failure after 60 s without a result', async () => {
        await openReport({ printerResponse: 'hangs' })

        await advanceTime(60_000)

        expect(
            await screen.findByText('Could not create report'),
        ).toBeOnTheScreen()
    })

    it('shows the pages after Retry', async () => {
        const app = await openReport({ printerResponse: 'hangs' })
        await advanceTime(60_000)
        await app.setControls({ printerResponse: 'ok' })

        await app.pressButton('Retry')

        expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen()
    })

    it('prints nothing for a lapsed subscription', async () => {
        const app = await openReport({ subscription: 'lapsed' })

        await screen.findByText('Keep what you find')

        expect(app.services.printer.jobs).toEqual([])
    })
})

describe('an unavailable viewer', () => {
    it.each([
        ['fails', 0],
        ['hangs', 20_000],
    ])(
        'explains a viewer that %s after %d ms',
        async (pdfViewerResponse, delayMs) => {
            await openReport({ pdfViewerResponse })

            await advanceTime(delayMs)

            expect(
                await screen.findByText(/cannot show the pages here/),
            ).toBeOnTheScreen()
        },
    )

    it('still shares the report', async () => {
        const app = await openReport({ pdfViewerResponse: 'fails' })
        await screen.findByText('Your report is ready')

        await app.pressButton('Share')

        expect(app.services.sharing.sharedFiles).toHaveLength(1)
    })

    it('does not time out after the pages have loaded', async () => {
        await openReport()

        await advanceTime(21_000)

        expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen()
    })
})

describe('Save and Share', () => {
    async function openPages(controls?: Record<string, string>) {
        const app = await openReport(controls)
        await screen.findByTestId('pdf-viewer')
        return app
    }

    it('saves the report under the name of the room', async () => {
        const app = await openPages()

        await app.pressButton('Save')

        expect(app.services.sharing.savedFiles[0].fileName).toMatch(
            /^Wallgauss Küche & Bad [\d-]{10}\.pdf$/,
        )
    })

    it.each([
        ['Save', 'ok', 'Report saved'],
        ['Save', 'fails', 'Could not save the report. Try another folder.'],
        ['Share', 'fails', 'Could not share the report. Try again.'],
    ])(
        'answers %s with the result %s',
        async (buttonName, sharingResult, expectedText) => {
            const app = await openPages({ sharingResult })

            await app.pressButton(buttonName)

            expect(screen.getByText(expectedText)).toBeOnTheScreen()
        },
    )

    it('confirms nothing after a cancelled save', async () => {
        const app = await openPages({ sharingResult: 'cancelled' })

        await app.pressButton('Save')

        expect(screen.queryByText('Report saved')).not.toBeOnTheScreen()
    })

    it('opens the Paywall if the subscription has lapsed since', async () => {
        const app = await openPages()
        await app.setControls({ subscription: 'lapsed' })
        await advanceTime(100)

        await app.pressButton('Share')

        expect(app.getPathname()).toBe('/paywall')
    })
})
