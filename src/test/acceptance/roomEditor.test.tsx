import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { listRooms } from '../../operations/rooms'
import { renderApp } from '../renderApp'
import { fillFields, fillRectangle } from '../roomEditor'

async function enterRectangle() {
    const app = await renderApp({
        url: '/rooms',
        controls: { subscription: 'active' },
    })
    await app.pressButton('New room')
    await fillRectangle('Study')
    return app
}

async function enterCrossingWalls() {
    const app = await enterRectangle()
    await fillFields({ 'South wall': '200', 'West wall': '500' })
    return app
}

describe('Room creation', () => {
    it('stores a rectangle for walls of 300, 400, 300 and 400 cm at 90°', async () => {
        const app = await enterRectangle()

        await app.pressButton('Save')

        const [{ corners }] = await listRooms(app.getStorage())
        expect(corners).toMatchObject([
            { xCm: 0, yCm: 0 },
            { xCm: 300, yCm: 0 },
            { xCm: 300, yCm: 400 },
            { xCm: 0, yCm: 400 },
        ])
    })

    it('shows the rectangle on the Room Map', async () => {
        const app = await enterRectangle()

        await app.pressButton('Save')

        expect(
            await screen.findByRole('img', {
                name: /North wall: 300\scm, East wall: 400\scm, South wall: 300\scm, West wall: 400\scm/,
            }),
        ).toBeOnTheScreen()
    })
})

describe('Invalid geometry', () => {
    it('reports crossing walls', async () => {
        await enterCrossingWalls()

        expect(
            screen.getByText('Walls cross, adjust corners'),
        ).toBeOnTheScreen()
    })

    it('blocks saving', async () => {
        const app = await enterCrossingWalls()

        await app.pressButton('Save')

        expect(await listRooms(app.getStorage())).toEqual([])
    })
})
