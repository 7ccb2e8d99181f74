import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { test } from '../support/test'

test('camera unavailable', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/camera-spots',
        controls: {
            subscription: 'active',
            cameraPermission: 'denied',
            cameraResponse: 'startFails',
        },
    })
    await expect(
        page.getByText(t('camera.permission.denied.title')),
    ).toBeVisible()
    await captureScreen('camera-denied')

    await pressButton(t('common.back'))
    await setControls({ cameraPermission: 'undetermined' })
    await pressButton(t('scan.cameraSpots'))
    await expect(
        page.getByText(t('camera.permission.undetermined.title')),
    ).toBeVisible()
    await captureScreen('camera-asking')

    await pressButton(t('camera.permission.undetermined.action'))
    await captureScreen('camera-failed')

    await setControls({ cameraResponse: 'ok' })
    await pressButton(t('common.retry'))
    await pressButton(t('camera.takePhoto'))
    await expect(page.getByTestId('frozen-frame')).toBeVisible()
    await captureScreen('camera-no-rooms')
})

test(
    'camera spots',
    { tag: '@store' },
    async ({ page, t, launchApp, setControls, pressButton, captureScreen }) => {
        await launchApp({
            url: '/camera-spots',
            rooms: createDemoRooms(),
            settings: { lastRoomId: 'living-room' },
            controls: {
                subscription: 'active',
                sensorScenario: 'offset-20-ut',
            },
        })
        const surface = page.getByRole('button', { name: t('camera.addSpot') })
        const gauge = page.getByRole('progressbar', {
            name: t('scan.strength'),
        })
        await expect(gauge).toHaveAttribute('aria-valuenow', /^7\d$/)
        await captureScreen('camera-live')

        await surface.click({ position: { x: 95, y: 230 } })
        await expect(page.getByTestId('frozen-frame')).toBeVisible()
        await surface.click({ position: { x: 205, y: 225 } })
        await setControls({ sensorScenario: 'rest' })
        await expect(gauge).toHaveAttribute('aria-valuenow', '0')
        await setControls({ sensorScenario: 'offset-10-ut' })
        await expect(gauge).toHaveAttribute('aria-valuenow', /^3\d$/)
        await surface.click({ position: { x: 290, y: 310 } })
        await captureScreen('camera-frozen')

        await gauge.click()
        await captureScreen('camera-gauge-moved')
        await gauge.click()

        await page.getByRole('radio').first().click()
        await setControls({
            databaseWrite: 'slow',
            sensorScenario: 'offset-20-ut',
        })
        await expect(gauge).toHaveAttribute('aria-valuenow', /^7\d$/)
        await setControls({ sensorScenario: 'rest' })
        await pressButton(t('camera.save'))
        await captureScreen('camera-saving')

        await setControls({ databaseWrite: 'fails' })
        await expect(page.getByRole('alert')).toBeVisible()
        await captureScreen('camera-save-failed')
    },
)
