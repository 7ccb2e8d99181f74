import type { ReactNode } from 'react'
import { Trans, useTranslation } from 'react-i18next'
import { Text as NestedText, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { IconAction } from '../../components/IconAction'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import { getBand } from '../../domain/signal/strength'
import type { Scanner } from '../../hooks/useScanner'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'
import { CompactGauge } from './CompactGauge'

interface Props {
    readonly scanner: Scanner
    readonly isFrozen: boolean
}

/** The live gauge, and the reading that the next tap takes. */
export function ReadingCard({
    scanner: { readout, level, clearPeak },
    isFrozen,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { signalText } = useAppTheme()
    const source =
        readout && readout.tapReading !== readout.live ? 'peak' : 'live'
    // While the user frames the wall, the live reading is not the wall's.
    const hint = source === 'live' && !isFrozen ? 'preview' : source

    return (
        <Panel style={styles.card}>
            <CompactGauge
                level={level}
                strength={readout?.live.strength ?? null}
            />
            <View style={styles.text}>
                <Text
                    variant="titleMedium"
                    maxFontSizeMultiplier={1.3}
                    style={TABULAR_FIGURES}
                >
                    {readout ? (
                        <Trans
                            t={t}
                            i18nKey={`camera.reading.${source}`}
                            values={{ strength: readout.tapReading.strength }}
                            components={{
                                band: (
                                    <NestedText
                                        style={{
                                            color: signalText[
                                                getBand(
                                                    readout.tapReading.strength,
                                                )
                                            ],
                                        }}
                                    />
                                ),
                            }}
                        />
                    ) : (
                        t('scan.noReading')
                    )}
                </Text>
                {readout && (
                    <SecondaryText
                        variant="bodySmall"
                        maxFontSizeMultiplier={1.3}
                    >
                        {t(`camera.reading.${hint}Hint`)}
                    </SecondaryText>
                )}
            </View>
            {readout && source === 'peak' && (
                <IconAction
                    icon="close"
                    label={t('scan.dismissPeak', {
                        strength: readout.tapReading.strength,
                    })}
                    onPress={clearPeak}
                />
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    card: {
        minHeight: 72,
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 8,
        paddingLeft: 12,
        paddingRight: 4,
    },
    text: { flex: 1, paddingLeft: 12, paddingRight: 4 },
})
