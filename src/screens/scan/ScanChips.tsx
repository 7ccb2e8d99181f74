import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { CapturedReading } from '../../domain/room'
import { getBand } from '../../domain/signal/strength'
import { useAppTheme } from '../../theme/theme'
import { ScanChip } from './ScanChip'

interface Props {
    readonly heldPeak: CapturedReading | null
    readonly onDismissPeak: () => void
}

export function ScanChips({ heldPeak, onDismissPeak }: Props): ReactNode {
    const { t } = useTranslation()
    const { signal } = useAppTheme()
    const { isPremium, openPremiumRoute } = usePremiumGate()

    function openPinpoint(): void {
        openPremiumRoute('/pinpoint')
    }

    return (
        <>
            {heldPeak ? (
                <ScanChip
                    isOutlined
                    label={t('scan.peak', { strength: heldPeak.strength })}
                    aria-label={t('scan.dismissPeak', {
                        strength: heldPeak.strength,
                    })}
                    accessibilityHint={
                        heldPeak.pulsing ? t('scan.poweredLine') : undefined
                    }
                    icon={heldPeak.pulsing ? 'flash' : 'chart-bell-curve'}
                    iconColor={
                        signal[
                            heldPeak.pulsing
                                ? 'wire'
                                : getBand(heldPeak.strength)
                        ]
                    }
                    trailingIcon="close"
                    onPress={onDismissPeak}
                />
            ) : (
                <ScanChip
                    isOutlined
                    disabled
                    label={t('scan.peak', { strength: '–' })}
                    icon="chart-bell-curve"
                />
            )}
            <ScanChip
                label={t('pinpoint.title')}
                icon={isPremium ? 'crosshairs-gps' : 'lock-outline'}
                accessibilityHint={
                    isPremium ? undefined : t('scan.premiumHint')
                }
                onPress={openPinpoint}
            />
        </>
    )
}
