import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAppTheme } from '../theme/theme'

const TIMING = { duration: 150 }

interface Props {
    readonly isOn: boolean
}

/** Draws a Material 3 switch, which Paper 5 lacks. The row around it is the control. */
export function SwitchIndicator({ isOn }: Props): ReactNode {
    const { colors } = useAppTheme()
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? 20 : 0, TIMING) },
            { scale: withTiming(isOn ? 1 : 0.67, TIMING) },
        ],
    }))

    return (
        <View
            style={[
                styles.track,
                {
                    backgroundColor: isOn
                        ? colors.primary
                        : colors.surfaceContainerHighest,
                    borderColor: isOn ? colors.primary : colors.outline,
                },
            ]}
        >
            <Animated.View
                style={[
                    styles.thumb,
                    {
                        backgroundColor: isOn
                            ? colors.onPrimary
                            : colors.outline,
                    },
                    thumbStyle,
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    track: {
        width: 52,
        height: 32,
        padding: 2,
        borderWidth: 2,
        borderRadius: 16,
    },
    thumb: { width: 24, height: 24, borderRadius: 12 },
})
