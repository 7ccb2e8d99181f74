import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { PermissionStatus } from 'expo'
import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors'
import { Platform } from 'react-native'
import { createMagnetometerService } from './magnetometer'

jest.mock('expo-sensors', () => ({
    Magnetometer: {
        addListener: jest.fn(),
        isAvailableAsync: jest.fn(),
        requestPermissionsAsync: jest.fn(),
        setUpdateInterval: jest.fn(),
    },
    MagnetometerUncalibrated: { isAvailableAsync: jest.fn() },
}))

const sensor = jest.mocked(Magnetometer)
const rawSensor = jest.mocked(MagnetometerUncalibrated)
const removeListener = jest.fn()

beforeEach(() => {
    jest.clearAllMocks()
    sensor.addListener.mockReturnValue({ remove: removeListener })
})

describe('subscribe', () => {
    it('requests the full sample rate', () => {
        createMagnetometerService().subscribe(jest.fn())

        expect(sensor.setUpdateInterval).toHaveBeenCalledWith(
            Platform.select({ android: 0, default: 10 }),
        )
    })

    it('converts an event to a sample with its timestamp in milliseconds', () => {
        const listener = jest.fn()
        createMagnetometerService().subscribe(listener)
        const [emitEvent] = sensor.addListener.mock.calls[0]

        emitEvent({ x: 30, y: 0, z: -40, timestamp: 12.5 })

        expect(listener).toHaveBeenCalledWith({
            t: 12_500,
            x: 30,
            y: 0,
            z: -40,
            mag: 50,
        })
    })

    it('removes the native listener on unsubscribe', () => {
        const unsubscribe = createMagnetometerService().subscribe(jest.fn())

        unsubscribe()

        expect(removeListener).toHaveBeenCalledTimes(1)
    })
})

describe('isAvailable', () => {
    it.each([
        { hasCalibrated: true, hasRaw: true, expected: true },
        { hasCalibrated: false, hasRaw: true, expected: false },
        {
            hasCalibrated: true,
            hasRaw: false,
            expected: Platform.OS === 'android',
        },
    ])(
        'returns $expected for calibrated sensor $hasCalibrated and raw sensor $hasRaw',
        async ({ hasCalibrated, hasRaw, expected }) => {
            sensor.isAvailableAsync.mockResolvedValue(hasCalibrated)
            rawSensor.isAvailableAsync.mockResolvedValue(hasRaw)

            await expect(
                createMagnetometerService().isAvailable(),
            ).resolves.toBe(expected)
        },
    )
})

describe('requestPermission', () => {
    it('returns false when the permission is denied', async () => {
        sensor.requestPermissionsAsync.mockResolvedValue({
            granted: false,
            status: PermissionStatus.DENIED,
            canAskAgain: false,
            expires: 'never',
        })

        await expect(
            createMagnetometerService().requestPermission(),
        ).resolves.toBe(false)
    })
})
