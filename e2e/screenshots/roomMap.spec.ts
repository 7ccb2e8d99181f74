import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { generateRooms } from '../../dev/demo/generateRooms'
import { clickCanvasElement } from '../support/roomPlan'
import { test } from '../support/test'

const OPTIONS = {
    rooms: createDemoRooms(),
    controls: { subscription: 'active' },
}

test(
    'plan and points',
    { tag: '@store' },
    async ({ page, t, launchApp, pressButton, setControls, captureScreen }) => {
        await launchApp({ ...OPTIONS, url: '/room/living-room' })
        await expect(page.getByTestId('marker-2')).toBeVisible()
        await captureScreen('map-plan')

        await clickCanvasElement(page, 'marker-2')
        await captureScreen('map-point-selected')

        await pressButton(t('common.delete'))
        await captureScreen('map-confirm-delete')

        await pressButton(t('common.cancel'))
        await pressButton(t('map.point.edit'))
        await captureScreen('map-edit-point')

        await pressButton(t('common.close'))
        await pressButton(t('common.close'))
        await clickCanvasElement(page, 'marker-5')
        await captureScreen('map-point-photo')

        await pressButton(t('map.photo.enlarge'))
        await captureScreen('map-photo-enlarged')

        await pressButton(t('common.close'))
        await pressButton(t('common.close'))
        await page.getByRole('radio', { name: t('map.views.points') }).click()
        await captureScreen('map-point-list')

        await page.getByRole('radio', { name: t('map.views.plan') }).click()
        await setControls({ subscription: 'lapsed' })
        await captureScreen('map-lapsed')

        await pressButton(t('map.menu.open'))
        await captureScreen('map-menu')
    },
)

test(
    'wall view',
    { tag: '@store' },
    async ({ page, t, launchApp, pressButton, captureScreen }) => {
        await launchApp({ ...OPTIONS, url: '/room/study' })
        await clickCanvasElement(page, 'marker-2')
        await captureScreen('map-overlapping-points')

        await pressButton(t('common.close'))
        await page.getByRole('radio', { name: t('map.views.walls') }).click()
        await captureScreen('map-wall-studs')

        await clickCanvasElement(page, 'marker-4')
        await captureScreen('map-wall-powered-line')

        await page.getByRole('radio', { name: t('measure.walls.west') }).click()
        await captureScreen('map-wall-approximate')

        await page.getByRole('radio', { name: t('measure.walls.east') }).click()
        await captureScreen('map-wall-empty')
    },
)

test('many points in inches', async ({ page, t, launchApp, captureScreen }) => {
    await launchApp({
        ...OPTIONS,
        url: '/room/room-1',
        rooms: generateRooms({ roomCount: 1, pointCount: 120 }),
        settings: { units: 'in' },
    })
    await expect(page.getByTestId('room-outline')).toBeVisible()
    await captureScreen('map-many-points')

    await page.getByRole('radio', { name: t('map.views.walls') }).click()
    await captureScreen('map-wall-many-points')
})

test('no points', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ ...OPTIONS, url: '/room/missing' })
    await expect(page.getByText(t('map.notFound.title'))).toBeVisible()
    await captureScreen('map-not-found')

    await pressButton(t('rooms.showAll'))
    await page.getByText('Attic bedroom').click()
    await expect(page.getByTestId('room-outline')).toBeVisible()
    await captureScreen('map-no-points')
})
