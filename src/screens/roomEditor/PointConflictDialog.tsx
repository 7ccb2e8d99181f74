import { groups } from 'd3-array'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import { InlineMessage } from '../../components/InlineMessage'
import { SecondaryText } from '../../components/SecondaryText'
import type { RemappedPoint } from '../../domain/geometry/remapPoints'
import type { ConflictResolution } from './useSaveRoom'

interface Props {
    readonly conflicts: readonly RemappedPoint[]
    readonly onResolve: (resolution: ConflictResolution) => void
}

function getPointValues(remappedPoints: readonly RemappedPoint[]): {
    count: number
    pointNumbers: string
} {
    return {
        count: remappedPoints.length,
        pointNumbers: remappedPoints
            .map(({ point }) => point.pointNumber)
            .join(', '),
    }
}

/** Names the points that do not fit the edited room, and asks what to do with them. */
export function PointConflictDialog({
    conflicts,
    onResolve,
}: Props): ReactNode {
    const { t } = useTranslation()
    const count = conflicts.length
    const pulsingConflicts = conflicts.filter(({ point }) => point.pulsing)

    return (
        <AppDialog
            title={t('editor.conflicts.title', { count })}
            dismissLabel={t('common.discard.cancel')}
            onDismiss={() => {
                onResolve('cancel')
            }}
        >
            {groups(conflicts, ({ conflict }) => conflict).map(
                ([conflict, group]) =>
                    conflict && (
                        <Text key={conflict} variant="titleSmall">
                            {t(
                                `editor.conflicts.${conflict}`,
                                getPointValues(group),
                            )}
                        </Text>
                    ),
            )}
            {pulsingConflicts.length > 0 && (
                <InlineMessage
                    icon="flash"
                    text={t(
                        'editor.conflicts.pulsing',
                        getPointValues(pulsingConflicts),
                    )}
                />
            )}
            <SecondaryText>{t('editor.conflicts.explanation')}</SecondaryText>
            <View style={styles.actions}>
                <ActionButton
                    variant="tonal"
                    label={t('editor.conflicts.move', { count })}
                    onPress={() => {
                        onResolve('move')
                    }}
                />
                <ActionButton
                    variant="destructive"
                    label={t('editor.conflicts.delete', { count })}
                    onPress={() => {
                        onResolve('delete')
                    }}
                />
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    actions: { gap: 4 },
})
