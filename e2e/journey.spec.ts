import { expect, type Page } from '@playwright/test'
import { chooseBackup } from './support/backup'
import { downloadFile } from './support/download'
import { typeRoom } from './support/roomEditor'
import { test } from './support/test'

async function savePointOnNorthWall(
    page: Page,
    offset: string,
    height: string,
) {
    await page.getByRole('button', { name: /^Position/ }).click()
    await page.getByRole('radio', { name: 'North wall' }).first().click()
    await page.getByLabel('From left corner').fill(offset)
    await page.getByLabel('Height').fill(height)
    await page.getByRole('button', { name: 'Save point', exact: true }).click()
    await expect(
        page.getByRole('heading', { name: 'Scan', exact: true }),
    ).toBeVisible()
}

test('a new user goes from first launch to a restored backup', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
}) => {
    test.slow()
    const openTab = (name: string) => page.getByRole('tab', { name }).click()
    const gauge = page.getByRole('progressbar', { name: 'Signal strength' })

    async function findScrew() {
        await setControls({ sensorScenario: 'screw-pass' })
        await expect(
            page.getByRole('button', { name: /Dismiss peak [3-9]\d/ }),
        ).toBeVisible()
        await pressButton('Save point to room')
    }

    await test.step('calibrate', async () => {
        await launchApp({
            isFirstLaunch: true,
            controls: { sensorScenario: 'rest' },
        })
        await pressButton('I understand')
        await pressButton('Start calibration')
        await expect(gauge).toHaveAttribute('aria-valuenow', '0')
    })

    await test.step('choose inches', async () => {
        await openTab('Settings')
        await page.getByRole('radio', { name: 'in', exact: true }).click()
        await openTab('Scan')
    })

    await test.step('find a screw and subscribe to save it', async () => {
        await findScrew()
        await pressButton('Start free trial')
    })

    await test.step('outline an L-shaped room', async () => {
        await pressButton('New room')
        await pressButton('L-shape')
        await typeRoom(page, t, 'Den', [
            "15'",
            '9 ft 10 in',
            '60',
            '72"',
            '10 ft',
            '190',
        ])
        await pressButton('Save')
    })

    await test.step('save three screws and a cable', async () => {
        await savePointOnNorthWall(page, '32', '56')
        await findScrew()
        await savePointOnNorthWall(page, '48 1/8', '56')
        await findScrew()
        await savePointOnNorthWall(page, `5' 4"`, '55 1/2')
        await setControls({ sensorScenario: 'cable-60-hz' })
        await page.getByRole('radio', { name: 'Wire' }).click()
        await page.getByText('possible powered line (estimate)').waitFor()
        await pressButton('Save point to room')
        await savePointOnNorthWall(page, '120', '16')
    })

    await test.step('add a photo', async () => {
        await pressButton('Camera spots')
        await page.getByText(/^Reading [1-9]/).waitFor()
        await pressButton('Drop a spot on the photo')
        await page.getByTestId('frozen-frame').waitFor()
        await page.getByRole('radio', { name: 'East 1' }).click()
        await pressButton('Save spot to room')
        await page.getByText('Spot saved to Den').waitFor()
        await pressButton('Back')
    })

    await test.step('read the stud spacing', async () => {
        await openTab('Rooms')
        await pressButton(/^Den, 5 points/)
        await page.getByRole('radio', { name: 'Walls' }).click()
        await expect(
            page.getByText(/Possible studs every 16\sin/),
        ).toBeVisible()
    })

    await test.step('export the report', async () => {
        await pressButton('Export PDF')
        await page.locator('canvas').first().waitFor()
        const { bytes } = await downloadFile(page, 'Share')
        expect(bytes.toString('latin1')).toMatch(/^%PDF-/)
        await pressButton('Back')
    })

    await test.step('let the subscription lapse', async () => {
        await setControls({ subscription: 'lapsed' })
        await pressButton('Export PDF')
        await expect(page.getByText('Keep what you find')).toBeVisible()
        await pressButton('Close')
        await pressButton('Back')
    })

    const backup = await test.step('back up', async () => {
        await openTab('Settings')
        await pressButton('Back up and restore')
        return downloadFile(page, 'Share')
    })

    await test.step('delete all data', async () => {
        await pressButton('Back')
        await pressButton('Delete all data')
        await pressButton('Delete everything')
        await pressButton('I understand')
        await pressButton('Back')
        await openTab('Rooms')
        await expect(page.getByText('No rooms yet')).toBeVisible()
    })

    await test.step('subscribe again', async () => {
        await pressButton('New room')
        await pressButton('Subscribe')
        await page.getByRole('heading', { name: 'New room' }).waitFor()
        await pressButton('Close')
    })

    await test.step('restore', async () => {
        await openTab('Settings')
        await pressButton('Back up and restore')
        await chooseBackup(page, t, backup.bytes)
        await pressButton('Restore')
        await pressButton('View')
        await pressButton(/^Den, 5 points/)
        await page.getByRole('radio', { name: 'Points' }).click()
        await expect(
            page.getByRole('button', {
                name: /^Point 4, North wall, 304.8\scm.*powered line/i,
            }),
        ).toBeVisible()
    })
})
