import { afterEach, beforeEach, expect, jest } from '@jest/globals'
import 'react-native-gesture-handler/jestSetup'
// Reanimated must load before expo-router/testing-library, which registers an incomplete mock of it.
import { setUpTests } from 'react-native-reanimated'
import 'expo-router/testing-library'

jest.mock('react-native-worklets', () => ({
    ...jest.requireActual<object>('react-native-worklets'),
    getUIRuntimeHolder: () => ({}),
}))
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.dontMock('react-native-reanimated')
setUpTests()

// redux-persist logs a failed write outside production builds, as well as reporting it to the app.
const EXPECTED_MESSAGE = 'Error storing data'

// A warning or an error on the console fails the test that caused it.
let consoleMessages: unknown[][] = []

beforeEach(() => {
    consoleMessages = []
    for (const method of ['warn', 'error'] as const) {
        jest.spyOn(console, method).mockImplementation((...message) => {
            if (message[0] !== EXPECTED_MESSAGE) {
                consoleMessages.push(message)
            }
        })
    }
})

afterEach(() => {
    // renderRouter starts its fake clock at Date.now(), which would carry a test's time into the next.
    jest.useRealTimers()
    expect(consoleMessages).toEqual([])
})
