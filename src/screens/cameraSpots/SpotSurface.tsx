import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    Image,
    Pressable,
    StyleSheet,
    View,
    type GestureResponderEvent,
} from 'react-native'
import { HeatSpot, type Spot } from '../../components/HeatSpot'
import { clampValue } from '../../domain/clampValue'
import type { DraftSpot } from './useSpotDraft'

export type SpotPosition = Pick<Spot, 'screenX' | 'screenY'>

/** A screen reader activates the surface without a touch position. */
const DEFAULT_POSITION: SpotPosition = { screenX: 0.5, screenY: 0.5 }

interface Props {
    readonly size: { width: number; height: number }
    /** The frozen frame. Without it the surface is transparent. */
    readonly snapshotUri: string | undefined
    readonly spots: DraftSpot[]
    readonly isDisabled: boolean
    readonly onTap: (position: SpotPosition) => void
}

/** Draws the spots, and reports taps as fractions of `size`. */
export function SpotSurface({
    size,
    snapshotUri,
    spots,
    isDisabled,
    onTap,
}: Props): ReactNode {
    const { t } = useTranslation()
    const positionRef = useRef(DEFAULT_POSITION)

    function recordPosition({ nativeEvent }: GestureResponderEvent): void {
        const screenX = clampValue(nativeEvent.locationX / size.width, 0, 1)
        const screenY = clampValue(nativeEvent.locationY / size.height, 0, 1)
        positionRef.current = Number.isFinite(screenX + screenY)
            ? { screenX, screenY }
            : DEFAULT_POSITION
    }

    return (
        <Pressable
            role="button"
            aria-label={t('camera.addSpot')}
            aria-valuetext={t('camera.spotCount', { count: spots.length })}
            disabled={isDisabled}
            onPressIn={recordPosition}
            onPress={() => {
                onTap(positionRef.current)
            }}
            style={{ width: size.width, height: size.height }}
        >
            <View style={styles.content}>
                {snapshotUri !== undefined && (
                    <Image
                        testID="frozen-frame"
                        source={{ uri: snapshotUri }}
                        fadeDuration={0}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                {spots.map((spot) => (
                    <HeatSpot key={spot.id} spot={spot} />
                ))}
            </View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    // locationX is relative to the touched view, so no child may receive the touch.
    content: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
})
