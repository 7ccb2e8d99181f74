import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { FigureRow } from '../../components/FigureRow'
import { InlineMessage } from '../../components/InlineMessage'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import { SwitchIndicator } from '../../components/SwitchIndicator'
import { traceLegs } from '../../domain/geometry/traverse'
import { MIN_CORNER_COUNT } from '../../domain/geometry/validateCorners'
import { MAX_CORNER_COUNT, type PlanPosition } from '../../domain/room'
import {
    alignCorners,
    computeWalkedCorners,
    squareWalls,
} from '../../domain/walking/outline'
import { computeWalkedWalls, trimWalk } from '../../domain/walking/walk'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppSelector } from '../../store/hooks'
import { useWalk } from './useWalk'
import { WalkOutline } from './WalkOutline'

interface Props {
    readonly hasPedometer: boolean
    readonly onComplete: (corners: PlanPosition[]) => void
    readonly onProgressChange: (hasProgress: boolean) => void
    readonly onRestart: () => void
}

/** The running walk: the live outline, and the buttons to mark a corner, undo and finish. */
export function WalkRecorder({
    hasPedometer,
    onComplete,
    onProgressChange,
    onRestart,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatLength } = useFormatters()
    const stepLengthCm = useAppSelector((state) => state.settings.stepLengthCm)
    const { walk, dispatchWalk, isStalled } = useWalk(hasPedometer)
    const [isSquared, setIsSquared] = useState(true)

    const walls = computeWalkedWalls(walk, stepLengthCm)
    const finalWalls = computeWalkedWalls(trimWalk(walk), stepLengthCm)
    const stepCount = walk.current.stepHeadingsDeg.length
    const cornerCount = walk.marked.length + 1
    const hasProgress = walk.marked.length > 0
    const canFinish = finalWalls.length >= MIN_CORNER_COUNT
    const isAtCornerLimit = cornerCount >= MAX_CORNER_COUNT
    const progressHint = t(
        canFinish ? 'walking.hints.finish' : 'walking.hints.walk',
    )

    useEffect(() => {
        onProgressChange(hasProgress)
    }, [hasProgress, onProgressChange])

    return (
        <>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                {isStalled ? (
                    <InlineMessage text={t('walking.stalled')} />
                ) : (
                    <SecondaryText isCentered aria-live="polite">
                        {isAtCornerLimit
                            ? t('walking.hints.limit', {
                                  maxCornerCount: MAX_CORNER_COUNT,
                              })
                            : progressHint}
                    </SecondaryText>
                )}
                <Panel style={styles.panel}>
                    <WalkOutline
                        positions={traceLegs(
                            isSquared ? squareWalls(walls) : walls,
                        )}
                        cornerCount={cornerCount}
                        minHeight={160}
                    />
                    <FigureRow
                        figures={[
                            {
                                label: t('walking.figures.steps'),
                                value: String(stepCount),
                            },
                            {
                                label: t('walking.figures.wall'),
                                value: formatLength(stepCount * stepLengthCm, {
                                    isApproximate: stepCount > 0,
                                }),
                            },
                        ]}
                    />
                </Panel>
                <TouchableRipple
                    borderless
                    role="switch"
                    aria-label={t('walking.squareCorners')}
                    aria-checked={isSquared}
                    onPress={() => {
                        setIsSquared(!isSquared)
                    }}
                    style={styles.switch}
                >
                    <View style={styles.switchContent}>
                        <Text variant="bodyLarge" style={styles.fill}>
                            {t('walking.squareCorners')}
                        </Text>
                        <SwitchIndicator isOn={isSquared} />
                    </View>
                </TouchableRipple>
            </ScrollView>
            <View style={styles.footer}>
                <View style={styles.buttonRow}>
                    {hasProgress ? (
                        <ActionButton
                            variant="tonal"
                            icon="undo"
                            label={t('common.undo')}
                            onPress={() => {
                                dispatchWalk({ type: 'undoCorner' })
                            }}
                            style={styles.button}
                        />
                    ) : (
                        <ActionButton
                            variant="tonal"
                            icon="restart"
                            label={t('walking.restart')}
                            onPress={onRestart}
                            style={styles.button}
                        />
                    )}
                    <ActionButton
                        variant="tonal"
                        icon="check"
                        label={t('walking.finish')}
                        isDisabled={!canFinish}
                        onPress={() => {
                            onComplete(
                                alignCorners(
                                    computeWalkedCorners(finalWalls, isSquared),
                                ),
                            )
                        }}
                        style={styles.button}
                    />
                </View>
                <ActionButton
                    icon="map-marker-plus-outline"
                    label={t('walking.markCorner')}
                    isDisabled={stepCount === 0 || isAtCornerLimit}
                    onPress={() => {
                        dispatchWalk({ type: 'markCorner' })
                    }}
                />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingTop: 4 },
    panel: { flexGrow: 1, padding: 12 },
    switch: { borderRadius: 16 },
    switchContent: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        paddingHorizontal: 16,
    },
    fill: { flex: 1 },
    footer: { gap: 8, padding: 16, paddingTop: 8 },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, minWidth: '45%' },
})
