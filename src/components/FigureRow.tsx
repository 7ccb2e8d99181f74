import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { TABULAR_FIGURES } from '../theme/typography'
import { SecondaryText } from './SecondaryText'

interface Props {
    readonly figures: readonly {
        label: string
        value: string
        color?: string
    }[]
}

/** Labelled figures in equal columns. */
export function FigureRow({ figures }: Props): ReactNode {
    return (
        <View style={styles.row}>
            {figures.map(({ label, value, color }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={styles.figure}
                >
                    <SecondaryText
                        isCentered
                        variant="bodySmall"
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </SecondaryText>
                    <Text
                        variant="titleMedium"
                        maxFontSizeMultiplier={1.3}
                        style={[styles.value, color !== undefined && { color }]}
                    >
                        {value}
                    </Text>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    figure: { flex: 1 },
    value: {
        ...TABULAR_FIGURES,
        fontSize: 18,
        lineHeight: 26,
        textAlign: 'center',
    },
})
