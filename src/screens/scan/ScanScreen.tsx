import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { Disclaimer } from '../../components/Disclaimer'
import { MuteButton } from '../../components/MuteButton'
import { NoMagnetometerMessage } from '../../components/NoMagnetometerMessage'
import { Screen } from '../../components/Screen'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { LiveScanner } from './LiveScanner'

export function ScanScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const hasMagnetometer = useHasMagnetometer()

    if (!hasMagnetometer) {
        return (
            <Screen isTab title={t('scan.title')} footer={<Disclaimer />}>
                <NoMagnetometerMessage />
            </Screen>
        )
    }

    const actions = (
        <>
            <ActionButton
                variant="text"
                icon="infinity"
                label={t('scan.recalibrate')}
                onPress={() => {
                    router.navigate('/calibration')
                }}
                style={styles.recalibrate}
            />
            <MuteButton />
        </>
    )

    return (
        <Screen isTab title={t('scan.title')} actions={actions}>
            <LiveScanner />
        </Screen>
    )
}

const styles = StyleSheet.create({
    recalibrate: { paddingHorizontal: 12 },
})
