import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { advanceTime, renderApp } from '../../test/renderApp'
import { tapPlan } from '../../test/roomPlan'

async function openFormWithHeldPeak() {
    const app = await renderApp({
        rooms: [buildRoom({ id: 'study', points: [] })],
        controls: { subscription: 'active', sensorScenario: 'offset-20-ut' },
    })
    await advanceTime(500)
    await app.setControls({ sensorScenario: 'rest' })
    await advanceTime(1000)
    await app.pressButton('Save point to room')
    await advanceTime(200)
    return app
}

describe('the held peak', () => {
    it('remains when the form closes without saving', async () => {
        const app = await openFormWithHeldPeak()

        await app.pressButton('Close')
        await advanceTime(500)

        expect(screen.getByHintText(/^Peak 7\d/)).toBeOnTheScreen()
    })

    it('is released when the point is saved', async () => {
        const app = await openFormWithHeldPeak()
        await tapPlan(166, 0)

        await app.pressButton('Save point')
        await advanceTime(500)

        expect(screen.getByHintText('Now 0')).toBeOnTheScreen()
    })
})
