import { describe, expect, it } from '@jest/globals'
import { hex as computeContrast } from 'wcag-contrast'
import { DEFAULT_PALETTES } from './palettes'
import { SIGNAL_COLORS } from './signalColors'

const ROLES = ['low', 'medium', 'strong', 'wire'] as const

describe.each(['light', 'dark'] as const)(
    '%s signal colours',
    (colorScheme) => {
        const { signal, onSignal, signalText } = SIGNAL_COLORS[colorScheme]
        const { background, surfaceContainer } = DEFAULT_PALETTES[colorScheme]

        it.each(ROLES)('give %s text a contrast of 4.5 on a card', (role) => {
            expect(
                computeContrast(signalText[role], surfaceContainer),
            ).toBeGreaterThanOrEqual(4.5)
        })

        it.each(ROLES)('give text a contrast of 4.5 on a %s fill', (role) => {
            expect(
                computeContrast(onSignal[role], signal[role]),
            ).toBeGreaterThanOrEqual(4.5)
        })

        it.each(ROLES)(
            'give a %s shape a contrast of 3 on the background',
            (role) => {
                expect(
                    computeContrast(signal[role], background),
                ).toBeGreaterThanOrEqual(3)
            },
        )
    },
)
