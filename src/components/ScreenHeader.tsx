import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useNavigateBack } from '../hooks/useNavigateBack'
import { IconAction } from './IconAction'

export interface ScreenHeaderProps {
    readonly title?: string
    readonly navigation?: 'back' | 'close' | 'none'
    readonly actions?: ReactNode
}

export function ScreenHeader({
    title,
    navigation = 'back',
    actions,
}: ScreenHeaderProps): ReactNode {
    return (
        <View style={styles.header}>
            {navigation !== 'none' && <NavigationButton type={navigation} />}
            <View
                style={[
                    styles.title,
                    navigation === 'none' && styles.leadingTitle,
                ]}
            >
                {title !== undefined && (
                    <Text
                        role="heading"
                        variant="titleLarge"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        minimumFontScale={0.75}
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </Text>
                )}
            </View>
            {actions}
        </View>
    )
}

interface NavigationButtonProps {
    readonly type: 'back' | 'close'
}

function NavigationButton({ type }: NavigationButtonProps): ReactNode {
    const { t } = useTranslation()
    const navigateBack = useNavigateBack()
    return (
        <IconAction
            icon={type === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${type}`)}
            onPress={navigateBack}
        />
    )
}

const styles = StyleSheet.create({
    header: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 4,
    },
    title: { flex: 1, paddingHorizontal: 8 },
    leadingTitle: { paddingLeft: 12 },
})
