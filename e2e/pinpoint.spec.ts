import { expect } from '@playwright/test'
import { test } from './support/test'

test('keeps the position to which the target was dragged', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({
        url: '/pinpoint',
        controls: { subscription: 'active', sensorScenario: 'rest' },
    })
    const target = page.getByRole('slider', { name: 'Sensor position' })

    await target.hover()
    await page.mouse.down()
    await page.mouse.move(78, 760, { steps: 10 })
    await page.mouse.up()
    await pressButton('Save position')
    await pressButton('Set sensor position')

    await expect(target).toHaveAttribute(
        'aria-valuetext',
        '20% from the left, 90% from the top',
    )
})
