import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { SecondaryText } from '../../components/SecondaryText'
import type { PinpointPhase } from '../../domain/signal/pinpoint/pinpointTracker'
import { useAnnouncement } from '../../hooks/useAnnouncement'

/** In a lower window, smaller text leaves room for the crosshair. */
const COMPACT_WINDOW_HEIGHT = 740

interface Props {
    readonly phase: PinpointPhase
    readonly isPulsing: boolean
    readonly hasCrosshair: boolean
}

export function PinpointInstructions({
    phase,
    isPulsing,
    hasCrosshair,
}: Props): ReactNode {
    const { t } = useTranslation()
    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
    const title = t(`pinpoint.phases.${phase}.title`)
    useAnnouncement(title)

    function getDescription(): string {
        if (phase === 'center' && isPulsing) {
            return t('pinpoint.centerWhilePulsing')
        }
        if (phase === 'center' && !hasCrosshair) {
            return t('pinpoint.centerWithoutArrows')
        }
        return t(`pinpoint.phases.${phase}.description`)
    }

    return (
        <View accessible>
            <Text
                variant={isCompact ? 'displaySmall' : 'displayMedium'}
                maxFontSizeMultiplier={1.1}
            >
                {title}
            </Text>
            <SecondaryText variant={isCompact ? 'bodyMedium' : 'bodyLarge'}>
                {getDescription()}
            </SecondaryText>
        </View>
    )
}
