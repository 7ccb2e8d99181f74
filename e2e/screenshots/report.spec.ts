import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { test } from '../support/test'

const STATES = [
    [
        'report-viewer-unavailable',
        { pdfViewerResponse: 'fails' },
        'unavailableTitle',
    ],
    ['report-creating', { printerResponse: 'hangs' }, 'creating'],
    ['report-failed', { printerResponse: 'fails' }, 'failedTitle'],
] as const

test(
    'Report Preview',
    { tag: '@store' },
    async ({ page, t, launchApp, setControls, pressButton, captureScreen }) => {
        await launchApp({
            url: '/room/living-room',
            rooms: createDemoRooms(),
            controls: { subscription: 'active' },
        })
        await pressButton(t('map.exportPdf'))
        await expect(page.locator('canvas').first()).toBeVisible()
        await expect(page.getByText(t('report.preview.creating'))).toBeHidden()
        await captureScreen('report-pages')

        for (const [name, controls, textKey] of STATES) {
            await pressButton(t('common.back'))
            await setControls(controls)
            await pressButton(t('map.exportPdf'))
            await expect(
                page.getByText(t(`report.preview.${textKey}`)),
            ).toBeVisible()
            await captureScreen(name)
        }
    },
)
