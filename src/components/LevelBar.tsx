import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
    useAnimatedStyle,
    type DerivedValue,
} from 'react-native-reanimated'
import { useAppTheme } from '../theme/theme'

const HIGHLIGHT_COLORS = [
    'rgba(255, 255, 255, 0.3)',
    'rgba(255, 255, 255, 0)',
] as const

interface Props {
    /** From 0 to 100. */
    readonly level: DerivedValue<number>
    /** The throttled value of `level`, for screen readers. */
    readonly value: number
    readonly label: string
    readonly color: string
}

export function LevelBar({ level, value, label, color }: Props): ReactNode {
    const { colors } = useAppTheme()
    const fillStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: `${level.get() - 100}%` }],
    }))

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(value)}
            style={[
                styles.bar,
                { backgroundColor: colors.surfaceContainerHighest },
            ]}
        >
            <Animated.View
                style={[styles.bar, { backgroundColor: color }, fillStyle]}
            >
                <LinearGradient
                    colors={HIGHLIGHT_COLORS}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { height: 12, borderRadius: 6, overflow: 'hidden' },
})
