import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { useAppTheme } from '../theme/theme'

const WIDTH = 342
const HEIGHT = 168

interface Props {
    /** SVG shapes in a 342 × 168 coordinate system. */
    readonly children: ReactNode
}

/** A decorative drawing on a tinted card. */
export function Illustration({ children }: Props): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            aria-hidden
            style={[styles.card, { backgroundColor: colors.primaryContainer }]}
        >
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                {children}
            </Svg>
        </View>
    )
}

/** Three studs with three screws each, for an `Illustration`. */
export function StudShapes(): ReactNode {
    const { colors } = useAppTheme()
    return [61, 171, 281].map((x) => (
        <G key={x}>
            <Rect
                transform={`translate(${x - 15} 0)`}
                width={30}
                height={HEIGHT}
                fill={colors.primary}
                opacity={0.16}
            />
            {[28, 84, 140].map((y) => (
                <G key={y}>
                    <Circle
                        cx={x}
                        cy={y}
                        r={6}
                        fill={colors.primary}
                        opacity={0.75}
                    />
                    <Path
                        d={`M${x - 3} ${y}h6m-3 -3v6`}
                        stroke={colors.primaryContainer}
                        strokeWidth={1.5}
                    />
                </G>
            ))}
        </G>
    ))
}

interface PhoneShapeProps {
    /** An SVG transform. The untransformed phone is 64 × 104 around the origin. */
    readonly transform: string
    readonly children?: ReactNode
}

export function PhoneShape({
    transform,
    children,
}: PhoneShapeProps): ReactNode {
    const { colors } = useAppTheme()
    return (
        <G
            transform={transform}
            fill="none"
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            <Rect
                transform="translate(-32 -52)"
                width={64}
                height={104}
                rx={12}
                fill={colors.surface}
                stroke={colors.onPrimaryContainer}
                strokeWidth={3}
            />
            {children}
        </G>
    )
}

const styles = StyleSheet.create({
    card: { aspectRatio: WIDTH / HEIGHT, borderRadius: 24, overflow: 'hidden' },
})
