import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FeatureRow } from '../../components/FeatureRow'
import { Screen } from '../../components/Screen'
import { CreateBackupPanel } from './CreateBackupPanel'
import { RestorePanel } from './RestorePanel'

export function BackupScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen isScrollable title={t('backup.title')}>
            <CreateBackupPanel />
            <RestorePanel />
            <View style={styles.notes}>
                <FeatureRow
                    icon="cloud-off-outline"
                    tone="neutral"
                    title={t('backup.localNote.title')}
                    description={t('backup.localNote.description')}
                />
                <FeatureRow
                    icon="eye-outline"
                    tone="neutral"
                    title={t('backup.privacyNote.title')}
                    description={t('backup.privacyNote.description')}
                />
            </View>
        </Screen>
    )
}

const styles = StyleSheet.create({
    notes: { gap: 16, paddingTop: 8, paddingHorizontal: 16 },
})
