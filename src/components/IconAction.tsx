import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, type IconButtonProps } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface Props extends Pick<
    IconButtonProps,
    'icon' | 'disabled' | 'iconColor' | 'containerColor'
> {
    /** The name that a screen reader announces. */
    readonly label: string
    readonly onPress: () => void
}

/** An icon button with a 48 pt touch target. */
export function IconAction({
    label,
    ...buttonProps
}: Readonly<Props>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <IconButton
            accessibilityLabel={label}
            iconColor={colors.onSurface}
            style={styles.button}
            {...buttonProps}
        />
    )
}

const styles = StyleSheet.create({
    button: { width: 48, height: 48, borderRadius: 24, margin: 0 },
})
