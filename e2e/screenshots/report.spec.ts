import { createDemoRooms } from '../../dev/demo/demoRooms'
import { expect, test } from '../support/test'

function createLaunchOptions(controls: Record<string, string> = {}) {
    return {
        url: '/room/living-room/report',
        rooms: createDemoRooms(),
        controls: { subscription: 'active', ...controls },
    }
}

test('report-pages', async ({ page, t, launchApp, captureScreen }) => {
    await launchApp(createLaunchOptions())
    await expect(page.locator('canvas').first()).toBeVisible()
    await expect(page.getByText(t('report.preview.creating'))).toBeHidden()
    await captureScreen('report-pages')
})

for (const [name, controls, textKey] of [
    ['report-creating', { printerResponse: 'hangs' }, 'creating'],
    ['report-failed', { printerResponse: 'fails' }, 'failedTitle'],
    [
        'report-viewer-unavailable',
        { pdfViewerResponse: 'fails' },
        'unavailableTitle',
    ],
] as const) {
    test(name, async ({ page, t, launchApp, captureScreen }) => {
        await launchApp(createLaunchOptions(controls))
        await expect(
            page.getByText(t(`report.preview.${textKey}`)),
        ).toBeVisible()
        await captureScreen(name)
    })
}
