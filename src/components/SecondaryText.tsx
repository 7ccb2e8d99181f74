import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface Props extends Omit<TextProps<never>, 'ref'> {
    readonly isCentered?: boolean
}

/** Text in the lower-emphasis colour. The default variant is `bodyMedium`. */
export function SecondaryText({
    isCentered,
    style,
    ...textProps
}: Readonly<Props>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <Text
            variant="bodyMedium"
            style={[
                { color: colors.onSurfaceVariant },
                isCentered && { textAlign: 'center' },
                style,
            ]}
            {...textProps}
        />
    )
}
