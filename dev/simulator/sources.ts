import {
    computeMagnitude,
    scaleVector,
    subtractVectors,
    type Vector3,
} from '../../src/domain/signal/vector'
import type { WallPosition } from './paths'

const SCREW_LENGTH_CM = 3.2

/** Returns a field in µT in the wall's frame: x to the right, y upwards, z out of the wall. */
export type FieldSource = (position: WallPosition, timeMs: number) => Vector3

interface ScrewOptions {
    xCm: number
    /** The offset from the line `yCm` = 0. */
    yCm?: number
    /** The distance from the sensor's plane to the head. */
    depthCm?: number
    /** The field's magnitude at (`xCm`, 0). A negative value reverses the poles. */
    amplitudeUt: number
}

export interface CableOptions {
    /** The peak amplitude directly over the cable. */
    amplitudeUt: number
    frequencyHz: number
    phase?: number
    direction?: Vector3
    /** The position of a vertical cable. Without it, the amplitude is the same everywhere. */
    xCm?: number
    depthCm?: number
}

function computePoleField(x: number, y: number, z: number): Vector3 {
    const offset = { x, y, z }
    return scaleVector(offset, computeMagnitude(offset) ** -3)
}

/** Models a screw as two opposite poles along the wall's normal. */
export function createScrew({
    xCm,
    yCm = 0,
    depthCm = 1.5,
    amplitudeUt,
}: ScrewOptions): FieldSource {
    function computeUnscaledField(position: WallPosition): Vector3 {
        const x = position.xCm - xCm
        const y = position.yCm - yCm
        return subtractVectors(
            computePoleField(x, y, depthCm),
            computePoleField(x, y, depthCm + SCREW_LENGTH_CM),
        )
    }
    const scale =
        amplitudeUt / computeMagnitude(computeUnscaledField({ xCm, yCm: 0 }))
    return (position) => scaleVector(computeUnscaledField(position), scale)
}

/** Models a two-core cable, whose field falls with the square of the distance. */
export function createCable({
    amplitudeUt,
    frequencyHz,
    phase = 0,
    direction = { x: 1, y: 0, z: 1 },
    xCm,
    depthCm = 3,
}: CableOptions): FieldSource {
    const scale = amplitudeUt / computeMagnitude(direction)
    return (position, timeMs) => {
        const offsetCm = xCm === undefined ? 0 : position.xCm - xCm
        const attenuation = 1 + (offsetCm / depthCm) ** 2
        const angle = (2 * Math.PI * frequencyHz * timeMs) / 1000 + phase
        return scaleVector(direction, (scale * Math.sin(angle)) / attenuation)
    }
}
