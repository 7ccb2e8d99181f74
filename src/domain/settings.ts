import { z } from 'zod'

export const scanModeSchema = z.enum(['metal', 'wire'])
export const fractionSchema = z.number().min(0).max(1)

export const settingsSchema = z.object({
    soundOn: z.boolean(),
    hapticsOn: z.boolean(),
    sensitivity: z.enum(['low', 'med', 'high']),
    units: z.enum(['cm', 'in']),
    mode: scanModeSchema,
    safetyAcknowledged: z.boolean(),
    activeCalibrationId: z.string().nullable(),
    language: z.enum(['auto', 'en', 'de']),
    /** The room that a room picker preselects. */
    lastRoomId: z.string().nullable(),
    stepLengthCm: z.number().positive(),
    /** The magnetometer's position, as fractions of the screen's width and height. */
    sensorPosition: z
        .object({ x: fractionSchema, y: fractionSchema })
        .nullable(),
    isSensorPositionSkipped: z.boolean(),
})

export type Settings = z.infer<typeof settingsSchema>
export type ScanMode = Settings['mode']
export type Sensitivity = Settings['sensitivity']
export type Units = Settings['units']

/** Returns the settings of a new installation. `units` comes from the device's region. */
export function createDefaultSettings(units: Units): Settings {
    return {
        soundOn: true,
        hapticsOn: true,
        sensitivity: 'med',
        units,
        mode: 'metal',
        safetyAcknowledged: false,
        activeCalibrationId: null,
        language: 'auto',
        lastRoomId: null,
        stepLengthCm: 70,
        sensorPosition: null,
        isSensorPositionSkipped: false,
    }
}
