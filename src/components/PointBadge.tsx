import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { CapturedReading } from '../domain/room'
import { getBand } from '../domain/signal/strength'
import { useAppTheme } from '../theme/theme'
import { IconCircle } from './IconCircle'

interface Props {
    readonly value: number
    readonly reading: CapturedReading
}

/** `value` in a circle with the colour of `reading`: the counterpart of a marker in lists and sheets. */
export function PointBadge({ value, reading }: Props): ReactNode {
    const { signal, onSignal } = useAppTheme()
    const band = getBand(reading.strength)
    return (
        <View
            aria-hidden
            style={[styles.circle, { backgroundColor: signal[band] }]}
        >
            <Text
                variant="labelLarge"
                maxFontSizeMultiplier={1.2}
                style={{ color: onSignal[band] }}
            >
                {value}
            </Text>
            {reading.pulsing && (
                <View style={styles.bolt}>
                    <IconCircle icon="flash" tone="wire" size={20} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    circle: {
        width: 40,
        height: 40,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
    },
    bolt: { position: 'absolute', top: -4, right: -8 },
})
