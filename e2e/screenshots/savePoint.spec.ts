import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { clickCanvasElement, getSettledBox } from '../support/roomPlan'
import { test } from '../support/test'

const CONTROLS = { subscription: 'active', sensorScenario: 'offset-20-ut' }

test('saving a point', async ({
    page,
    t,
    launchApp,
    pressButton,
    setControls,
    captureScreen,
}) => {
    await launchApp({ rooms: createDemoRooms(), controls: CONTROLS })
    await expect(
        page.getByText(t('scan.bands.strong'), { exact: true }),
    ).toBeVisible()
    await pressButton(t('scan.savePoint'))
    await expect(page.getByText(t('savePoint.picker.title'))).toBeVisible()
    await captureScreen('save-point-room-picker')

    await page.getByRole('radio', { name: 'Living room' }).click()
    const outline = await getSettledBox(page, 'room-outline')
    await page.mouse.click(outline.x, outline.y - 28)
    await expect(
        page.getByText(t('savePoint.errors.outsideRoom')),
    ).toBeVisible()
    await captureScreen('save-point-outside-room')

    await clickCanvasElement(page, 'room-outline', 0.64, 0)
    await page.getByLabel(t('savePoint.fields.height')).fill('142')
    await page
        .getByLabel(t('savePoint.fields.note'))
        .fill('Screw behind the TV bracket')
    await captureScreen('save-point-positioning')

    await page.getByRole('button', { name: t('measure.walls.north') }).click()
    await captureScreen('save-point-wall-list')

    await page.getByRole('radio', { name: t('measure.floor') }).click()
    await page.getByLabel(t('savePoint.fields.fromWest')).fill('500')
    await pressButton(t('savePoint.save'))
    await captureScreen('save-point-invalid-fields')

    await page.getByLabel(t('savePoint.fields.fromWest')).fill('100')
    await page.getByLabel(t('savePoint.fields.fromNorth')).fill('120')
    await setControls({ databaseWrite: 'fails' })
    await pressButton(t('savePoint.save'))
    await captureScreen('save-point-failed')

    await setControls({ databaseWrite: 'ok' })
    await pressButton(t('savePoint.save'))
    await expect(page.getByText(t('savePoint.showMap'))).toBeVisible()
    await captureScreen('save-point-saved')
})

test('no rooms yet', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ controls: CONTROLS })
    await pressButton(t('scan.savePoint'))
    await expect(
        page.getByText(t('savePoint.noRoomsDescription')),
    ).toBeVisible()
    await captureScreen('save-point-no-rooms')
})
