import { fireEvent, screen } from '@testing-library/react-native'
import { buildRoom } from '../../dev/demo/buildRoom'
import { getRoom } from '../operations/rooms'
import {
    advanceTime,
    renderApp,
    setLayoutSize,
    type RenderedApp,
    type RenderOptions,
} from './renderApp'

const VIEWFINDER_WIDTH = 300
const VIEWFINDER_HEIGHT = 600

const ROOM = buildRoom({
    id: 'office',
    name: 'Office',
    outline: [
        [0, 0],
        [400, 0],
        [400, 300],
        [0, 300],
    ],
    points: [],
})

/** Opens Camera Spots from Scan, as a premium user over a strong source. */
export async function openCameraSpots(options: RenderOptions = {}) {
    const app = await renderApp({
        rooms: [ROOM],
        ...options,
        controls: {
            subscription: 'active',
            sensorScenario: 'offset-20-ut',
            ...options.controls,
        },
    })
    await app.pressButton('Camera spots')
    await advanceTime(1000)
    return app
}

export async function layOutViewfinder() {
    await setLayoutSize(
        screen.getByTestId('viewfinder'),
        VIEWFINDER_WIDTH,
        VIEWFINDER_HEIGHT,
    )
}

export async function tapViewfinder(screenX: number, screenY: number) {
    await layOutViewfinder()
    const surface = screen.getByRole('button', {
        name: 'Drop a spot on the photo',
    })
    await fireEvent(surface, 'pressIn', {
        nativeEvent: {
            locationX: screenX * VIEWFINDER_WIDTH,
            locationY: screenY * VIEWFINDER_HEIGHT,
        },
    })
    await fireEvent.press(surface)
    await advanceTime(200)
}

export async function saveSpotsToNorthWall(app: RenderedApp) {
    await app.pressRadio('North')
    await app.pressButton('Save spot to room')
}

export async function getSavedSpots(app: RenderedApp) {
    return (await getRoom(app.getStorage(), ROOM.room.id))?.points ?? []
}
