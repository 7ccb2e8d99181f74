import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SecondaryText } from './SecondaryText'

export function Disclaimer(): ReactNode {
    const { t } = useTranslation()
    return (
        <SecondaryText
            isCentered
            variant="bodySmall"
            maxFontSizeMultiplier={1.5}
        >
            {t('common.disclaimer')}
        </SecondaryText>
    )
}
