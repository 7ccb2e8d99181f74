import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { FeatureRow } from '../../components/FeatureRow'
import { IconCircle } from '../../components/IconCircle'

const FEATURES = [
    { key: 'pinpoint', icon: 'crosshairs-gps' },
    { key: 'cameraSpots', icon: 'camera-outline' },
    { key: 'roomMaps', icon: 'floor-plan' },
    { key: 'reports', icon: 'file-document-outline' },
] as const

interface Props {
    /** Shows only the titles, in two columns. */
    readonly isCompact: boolean
}

export function FeatureList({ isCompact }: Props): ReactNode {
    const { t } = useTranslation()

    if (isCompact) {
        return (
            <View style={styles.grid}>
                {FEATURES.map(({ key, icon }) => (
                    <View key={key} style={styles.cell}>
                        <IconCircle icon={icon} size={28} />
                        <Text variant="titleSmall">
                            {t(`premium.features.${key}.title`)}
                        </Text>
                    </View>
                ))}
            </View>
        )
    }

    return (
        <View style={styles.list}>
            {FEATURES.map(({ key, icon }) => (
                <FeatureRow
                    key={key}
                    icon={icon}
                    title={t(`premium.features.${key}.title`)}
                    description={t(`premium.features.${key}.description`)}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, justifyContent: 'space-evenly', gap: 4 },
    grid: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'space-evenly',
        rowGap: 8,
    },
    cell: {
        minWidth: '50%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingRight: 8,
    },
})
