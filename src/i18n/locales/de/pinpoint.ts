import type { pinpoint as english } from '../en/pinpoint'

export const pinpoint: typeof english = {}
