import { describe, expect, it, jest } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import * as pointMarkerModule from '../../components/PointMarker'
import { getRoom } from '../../operations/rooms'
import { advanceTime, renderApp, setLayoutSize } from '../../test/renderApp'
import { layOutPlan, tapCanvas, tapPlan } from '../../test/roomPlan'

const POINT_2_PATH = 'living-room?pointId=living-room-point-2'
const PHOTO_POINT_PATH = 'living-room?pointId=living-room-point-5'

function renderMap(path: string, subscription = 'active') {
    return renderApp({
        url: `/room/${path}`,
        rooms: createDemoRooms(),
        controls: { subscription },
    })
}

describe('Plan', () => {
    it('describes every wall to screen readers', async () => {
        await renderMap('study')

        expect(
            screen.getByRole('img', { name: /^Plan of/ }),
        ).toHaveAccessibleName(
            'Plan of Study, north at the top. North wall: 400 cm, East wall: 300 cm, South wall: 400 cm, West wall: 300 cm. 6 points.',
        )
    })

    it('selects the tapped point', async () => {
        await renderMap('study')

        await tapPlan(91, 5)

        expect(
            screen.getByRole('heading', {
                name: 'Point 1, North wall, 91 cm from the left corner',
            }),
        ).toBeOnTheScreen()
    })

    it('renders one marker when a point is selected', async () => {
        const renderSpy = jest.spyOn(pointMarkerModule, 'PointMarker')
        await renderMap('study')
        await layOutPlan()
        renderSpy.mockClear()

        await tapPlan(91, 0)
        await advanceTime(500)

        expect(renderSpy).toHaveBeenCalledTimes(1)
    })

    it('selects the next overlapping point on a repeated tap', async () => {
        await renderMap('study')
        await tapPlan(151, 0)

        await tapPlan(151, 0)

        expect(screen.getByRole('radio', { name: 'Point 5' })).toBeChecked()
    })

    it('selects an overlapping point with its chip', async () => {
        const app = await renderMap('study')
        await tapPlan(151, 0)

        await app.pressRadio('Point 5')

        expect(
            screen.getByRole('heading', { name: /^Point 5/ }),
        ).toBeOnTheScreen()
    })

    it('clears the selection on a tap beside the markers', async () => {
        await renderMap('study?pointId=study-point-1')

        await tapPlan(200, 150)

        expect(screen.queryByText('Edit point')).not.toBeOnTheScreen()
    })
})

describe('Walls', () => {
    it.each([/Possible studs every 60\scm/, /It may cross the possible studs/])(
        'shows the finding %s',
        async (text) => {
            const app = await renderMap('study')

            await app.pressRadio('Walls')

            expect(screen.getByText(text)).toBeOnTheScreen()
        },
    )

    it('warns that a wall without points may hold cables', async () => {
        const app = await renderMap('study')
        await app.pressRadio('Walls')

        await app.pressRadio('East wall, No points')

        expect(screen.getByText(/cables can be anywhere/)).toBeOnTheScreen()
    })

    it('names the wall, whose chip may be scrolled out of view', async () => {
        const app = await renderMap(PHOTO_POINT_PATH)

        await app.pressRadio('Walls')

        expect(screen.getByText(/^West wall, 480\scm/)).toBeOnTheScreen()
    })

    it('opens on the wall of the selected point', async () => {
        const app = await renderMap('study?pointId=study-point-6')

        await app.pressRadio('Walls')

        expect(screen.getByRole('radio', { name: /^West wall/ })).toBeChecked()
    })

    it('selects the tapped point', async () => {
        const app = await renderApp({
            url: '/room/room',
            rooms: [
                buildRoom({
                    id: 'room',
                    points: [{ wallIndex: 0, heightCm: 250 }],
                }),
            ],
        })
        await app.pressRadio('Walls')
        await setLayoutSize(
            screen.getByRole('img', { name: /^North wall/ }),
            360,
            300,
        )

        await tapCanvas('elevation-tap', 22, 22)

        expect(
            screen.getByRole('heading', { name: /^Point 1/ }),
        ).toBeOnTheScreen()
    })
})

describe('Points', () => {
    it.each([
        [
            'a typed position as a measurement',
            /^Point 2, North wall, 166\scm from the left corner, 142\scm high/,
        ],
        ['a camera position as approximate', /^Point 5, West wall, ≈/],
        [
            'a floor position',
            /^Point 6, Floor, .+ from the west, .+ from the north/,
        ],
        ['a pulsing point', /^Point 4, .+ possible powered line \(estimate\)/],
    ])('describes %s', async (_subject, name) => {
        const app = await renderMap('living-room')

        await app.pressRadio('Points')

        expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    })

    it('opens the sheet of a pressed row', async () => {
        const app = await renderMap('living-room')
        await app.pressRadio('Points')

        await app.pressButton(/^Point 2/)

        expect(screen.getByLabelText('Strength: 86')).toBeOnTheScreen()
    })
})

describe('the sheet of a point', () => {
    it('shows the spot on the photo', async () => {
        await renderMap(PHOTO_POINT_PATH)

        expect(screen.getByTestId('heat-spot')).toBeOnTheScreen()
    })

    it('shows a placeholder when the photo fails to load', async () => {
        await renderMap(PHOTO_POINT_PATH)

        await fireEvent(screen.getByTestId('snapshot-image'), 'error')

        expect(screen.getByText('Photo not found')).toBeOnTheScreen()
    })

    it('closes on the back button', async () => {
        const app = await renderMap(POINT_2_PATH)

        await app.pressBackButton()

        expect(screen.queryByText('Edit point')).not.toBeOnTheScreen()
    })

    it('opens the Paywall for a lapsed user on Edit point', async () => {
        const app = await renderMap(POINT_2_PATH, 'lapsed')

        await app.pressButton('Edit point')

        expect(app.getPathname()).toBe('/paywall')
    })

    it('lets a lapsed user delete the point after a confirmation', async () => {
        const app = await renderMap(POINT_2_PATH, 'lapsed')
        await app.pressButton('Delete')

        await app.pressButton('Delete point')

        const detail = await getRoom(app.getStorage(), 'living-room')
        expect(detail?.points.map((point) => point.pointNumber)).toEqual([
            1, 3, 4, 5, 6,
        ])
    })
})

describe('loading', () => {
    it('reports an unknown roomId', async () => {
        await renderMap('missing')

        expect(screen.getByText('Room not found')).toBeOnTheScreen()
    })

    it('shows the room when a failed read is retried', async () => {
        const app = await renderApp({ url: '/rooms', rooms: createDemoRooms() })
        await app.setControls({ databaseRead: 'fails' })
        await app.pressButton(/^Study/)
        await app.setControls({ databaseRead: 'ok' })

        await app.pressButton('Retry')

        expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen()
    })
})
