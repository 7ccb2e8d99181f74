import type { ReactNode } from 'react'
import { useFormatters } from '../hooks/useFormatters'
import { useAppSelector } from '../store/hooks'
import { TextField, type TextFieldProps } from './TextField'

const MAX_TEXT_LENGTH = 40

/**
 * A text field for input to `parseLength`. Inches need a space, a slash and quotes, which a
 * decimal pad lacks; Android maps `numbers-and-punctuation` to its text keyboard.
 */
export function LengthField(props: Readonly<TextFieldProps>): ReactNode {
    const { lengthUnit } = useFormatters()
    const units = useAppSelector((state) => state.settings.units)
    const hasTypedUnit = /[a-z'"’”′″]/i.test(props.value ?? '')

    return (
        <TextField
            suffix={hasTypedUnit ? undefined : lengthUnit}
            keyboardType={
                units === 'cm' ? 'decimal-pad' : 'numbers-and-punctuation'
            }
            // On iOS, this adds a button above the decimal pad, which has no return key.
            returnKeyType="done"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            {...props}
        />
    )
}
