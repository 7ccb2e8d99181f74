import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '../../components/Screen'
import { usePremiumGate } from '../../context/PremiumProvider'
import { settingsSchema } from '../../domain/settings'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppSelector } from '../../store/hooks'
import { ChoiceRow } from './ChoiceRow'
import { DeleteAllDataRow } from './DeleteAllDataRow'
import { LanguageRow } from './LanguageRow'
import { LinkRow } from './LinkRow'
import { SettingsSection } from './SettingsSection'
import { SubscriptionCard } from './SubscriptionCard'
import { SwitchRow } from './SwitchRow'

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { formatRelativeDateTime } = useFormatters()
    const { isPremium, openPremiumRoute } = usePremiumGate()
    const calibration = useAppSelector((state) => state.calibration.current)
    const sensorPosition = useAppSelector(
        (state) => state.settings.sensorPosition,
    )

    const createLinkHandler = (path: string) => (): void => {
        router.navigate(path)
    }

    return (
        <Screen isTab isScrollable title={t('common.tabs.settings')}>
            <SubscriptionCard />
            <SettingsSection title={t('settings.sections.scanning')}>
                <SwitchRow
                    settingKey="soundOn"
                    icon="volume-high"
                    title={t('settings.sound')}
                />
                <SwitchRow
                    settingKey="hapticsOn"
                    icon="vibrate"
                    title={t('settings.haptics')}
                />
                <ChoiceRow
                    settingKey="sensitivity"
                    icon="tune"
                    title={t('settings.sensitivity.title')}
                    options={settingsSchema.shape.sensitivity.options.map(
                        (value) => ({
                            value,
                            label: t(`settings.sensitivity.${value}`),
                        }),
                    )}
                />
                <LinkRow
                    icon="infinity"
                    title={t('settings.calibration.title')}
                    description={
                        calibration
                            ? t('settings.calibration.calibrated', {
                                  time: formatRelativeDateTime(
                                      calibration.createdAt,
                                  ),
                              })
                            : t('settings.calibration.missing')
                    }
                    onPress={createLinkHandler('/calibration')}
                />
                <LinkRow
                    icon="crosshairs-gps"
                    title={t('settings.sensorPosition.title')}
                    description={t(
                        sensorPosition
                            ? 'settings.sensorPosition.saved'
                            : 'settings.sensorPosition.missing',
                    )}
                    isLocked={!isPremium}
                    onPress={() => {
                        openPremiumRoute('/sensor-position')
                    }}
                />
                <LinkRow
                    icon="lightbulb-on-outline"
                    title={t('tips.title')}
                    onPress={createLinkHandler('/tips')}
                />
            </SettingsSection>
            <SettingsSection title={t('settings.sections.general')}>
                <ChoiceRow
                    settingKey="units"
                    icon="ruler"
                    title={t('settings.units')}
                    options={settingsSchema.shape.units.options.map(
                        (value) => ({
                            value,
                            label: t(`measure.lengthUnits.${value}`),
                        }),
                    )}
                />
                <LanguageRow />
                <LinkRow
                    icon="shield-alert-outline"
                    title={t('safety.title')}
                    onPress={createLinkHandler('/safety-notice')}
                />
            </SettingsSection>
            <SettingsSection title={t('settings.sections.data')}>
                <LinkRow
                    icon="backup-restore"
                    title={t('settings.backup')}
                    onPress={createLinkHandler('/backup')}
                />
                <DeleteAllDataRow />
            </SettingsSection>
            <SettingsSection title={t('settings.sections.about')}>
                <LinkRow
                    icon="eye-off-outline"
                    title={t('settings.privacy')}
                    onPress={createLinkHandler('/privacy')}
                />
                <LinkRow
                    icon="file-document-outline"
                    title={t('settings.terms')}
                    onPress={createLinkHandler('/terms')}
                />
                <LinkRow
                    icon="license"
                    title={t('settings.licenses')}
                    onPress={createLinkHandler('/licenses')}
                />
            </SettingsSection>
        </Screen>
    )
}
