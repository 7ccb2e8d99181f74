/** The minimum rejects a height that was typed in metres or feet without its unit. */
export const MIN_CEILING_HEIGHT_CM = 50
export const MAX_CEILING_HEIGHT_CM = 2000

export function isCeilingHeightValid(heightCm: number): boolean {
    return (
        heightCm >= MIN_CEILING_HEIGHT_CM && heightCm <= MAX_CEILING_HEIGHT_CM
    )
}
