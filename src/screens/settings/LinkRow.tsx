import type { ReactNode } from 'react'
import { Icon, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { SettingsRow, type SettingsRowProps } from './SettingsRow'

interface Props extends SettingsRowProps {
    readonly isLocked?: boolean
    readonly onPress: () => void
}

export function LinkRow({ isLocked, onPress, ...rowProps }: Props): ReactNode {
    const { colors } = useAppTheme()
    const label = [rowProps.title, rowProps.description]
        .filter(Boolean)
        .join(', ')
    return (
        <TouchableRipple role="button" aria-label={label} onPress={onPress}>
            <SettingsRow {...rowProps}>
                {!rowProps.isDestructive && (
                    <Icon
                        source={isLocked ? 'lock-outline' : 'chevron-right'}
                        size={22}
                        color={colors.onSurfaceVariant}
                    />
                )}
            </SettingsRow>
        </TouchableRipple>
    )
}
