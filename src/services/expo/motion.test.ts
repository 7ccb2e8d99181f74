import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { PermissionStatus } from 'expo'
import { Accelerometer, Pedometer } from 'expo-sensors'
import { Platform } from 'react-native'
import { createMotionService } from './motion'

jest.mock('expo-sensors', () => ({
    Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
    Pedometer: {
        isAvailableAsync: jest.fn(),
        requestPermissionsAsync: jest.fn(),
        watchStepCount: jest.fn(),
    },
}))

const accelerometer = jest.mocked(Accelerometer)
const pedometer = jest.mocked(Pedometer)
const removeListener = jest.fn()

beforeEach(() => {
    jest.clearAllMocks()
    accelerometer.addListener.mockReturnValue({ remove: removeListener })
    pedometer.watchStepCount.mockReturnValue({ remove: removeListener })
})

describe('subscribeToAcceleration', () => {
    it('requests an interval that delivers 50 Hz', () => {
        createMotionService().subscribeToAcceleration(jest.fn())

        expect(accelerometer.setUpdateInterval).toHaveBeenCalledWith(
            Platform.OS === 'android' ? 15 : 20,
        )
    })

    it('delivers +9.8 m/s² on z for a phone that lies face up', () => {
        const listener = jest.fn()
        createMotionService().subscribeToAcceleration(listener)
        const [emitEvent] = accelerometer.addListener.mock.calls[0]

        emitEvent({
            x: 0,
            y: 0,
            z: Platform.OS === 'android' ? 1 : -1,
            timestamp: 12.5,
        })

        expect(listener).toHaveBeenCalledWith(
            expect.objectContaining({ t: 12_500, z: 9.80665 }),
        )
    })
})

describe('subscribeToStepCount', () => {
    it('removes the extra step that Android reports', () => {
        const listener = jest.fn()
        createMotionService().subscribeToStepCount(listener)
        const [emitEvent] = pedometer.watchStepCount.mock.calls[0]

        emitEvent({ steps: 6 })

        expect(listener).toHaveBeenCalledWith(Platform.OS === 'android' ? 5 : 6)
    })
})

describe('unsubscribing', () => {
    it.each(['subscribeToAcceleration', 'subscribeToStepCount'] as const)(
        'removes the native listener of %s',
        (method) => {
            const unsubscribe = createMotionService()[method](jest.fn())

            unsubscribe()

            expect(removeListener).toHaveBeenCalledTimes(1)
        },
    )
})

describe('requestPedometerAccess', () => {
    it.each([
        { isAvailable: true, granted: true, expected: true },
        { isAvailable: true, granted: false, expected: false },
        { isAvailable: false, granted: true, expected: false },
    ])(
        'returns $expected for availability $isAvailable and permission $granted',
        async ({ isAvailable, granted, expected }) => {
            pedometer.isAvailableAsync.mockResolvedValue(isAvailable)
            pedometer.requestPermissionsAsync.mockResolvedValue({
                granted,
                status: granted
                    ? PermissionStatus.GRANTED
                    : PermissionStatus.DENIED,
                canAskAgain: false,
                expires: 'never',
            })

            await expect(
                createMotionService().requestPedometerAccess(),
            ).resolves.toBe(expected)
        },
    )
})
