import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'
import type { RunningTask } from './useProgressTask'

interface Props {
    readonly task: RunningTask
}

export function ProgressDialog({ task }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const title = t(`backup.progress.${task.name}`)

    return (
        <AppDialog
            isBackdropInert
            title={title}
            description={t('backup.progress.hint')}
            onDismiss={() => {
                task.controller.abort()
            }}
        >
            <View style={styles.row}>
                <View style={styles.track}>
                    <ProgressBar
                        aria-label={title}
                        progress={task.fraction}
                        style={[
                            styles.bar,
                            { backgroundColor: colors.outlineVariant },
                        ]}
                    />
                </View>
                <Text variant="labelLarge" style={styles.percent}>
                    {t('backup.progress.percent', {
                        percent: Math.floor(task.fraction * 100),
                    })}
                </Text>
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    track: { flex: 1, height: 8 },
    bar: { height: 8, borderRadius: 4 },
    percent: { ...TABULAR_FIGURES, minWidth: 44, textAlign: 'right' },
})
