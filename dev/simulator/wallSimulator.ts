import { createSample, type Sample } from '../../src/domain/signal/sample'
import { addVectors } from '../../src/domain/signal/vector'
import { createBackground } from './background'
import { createHand } from './hand'
import type { Path } from './paths'
import { createSensor, type Phone, PHONES } from './phones'
import { createRandom } from './random'
import { createSampleStream, type SampleStream } from './sampleStream'
import type { FieldSource } from './sources'

const SENSOR_OFFSET_RMS_UT = 1.5

export interface WallOptions {
    /** Determines the background, the hand, the sensor's offset and its noise. */
    seed: number
    phone?: Phone
    /** Defaults to resting at the origin. */
    path?: Path
    sources?: readonly FieldSource[]
    isHandHeld?: boolean
}

/** Creates the endless sample stream of a phone that moves along a wall. */
export function createWallSimulator({
    seed,
    phone = PHONES.lowNoise,
    path = () => ({ xCm: 0, yCm: 0 }),
    sources = [],
    isHandHeld = true,
}: WallOptions): SampleStream {
    const random = createRandom(seed)
    const computeBackground = createBackground(random)
    const rotateField = createHand(random)
    const sensorOffset = random.drawVector(SENSOR_OFFSET_RMS_UT)
    const measureField = createSensor(phone, random)

    function simulateSample(timeMs: number): Sample {
        const position = path(timeMs)
        const wallField = sources.reduce(
            (sum, computeField) =>
                addVectors(sum, computeField(position, timeMs)),
            computeBackground(position, timeMs),
        )
        const phoneField = isHandHeld
            ? rotateField(wallField, timeMs)
            : wallField
        return createSample(
            timeMs,
            measureField(addVectors(phoneField, sensorOffset)),
        )
    }

    return createSampleStream(1000 / phone.rateHz, simulateSample)
}
