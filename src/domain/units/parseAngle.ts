import { normalizeInput } from './normalizeInput'

export type AngleError = 'empty' | 'malformed' | 'outOfRange'

type AngleResult =
    { angleDeg: number; error: null } | { angleDeg: null; error: AngleError }

/** Parses a typed interior angle such as `90`, `92,5°` or `270 Grad`, which must be in (0, 360). */
export function parseAngle(text: string): AngleResult {
    const input = normalizeInput(text)
    if (input === '') {
        return { angleDeg: null, error: 'empty' }
    }

    const match = /^(-?[\d.,]+) ?(?:°|deg\.?|degrees?|grad)?$/.exec(input)
    const angleDeg = Number(match?.[1].replace(',', '.'))
    if (Number.isNaN(angleDeg)) {
        return { angleDeg: null, error: 'malformed' }
    }
    if (angleDeg <= 0 || angleDeg >= 360) {
        return { angleDeg: null, error: 'outOfRange' }
    }
    return { angleDeg, error: null }
}
