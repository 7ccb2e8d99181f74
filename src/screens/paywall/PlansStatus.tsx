import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { IconCircle } from '../../components/IconCircle'
import { LoadingIndicator } from '../../components/LoadingIndicator'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'

interface Props {
    readonly isLoading: boolean
}

/** Occupies the area of the plan list while it loads, and after loading has failed. */
export function PlansStatus({ isLoading }: Props): ReactNode {
    const { t } = useTranslation()

    return (
        <Panel style={styles.panel}>
            {isLoading ? (
                <LoadingIndicator label={t('premium.loadingPlans')} />
            ) : (
                <>
                    <IconCircle
                        icon="cloud-off-outline"
                        tone="error"
                        size={48}
                    />
                    <Text
                        role="alert"
                        variant="titleMedium"
                        style={styles.title}
                    >
                        {t('premium.messages.unreachable')}
                    </Text>
                    <SecondaryText isCentered>
                        {t('premium.plansUnavailable')}
                    </SecondaryText>
                </>
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    panel: {
        minHeight: 202,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    title: { textAlign: 'center' },
})
