import type { ReactNode } from 'react'
import { Avatar, Icon } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

export type IconTone = 'primary' | 'neutral' | 'error' | 'wire'

interface Props {
    readonly icon: string
    readonly tone?: IconTone
    readonly size?: number
}

export function IconCircle({
    icon,
    tone = 'primary',
    size = 40,
}: Props): ReactNode {
    const { colors, signal, onSignal } = useAppTheme()
    const [backgroundColor, color] = {
        primary: [colors.primaryContainer, colors.onPrimaryContainer],
        neutral: [colors.surfaceContainerHigh, colors.primary],
        error: [colors.errorContainer, colors.onErrorContainer],
        wire: [signal.wire, onSignal.wire],
    }[tone]

    return (
        <Avatar.Icon
            aria-hidden
            icon={() => <Icon source={icon} size={size * 0.54} color={color} />}
            size={size}
            style={{ backgroundColor }}
        />
    )
}
