import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { CreateBackupPanel } from './CreateBackupPanel'
import { RestorePanel } from './RestorePanel'

export function BackupScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen isScrollable title={t('backup.title')}>
            <CreateBackupPanel />
            <RestorePanel />
            <SecondaryText style={styles.note}>
                {t('backup.privacyNote')}
            </SecondaryText>
        </Screen>
    )
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: 16 },
})
