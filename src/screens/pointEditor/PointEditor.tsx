import { useRef, useState, type ComponentRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import {
    KeyboardStickyView,
    useKeyboardState,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton } from '../../components/ActionButton'
import { BottomPanel } from '../../components/BottomPanel'
import { InlineMessage } from '../../components/InlineMessage'
import { RoomPlan, type PlanTap } from '../../components/RoomPlan'
import { TOUCH_RADIUS } from '../../domain/geometry/markerLayout'
import type { CapturedReading, RoomDetail } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { useAppSelector } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'
import { evaluatePointForm } from './evaluatePointForm'
import { PointFields } from './PointFields'
import { applyTap, selectSurface, type PointForm } from './pointForm'
import { SurfacePicker } from './SurfacePicker'
import { usePointSubmission, type SavePoint } from './usePointSubmission'

/** The height that the panel leaves to the plan while the keyboard is closed. */
const MIN_PLAN_HEIGHT = 200

interface Props {
    /** The room without the point that is being edited. */
    readonly detail: RoomDetail
    readonly reading: CapturedReading
    readonly markerText: string
    readonly form: PointForm
    readonly onChange: (form: PointForm) => void
    readonly onSave: SavePoint
}

/** The plan and the form with which a new or a stored point is positioned. */
export function PointEditor({
    detail,
    reading,
    markerText,
    form,
    onChange,
    onSave,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { formatLengthValue } = useFormatters()
    const units = useAppSelector((state) => state.settings.units)
    const { hasSubmitted, isSaving, saveError, submitChanges } =
        usePointSubmission(onSave)
    const { height, onLayout } = useLayoutSize()
    const insets = useSafeAreaInsets()
    const keyboardHeight = useKeyboardState((state) => state.height)
    const coveredHeight = Math.max(keyboardHeight - insets.bottom, 0)
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
    const [isNoteFocused, setIsNoteFocused] = useState(false)
    const evaluation = evaluatePointForm(form, detail, units)
    const { location, positionSource } = evaluation

    function selectMessage(): string | null {
        if (evaluation.isOutsideRoom) {
            return t('savePoint.errors.outsideRoom')
        }
        if (hasSubmitted && form.surfaceId === null) {
            return t('savePoint.errors.noPosition')
        }
        return saveError
    }

    function selectHint(): string {
        if (!location) {
            return t('savePoint.hints.empty')
        }
        return t(
            positionSource === 'typed'
                ? 'savePoint.hints.typed'
                : 'savePoint.hints.approximate',
        )
    }

    function movePointToTap({ position, pixelsPerCm }: PlanTap): void {
        // A tap that is meant to close the keyboard must not replace the distance that was just typed.
        if (keyboardHeight > 0) {
            Keyboard.dismiss()
            return
        }
        onChange(
            applyTap(form, position, TOUCH_RADIUS / pixelsPerCm, {
                corners: detail.corners,
                formatLengthValue,
            }),
        )
    }

    /** The keyboard shrinks the panel, which can hide its last field. */
    function revealFocusedNote(): void {
        if (isNoteFocused) {
            scrollViewRef.current?.scrollToEnd()
        }
    }

    const message = selectMessage()
    return (
        <View onLayout={onLayout} style={styles.fill}>
            <View style={styles.fill}>
                <RoomPlan
                    detail={detail}
                    draft={location && { location, reading, text: markerText }}
                    coveredHeight={coveredHeight}
                    onTap={movePointToTap}
                />
                {message !== null && (
                    <View
                        style={[
                            styles.message,
                            {
                                bottom: coveredHeight,
                                backgroundColor: colors.background,
                            },
                        ]}
                    >
                        <InlineMessage text={message} />
                    </View>
                )}
            </View>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
                <BottomPanel
                    style={
                        height > 0 && {
                            maxHeight:
                                height -
                                Math.max(coveredHeight, MIN_PLAN_HEIGHT),
                        }
                    }
                >
                    <ScrollView
                        ref={scrollViewRef}
                        onLayout={revealFocusedNote}
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.form}
                    >
                        <SurfacePicker
                            detail={detail}
                            reading={reading}
                            surfaceId={form.surfaceId}
                            hint={selectHint()}
                            onChange={(surfaceId) => {
                                onChange(selectSurface(form, surfaceId))
                            }}
                        />
                        <PointFields
                            form={form}
                            evaluation={evaluation}
                            hasSubmitted={hasSubmitted}
                            onChange={onChange}
                            onNoteFocusChange={setIsNoteFocused}
                        />
                    </ScrollView>
                    <ActionButton
                        label={t('savePoint.save')}
                        isBusy={isSaving}
                        onPress={() => {
                            submitChanges(evaluation.changes)
                        }}
                    />
                </BottomPanel>
            </KeyboardStickyView>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // The message floats, so that the plan does not move under the user's finger.
    message: {
        position: 'absolute',
        width: '100%',
        paddingHorizontal: 16,
        paddingBottom: 8,
        pointerEvents: 'none',
    },
    form: { gap: 8 },
})
