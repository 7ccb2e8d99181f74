import type { PathProps } from 'react-native-svg'
import { useAppTheme } from '../../theme/theme'

type ElevationSymbol = 'stud' | 'scanNext' | 'cautionBand'

/** Returns the paint that the elevation and its legend share. Measured is solid and inferred is dashed. */
export function useElevationStyles(): Record<ElevationSymbol, PathProps> {
    const { colors, signal } = useAppTheme()
    return {
        stud: { fill: colors.primary, fillOpacity: 0.7 },
        scanNext: {
            stroke: colors.primary,
            strokeWidth: 1.25,
            strokeDasharray: [4, 4],
        },
        cautionBand: { fill: signal.wire, fillOpacity: 0.26 },
    }
}
