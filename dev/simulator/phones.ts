import {
    addVectors,
    scaleVector,
    type Vector3,
    ZERO_VECTOR,
} from '../../src/domain/signal/vector'
import type { Random } from './random'

export interface Phone {
    label: string
    rateHz: number
    /** The standard deviation of the output on each axis. */
    noiseStdUt: number
    resolutionUt?: number
    /** The length of the moving average that the phone applies to its output. */
    averagedSampleCount?: number
}

/** Rates and noise levels of five real phones. */
export const PHONES = {
    lowNoise: { label: '100.24 Hz, 0.18 µT', rateHz: 100.24, noiseStdUt: 0.18 },
    lowRate: { label: '49.65 Hz, 0.65 µT', rateHz: 49.65, noiseStdUt: 0.65 },
    quantized: {
        label: '97.5 Hz, 0.5 µT, quantised',
        rateHz: 97.5,
        noiseStdUt: 0.5,
        resolutionUt: 0.68,
    },
    highNoise: { label: '125 Hz, 1.07 µT', rateHz: 125, noiseStdUt: 1.07 },
    filtered: {
        label: '99.98 Hz, 0.6 µT, filtered',
        rateHz: 99.98,
        noiseStdUt: 0.6,
        averagedSampleCount: 4,
    },
} satisfies Record<string, Phone>

/** Returns a function that converts each true field vector to the output of `phone`. */
export function createSensor(
    { noiseStdUt, resolutionUt, averagedSampleCount = 1 }: Phone,
    random: Random,
): (field: Vector3) => Vector3 {
    const inputNoiseStdUt = noiseStdUt * Math.sqrt(averagedSampleCount)
    const inputs: Vector3[] = []

    function quantizeValue(valueUt: number): number {
        return resolutionUt === undefined
            ? valueUt
            : Math.round(valueUt / resolutionUt) * resolutionUt
    }

    return (field) => {
        inputs.push(addVectors(field, random.drawVector(inputNoiseStdUt)))
        if (inputs.length > averagedSampleCount) {
            inputs.shift()
        }
        const mean = scaleVector(
            inputs.reduce((sum, input) => addVectors(sum, input), ZERO_VECTOR),
            1 / inputs.length,
        )
        return {
            x: quantizeValue(mean.x),
            y: quantizeValue(mean.y),
            z: quantizeValue(mean.z),
        }
    }
}
