import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    ScrollView,
    StyleSheet,
    View,
    type LayoutChangeEvent,
} from 'react-native'
import type { DerivedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Settings } from '../domain/settings'
import { useLayoutSize } from '../hooks/useLayoutSize'
import { Crosshair } from './Crosshair'
import { TARGET_CLEARANCE } from './crosshairGeometry'
import { Screen } from './Screen'

/** Each block is above the target from this sensor position on, as a fraction of the screen's height. */
const MIN_SENSOR_Y = { instructions: 0.42, figures: 0.56, footer: 0.68 }

type Side = 'above' | 'below'

interface Props {
    /** Null draws no crosshair. */
    readonly sensorPosition: Settings['sensorPosition']
    readonly level: DerivedValue<number>
    readonly color: string
    readonly headerActions?: ReactNode
    /** Shown in the spacer while `sensorPosition` is null. */
    readonly placeholder?: ReactNode
    readonly instructions: ReactNode
    readonly figures: ReactNode
    readonly footer: ReactNode
}

/** Stacks three blocks above and below the crosshair's target. Blocks that do not fit on their side scroll. */
export function CrosshairScreen({
    sensorPosition,
    level,
    color,
    headerActions,
    placeholder,
    instructions,
    figures,
    footer,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { width, height, onLayout } = useLayoutSize()
    const insets = useSafeAreaInsets()
    const content = useLayoutSize()
    const [spacerLayout, setSpacerLayout] = useState({ y: 0, height: 0 })

    const { x, y } = sensorPosition ?? { x: 0, y: 0 }
    const center = { x: x * width, y: y * height }
    const contentBottom = height - insets.bottom
    const contentTop = contentBottom - content.height
    const maxHeights = {
        above: Math.max(center.y - TARGET_CLEARANCE - contentTop, 0),
        below: Math.max(contentBottom - center.y - TARGET_CLEARANCE, 0),
    }

    function getSide(block: keyof typeof MIN_SENSOR_Y): Side {
        return y >= MIN_SENSOR_Y[block] ? 'above' : 'below'
    }

    const spacerTop = contentTop + spacerLayout.y
    const guideRange = {
        top: getSide('instructions') === 'below' ? 0 : spacerTop,
        bottom:
            getSide('footer') === 'above'
                ? height
                : spacerTop + spacerLayout.height,
    }

    function storeSpacerLayout({ nativeEvent }: LayoutChangeEvent): void {
        setSpacerLayout(nativeEvent.layout)
    }

    function renderBlocks(side: Side): ReactNode {
        return (
            <View style={[styles.shrink, { maxHeight: maxHeights[side] }]}>
                <ScrollView alwaysBounceVertical={false} style={styles.shrink}>
                    {getSide('instructions') === side && (
                        <View style={styles.block}>{instructions}</View>
                    )}
                    {getSide('figures') === side && (
                        <View style={styles.block}>{figures}</View>
                    )}
                </ScrollView>
                {getSide('footer') === side && (
                    <View style={[styles.block, styles.footer]}>{footer}</View>
                )}
            </View>
        )
    }

    return (
        <View onLayout={onLayout} style={styles.fill}>
            <Screen title={t('pinpoint.title')} actions={headerActions}>
                <View onLayout={content.onLayout} style={styles.fill}>
                    {renderBlocks('above')}
                    <View onLayout={storeSpacerLayout} style={styles.spacer}>
                        {sensorPosition ? null : placeholder}
                    </View>
                    {renderBlocks('below')}
                </View>
            </Screen>
            {sensorPosition && (
                <Crosshair
                    size={{ width, height }}
                    center={center}
                    guideRange={guideRange}
                    level={level}
                    color={color}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexGrow: 0, flexShrink: 1 },
    spacer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    block: { gap: 10, paddingHorizontal: 16, paddingVertical: 8 },
    footer: { paddingBottom: 16 },
})
