import { createBandLimitedNoise, type Random } from './random'
import type { FieldSource } from './sources'

const EARTH_FIELD_UT = 48
const BUILDING_FIELD_RMS_UT = 1.5
/** In cycles per cm: wavelengths of 1.5 to 5 m. */
const BUILDING_FIELD_BAND = [1 / 500, 1 / 150] as const

/** Returns the Earth's field at a random inclination and wall direction, plus the building's. */
export function createBackground(random: Random): FieldSource {
    const inclination = (random.drawUniform(50, 70) * Math.PI) / 180
    const azimuth = random.drawUniform(0, 2 * Math.PI)
    const horizontalUt = EARTH_FIELD_UT * Math.cos(inclination)
    const earthField = {
        x: horizontalUt * Math.cos(azimuth),
        y: -EARTH_FIELD_UT * Math.sin(inclination),
        z: horizontalUt * Math.sin(azimuth),
    }
    const [computeX, computeY, computeZ] = Array.from({ length: 3 }, () =>
        createBandLimitedNoise(
            random,
            BUILDING_FIELD_RMS_UT,
            BUILDING_FIELD_BAND,
        ),
    )
    return ({ xCm, yCm }) => ({
        x: earthField.x + computeX(xCm + yCm),
        y: earthField.y + computeY(xCm - yCm),
        z: earthField.z + computeZ(xCm + yCm),
    })
}
