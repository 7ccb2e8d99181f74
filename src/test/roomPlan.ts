import { act, screen } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'
import { advanceTime, setLayoutSize } from './renderApp'

/** The canvas position of the north-west corner after `layOutPlan`. */
const PLAN_ORIGIN = 38

/** Sizes the plan so that it shows a room of 400 x 300 cm at 1 px per cm. */
export async function layOutPlan() {
    await setLayoutSize(
        await screen.findByRole('img', { name: /^Plan of/ }),
        476,
        398,
    )
}

export async function tapCanvas(gestureTestId: string, x: number, y: number) {
    await act(() => {
        const tap = createGestureController(gestureTestId)
        tap.begin()
        tap.activate({ x, y })
        tap.end()
    })
    await advanceTime(1)
}

export async function tapPlan(xCm: number, yCm: number) {
    await layOutPlan()
    await tapCanvas('plan-tap', PLAN_ORIGIN + xCm, PLAN_ORIGIN + yCm)
}
