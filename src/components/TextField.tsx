import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, TextInput, type TextInputProps } from 'react-native-paper'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppTheme } from '../theme/theme'

export interface TextFieldProps extends Omit<
    TextInputProps,
    'label' | 'error' | 'style' | 'mode'
> {
    readonly label: string
    /** The message below the field. */
    readonly error?: string
    /** A unit at the trailing edge. */
    readonly suffix?: string
    /** The colour of the surface behind the field, if that is not the screen. */
    readonly backgroundColor?: string
    readonly style?: StyleProp<ViewStyle>
}

export function TextField({
    label,
    error,
    suffix,
    backgroundColor,
    style,
    ...inputProps
}: Readonly<TextFieldProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View style={style}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                accessibilityHint={error}
                error={error !== undefined}
                right={
                    suffix === undefined ? undefined : (
                        <TextInput.Affix text={suffix} />
                    )
                }
                outlineStyle={styles.outline}
                style={{
                    backgroundColor: backgroundColor ?? colors.background,
                }}
                {...inputProps}
            />
            {error !== undefined && <ErrorText text={error} />}
        </View>
    )
}

interface ErrorTextProps {
    readonly text: string
}

function ErrorText({ text }: ErrorTextProps): ReactNode {
    const color = useAppTheme().colors.error
    useAnnouncement(text)

    return (
        <Text
            role="alert"
            variant="bodySmall"
            style={[styles.error, { color }]}
        >
            {text}
        </Text>
    )
}

const styles = StyleSheet.create({
    outline: { borderRadius: 8 },
    error: { paddingHorizontal: 16, paddingTop: 4 },
})
