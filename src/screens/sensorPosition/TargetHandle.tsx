import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import type { CanvasPosition } from '../../domain/geometry/canvasLayout'
import { useLayoutSize } from '../../hooks/useLayoutSize'

const HANDLE_SIZE = 72
/** A screen reader's actions, which move the target by about 4 mm. */
const MOVES = [
    { name: 'increment', offset: { x: 0, y: -0.03 } },
    { name: 'decrement', offset: { x: 0, y: 0.03 } },
    { name: 'moveLeft', offset: { x: -0.05, y: 0 } },
    { name: 'moveRight', offset: { x: 0.05, y: 0 } },
] as const

/** Positions and offsets are fractions of the screen's width and height. */
interface Props {
    readonly position: CanvasPosition
    readonly onMove: (offset: CanvasPosition) => void
}

/** The transparent touch area over the crosshair's target. */
export function TargetHandle({ position: { x, y }, onMove }: Props): ReactNode {
    const { t } = useTranslation()
    const { width, height, onLayout } = useLayoutSize()
    const pan = usePanGesture({
        disableReanimated: true,
        minDistance: 0,
        onUpdate: ({ changeX, changeY }) => {
            onMove({ x: changeX / width, y: changeY / height })
        },
    })

    function applyAction({ nativeEvent }: AccessibilityActionEvent): void {
        const move = MOVES.find(({ name }) => name === nativeEvent.actionName)
        if (move) {
            onMove(move.offset)
        }
    }

    return (
        <View onLayout={onLayout} style={styles.overlay}>
            <GestureDetector gesture={pan}>
                <View
                    accessible
                    accessibilityRole="adjustable"
                    aria-label={t('pinpoint.sensorPosition.target')}
                    aria-valuetext={t('pinpoint.sensorPosition.targetValue', {
                        x: Math.round(100 * x),
                        y: Math.round(100 * y),
                    })}
                    accessibilityActions={MOVES.map(({ name }) => ({
                        name,
                        label: t(`pinpoint.sensorPosition.moves.${name}`),
                    }))}
                    onAccessibilityAction={applyAction}
                    style={[
                        styles.handle,
                        { left: x * width, top: y * height },
                    ]}
                />
            </GestureDetector>
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    handle: {
        position: 'absolute',
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        margin: -HANDLE_SIZE / 2,
    },
})
