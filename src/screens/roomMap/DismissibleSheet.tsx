import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { BottomPanel } from '../../components/BottomPanel'
import { IconAction } from '../../components/IconAction'
import { useBackButton } from '../../hooks/useBackButton'
import { useAppTheme } from '../../theme/theme'

const ENTRY_DISTANCE = 80
const DISMISS_DISTANCE = 60

interface Props extends Pick<ViewProps, 'onLayout'> {
    /** Dragging the header down dismisses the sheet. */
    readonly header: ReactNode
    readonly onDismiss: () => void
    readonly children: ReactNode
}

/** A sheet over the bottom of its parent, which stays usable above it. */
export function DismissibleSheet({
    header,
    onDismiss,
    onLayout,
    children,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const translateY = useSharedValue(ENTRY_DISTANCE)
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: translateY.get() }],
    }))

    useBackButton(onDismiss)
    useEffect(() => {
        translateY.set(withTiming(0, { duration: 200 }))
    }, [translateY])

    const drag = usePanGesture({
        onUpdate: ({ translationY }) => {
            'worklet'
            translateY.set(Math.max(translationY, 0))
        },
        onDeactivate: ({ translationY }) => {
            'worklet'
            if (translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onDismiss)
            } else {
                translateY.set(withTiming(0))
            }
        },
    })

    return (
        <Animated.View
            onLayout={onLayout}
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, animatedStyle]}
        >
            <BottomPanel
                style={[
                    styles.panel,
                    { backgroundColor: colors.surfaceContainerHigh },
                ]}
            >
                <GestureDetector gesture={drag}>
                    <View testID="sheet-handle" collapsable={false}>
                        <View
                            style={[
                                styles.handle,
                                { backgroundColor: colors.outline },
                            ]}
                        />
                        <View style={styles.header}>
                            {header}
                            <IconAction
                                icon="close"
                                label={t('common.close')}
                                onPress={onDismiss}
                            />
                        </View>
                    </View>
                </GestureDetector>
                {children}
            </BottomPanel>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    sheet: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        maxHeight: '70%',
    },
    panel: {
        flexShrink: 1,
        paddingTop: 0,
        boxShadow: '0 -1px 8px rgba(0, 0, 0, 0.14)',
    },
    handle: {
        width: 32,
        height: 4,
        borderRadius: 2,
        alignSelf: 'center',
        marginVertical: 10,
    },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
})
