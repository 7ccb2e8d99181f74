import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { renderApp, restartApp } from '../renderApp'
import { extractReportText } from '../reportText'

const ROOM = buildRoom({
    id: 'study',
    name: 'Study',
    points: [50, 150, 250].map((offsetCm) => ({ wallIndex: 0, offsetCm })),
})

async function exportPdfOffline() {
    const onlineApp = await renderApp({
        url: '/rooms',
        rooms: [ROOM],
        controls: { subscription: 'active' },
    })
    await onlineApp.setControls({ storeResponse: 'unreachable' })
    const app = await restartApp(onlineApp, '/room/study')
    await app.pressButton('Export PDF')
    await screen.findByTestId('pdf-viewer')
    return { app, text: extractReportText(app.services.printer.jobs[0].html) }
}

describe('PDF export offline', () => {
    it('opens the PDF', async () => {
        await exportPdfOffline()

        expect(screen.getByTestId('pdf-viewer')).toHaveTextContent(
            /Wallgauss Study .*\.pdf$/,
        )
    })

    it('prints the map', async () => {
        const { text } = await exportPdfOffline()

        expect(text).toContain('North · 400 cm')
    })

    it('prints a table of 3 rows', async () => {
        const { text } = await exportPdfOffline()

        expect(text.match(/\d North \d+ cm/g)).toEqual([
            '1 North 50 cm',
            '2 North 150 cm',
            '3 North 250 cm',
        ])
    })

    it('prints the disclaimer', async () => {
        const { text } = await exportPdfOffline()

        expect(text).toContain(
            'Not a certified tester, stud finder, safety device or inspection instrument.',
        )
    })

    it('opens the share sheet with the PDF', async () => {
        const { app } = await exportPdfOffline()

        await app.pressButton('Share')

        expect(app.services.sharing.sharedFiles).toMatchObject([
            { mimeType: 'application/pdf' },
        ])
    })
})
