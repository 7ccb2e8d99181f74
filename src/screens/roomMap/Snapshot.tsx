import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { HeatSpot, type Spot } from '../../components/HeatSpot'
import { SecondaryText } from '../../components/SecondaryText'
import { useAppTheme } from '../../theme/theme'

const DEFAULT_ASPECT_RATIO = 3 / 4

interface Props {
    readonly uri: string
    readonly spot: Spot
    readonly spotScale?: number
}

/** A photo with its spot at the width of its parent, or a placeholder if the file cannot be read. */
export function Snapshot({ uri, spot, spotScale }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO)
    const [failedUri, setFailedUri] = useState<string | null>(null)
    const backgroundColor = colors.surfaceContainerHighest

    if (failedUri === uri) {
        return (
            <View
                style={[styles.frame, styles.placeholder, { backgroundColor }]}
            >
                <Icon
                    source="image-off-outline"
                    size={24}
                    color={colors.onSurfaceVariant}
                />
                <SecondaryText
                    isCentered
                    variant="labelSmall"
                    maxFontSizeMultiplier={1.3}
                >
                    {t('map.photo.missing')}
                </SecondaryText>
            </View>
        )
    }
    return (
        <View
            accessible
            role="img"
            aria-label={t('map.photo.label')}
            style={[styles.frame, { aspectRatio, backgroundColor }]}
        >
            {/* Stretching keeps the spot on its feature until the aspect ratio is known. */}
            <Image
                testID="snapshot-image"
                source={{ uri }}
                resizeMode="stretch"
                onLoad={() => {
                    Image.getSize(uri, (width, height) => {
                        setAspectRatio(width / height)
                    })
                }}
                onError={() => {
                    setFailedUri(uri)
                }}
                style={styles.image}
            />
            <HeatSpot spot={spot} scale={spotScale} />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { width: '100%', borderRadius: 12, overflow: 'hidden' },
    image: { flex: 1 },
    placeholder: {
        minHeight: 96,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 4,
    },
})
