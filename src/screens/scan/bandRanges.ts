import { MAX_STRENGTH, MEDIUM_BAND } from '../../domain/signal/strength'

/** The part of the strength scale that each band colours. */
export const BAND_RANGES = [
    { band: 'low', min: 0, max: MEDIUM_BAND.min },
    { band: 'medium', ...MEDIUM_BAND },
    { band: 'strong', min: MEDIUM_BAND.max, max: MAX_STRENGTH },
] as const
