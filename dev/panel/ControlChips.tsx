import { useSyncExternalStore, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip, Text } from 'react-native-paper'
import type { Control } from '../control'

interface Props {
    readonly name: string
    readonly control: Control
}

export function ControlChips({ name, control }: Props): ReactNode {
    const value = useSyncExternalStore(
        (listener) => control.subscribe(listener),
        () => control.getValue(),
    )
    return (
        <View role="group" aria-label={name} style={styles.chips}>
            <Text variant="labelLarge" style={styles.name}>
                {name}
            </Text>
            {control.options.map((option) => (
                <Chip
                    key={option}
                    compact
                    mode="outlined"
                    selected={option === value}
                    onPress={() => {
                        control.setValue(option)
                    }}
                >
                    {option}
                </Chip>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    name: { width: '100%' },
})
