/**
 * The colours that carry a measurement's meaning, which Material You never replaces.
 * `signal` fills shapes, `onSignal` is text on such a fill, and `signalText` is text on a surface.
 */
export const SIGNAL_COLORS = {
    light: {
        signal: {
            low: '#177A3F',
            medium: '#C77700',
            strong: '#C62828',
            wire: '#6D3FC9',
        },
        onSignal: {
            low: '#FFFFFF',
            medium: '#121318',
            strong: '#FFFFFF',
            wire: '#FFFFFF',
        },
        signalText: {
            low: '#177A3F',
            medium: '#945D00',
            strong: '#C62828',
            wire: '#6D3FC9',
        },
    },
    dark: {
        signal: {
            low: '#5DDB8A',
            medium: '#FFC247',
            strong: '#FF6B61',
            wire: '#C9ADFF',
        },
        onSignal: {
            low: '#121318',
            medium: '#121318',
            strong: '#121318',
            wire: '#121318',
        },
        signalText: {
            low: '#5DDB8A',
            medium: '#FFC247',
            strong: '#FF6B61',
            wire: '#C9ADFF',
        },
    },
}
