import { bisect } from 'd3-array'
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
import { Screen } from './Screen'

/** The sensor heights, as fractions of the screen, at which the spacer moves below the next block. */
const SPACER_THRESHOLDS = [0.36, 0.58, 0.8]
const LAST_SPACER_INDEX = SPACER_THRESHOLDS.length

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

/** Stacks three blocks under a crosshair, and puts the remaining height where the sensor is. */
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

    const spacerIndex = bisect(SPACER_THRESHOLDS, sensorPosition?.y ?? 0)
    const isSpacerLast = spacerIndex === LAST_SPACER_INDEX
    const spacerTop = height - insets.bottom - content.height + spacerLayout.y
    const guideRange = {
        top: spacerIndex === 0 ? 0 : spacerTop,
        bottom: isSpacerLast ? height : spacerTop + spacerLayout.height,
    }

    function storeSpacerLayout({ nativeEvent }: LayoutChangeEvent): void {
        setSpacerLayout(nativeEvent.layout)
    }

    const spacer = (
        <View onLayout={storeSpacerLayout} style={styles.spacer}>
            {sensorPosition ? null : placeholder}
        </View>
    )

    return (
        <View onLayout={onLayout} style={styles.fill}>
            <Screen title={t('pinpoint.title')} actions={headerActions}>
                <View onLayout={content.onLayout} style={styles.fill}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        style={isSpacerLast && styles.fitContent}
                        contentContainerStyle={styles.scrollContent}
                    >
                        {spacerIndex === 0 && spacer}
                        <View style={styles.block}>{instructions}</View>
                        {spacerIndex === 1 && spacer}
                        <View style={styles.block}>{figures}</View>
                        {spacerIndex === 2 && spacer}
                    </ScrollView>
                    <View style={[styles.block, styles.footer]}>{footer}</View>
                    {isSpacerLast && spacer}
                </View>
            </Screen>
            {sensorPosition && (
                <Crosshair
                    size={{ width, height }}
                    center={{
                        x: sensorPosition.x * width,
                        y: sensorPosition.y * height,
                    }}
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
    fitContent: { flexGrow: 0 },
    scrollContent: { flexGrow: 1 },
    spacer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    block: { gap: 10, paddingHorizontal: 16, paddingVertical: 8 },
    footer: { paddingBottom: 16 },
})
