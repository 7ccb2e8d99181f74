import type { ReactNode } from 'react'
import Animated, {
    useAnimatedProps,
    type DerivedValue,
} from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { useAppTheme } from '../theme/theme'
import { createArcPath } from './gaugeGeometry'

export const ARC_RADIUS = 129
/** SVG omits an arc of length 0, and with it the round cap that marks a live level of 0. */
const MIN_DRAWN_LEVEL = 0.1

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface Props {
    readonly level: DerivedValue<number>
    readonly color: string
    readonly strokeWidth: number
}

/** A gauge's track, filled up to `level`. Render it in an `Svg` with `GAUGE_VIEW_BOX`. */
export function GaugeArc({ level, color, strokeWidth }: Props): ReactNode {
    const { colors } = useAppTheme()
    const animatedProps = useAnimatedProps(() => ({
        d: createArcPath(0, Math.max(level.get(), MIN_DRAWN_LEVEL), ARC_RADIUS),
    }))
    const strokeProps = {
        fill: 'none',
        strokeLinecap: 'round',
        strokeWidth,
    } as const

    return (
        <>
            <Path
                d={createArcPath(0, 100, ARC_RADIUS)}
                stroke={colors.surfaceContainerHighest}
                {...strokeProps}
            />
            <AnimatedPath
                animatedProps={animatedProps}
                stroke={color}
                {...strokeProps}
            />
        </>
    )
}
