import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewProps } from 'react-native'
import { getBand, MAX_STRENGTH } from '../domain/signal/strength'

interface Props extends Readonly<ViewProps> {
    /** Null when there is no live reading. */
    readonly strength: number | null
}

/** The container of a gauge, which gives its role and value to screen readers. */
export function StrengthMeter({ strength, ...viewProps }: Props): ReactNode {
    const { t } = useTranslation()
    const valueText =
        strength === null
            ? t('scan.noReading')
            : t('scan.strengthValue', {
                  strength,
                  band: t(`scan.bands.${getBand(strength)}`),
              })

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('scan.strength')}
            aria-valuemin={0}
            aria-valuemax={MAX_STRENGTH}
            aria-valuenow={strength ?? undefined}
            aria-valuetext={valueText}
            {...viewProps}
        />
    )
}
