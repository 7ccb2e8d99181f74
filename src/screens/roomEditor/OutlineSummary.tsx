import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { SecondaryText } from '../../components/SecondaryText'
import { computeAreaCm2 } from '../../domain/geometry/plan'
import type { Wall } from '../../domain/geometry/walls'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import type { DraftEvaluation } from './evaluateDraft'
import { useLimitValues } from './useLimitValues'

const MAX_NAMED_WALL_COUNT = 4

interface Props {
    readonly evaluation: DraftEvaluation
    readonly isApproximate: boolean
}

/** Returns true if the row of `wall` has an invalid field or causes an outline error. */
function needsCorrection(
    { index, start }: Wall,
    { fieldErrors, invalidWallIndices, estimatedWallIndices }: DraftEvaluation,
): boolean {
    return (
        fieldErrors.has(`length:${start.id}`) ||
        fieldErrors.has(`angle:${start.id}`) ||
        (invalidWallIndices.includes(index) &&
            !estimatedWallIndices.includes(index))
    )
}

/** States whether the walls form a room, and if not, why. */
export function OutlineSummary({
    evaluation,
    isApproximate,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, signalText } = useAppTheme()
    const { formatArea, formatLength, formatWallLabel } = useFormatters()
    const limitValues = useLimitValues()
    const { status, corners, walls, estimatedWallIndices } = evaluation

    function getAppearance(): { icon: string; color: string } {
        if (status === 'closed') {
            return { icon: 'check-circle', color: signalText.low }
        }
        if (status === 'open') {
            return { icon: 'alert', color: signalText.medium }
        }
        if (status === 'incomplete') {
            return { icon: 'tape-measure', color: colors.onSurface }
        }
        return { icon: 'alert-circle', color: colors.error }
    }

    function formatDescription(): string {
        const wallLabels = walls
            .filter((wall) => needsCorrection(wall, evaluation))
            .map((wall) => formatWallLabel(wall.label))
        const values = {
            ...limitValues,
            area: formatArea(computeAreaCm2(corners), { isApproximate }),
            cornerCount: corners.length,
            closingLength: formatLength(walls[walls.length - 1].lengthCm, {
                isApproximate,
            }),
            wallLabels: wallLabels.slice(0, MAX_NAMED_WALL_COUNT).join(', '),
        }
        const hasTypedLength = estimatedWallIndices.length < walls.length
        return status === 'incomplete' && hasTypedLength
            ? t('editor.status.incomplete.remaining', values)
            : t(`editor.status.${status}.description`, values)
    }

    const { icon, color } = getAppearance()

    return (
        <View accessible aria-live="polite" style={styles.container}>
            <View style={styles.heading}>
                <Icon source={icon} size={20} color={color} />
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={1.3}
                    style={[styles.title, { color }]}
                >
                    {t(`editor.status.${status}.title`)}
                </Text>
            </View>
            <SecondaryText
                variant={status === 'closed' ? 'bodyMedium' : 'bodySmall'}
            >
                {formatDescription()}
            </SecondaryText>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 2, justifyContent: 'center', gap: 4 },
    heading: { flexDirection: 'row', gap: 6 },
    title: { flex: 1 },
})
