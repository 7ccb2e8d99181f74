import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { SecondaryText } from './SecondaryText'

interface Props {
    readonly label?: string
}

/** Fills its parent with a spinner. */
export function LoadingIndicator({ label }: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <View style={styles.container}>
            <ActivityIndicator
                size="large"
                aria-label={label ?? t('common.loading')}
            />
            {label !== undefined && (
                <SecondaryText isCentered>{label}</SecondaryText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 16,
        padding: 24,
    },
})
