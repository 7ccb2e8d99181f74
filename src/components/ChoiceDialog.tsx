import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RadioButton } from 'react-native-paper'
import { AppDialog } from './AppDialog'

interface Props<Value extends string> {
    readonly title: string
    readonly options: readonly { value: Value; label: string }[]
    readonly value: Value | null
    readonly onChange: (value: Value) => void
    /** Called on cancellation and after a choice. */
    readonly onClose: () => void
}

/** A dialog with a list of radio buttons. */
export function ChoiceDialog<Value extends string>({
    title,
    options,
    value,
    onChange,
    onClose,
}: Props<Value>): ReactNode {
    return (
        <AppDialog title={title} onDismiss={onClose}>
            <View role="radiogroup" style={styles.options}>
                {options.map((option) => (
                    <RadioButton.Item
                        key={option.value}
                        {...option}
                        mode="android"
                        status={
                            option.value === value ? 'checked' : 'unchecked'
                        }
                        onPress={() => {
                            onChange(option.value)
                            onClose()
                        }}
                    />
                ))}
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    options: { marginHorizontal: -16 },
})
