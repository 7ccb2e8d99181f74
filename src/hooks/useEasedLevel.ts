import {
    Easing,
    useDerivedValue,
    withTiming,
    type DerivedValue,
} from 'react-native-reanimated'

/** Follows `level`, which changes every 20 ms, smoothly at the display's frame rate. */
export function useEasedLevel(
    level: DerivedValue<number>,
): DerivedValue<number> {
    return useDerivedValue(() =>
        withTiming(level.get(), {
            duration: 90,
            easing: Easing.out(Easing.quad),
        }),
    )
}
