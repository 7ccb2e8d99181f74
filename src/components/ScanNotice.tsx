import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppTheme } from '../theme/theme'

export const SCAN_NOTICE_MIN_HEIGHT = 64

/** Calibration returns to the screen that shows the notice, which keeps its state. */
const CALIBRATION_HREF = '/calibration?origin=notice'

const NOTICES = {
    notCalibrated: {
        tone: 'primary',
        icon: 'infinity',
        route: CALIBRATION_HREF,
    },
    stale: {
        tone: 'primary',
        icon: 'clock-alert-outline',
        route: CALIBRATION_HREF,
    },
    drifted: { tone: 'primary', icon: 'infinity', route: CALIBRATION_HREF },
    stalled: { tone: 'error', icon: 'access-point-off', route: null },
    saturated: { tone: 'error', icon: 'magnet-on', route: '/tips' },
    audioFailed: { tone: 'error', icon: 'volume-variant-off', route: null },
    mayMissMains: { tone: 'error', icon: 'flash-alert', route: '/tips' },
    wireIdle: { tone: 'neutral', icon: 'kettle-steam-outline', route: '/tips' },
} as const

export type ScanNoticeType = keyof typeof NOTICES

interface Props {
    readonly type: ScanNoticeType
}

/** A sensor fault or a hint, which links to the screen that helps. */
export function ScanNotice({ type }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const router = useRouter()
    const { tone, icon, route } = NOTICES[type]
    const [backgroundColor, color] = {
        primary: [colors.primaryContainer, colors.onPrimaryContainer],
        error: [colors.errorContainer, colors.onErrorContainer],
        neutral: [colors.surfaceContainerHighest, colors.onSurface],
    }[tone]
    const title = t(`scan.notices.${type}.title`)
    useAnnouncement(title)

    const content = (
        <View style={styles.content}>
            <Icon source={icon} size={24} color={color} />
            <View style={styles.texts}>
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={1.5}
                    style={{ color }}
                >
                    {title}
                </Text>
                <Text
                    variant="bodySmall"
                    maxFontSizeMultiplier={1.5}
                    style={{ color }}
                >
                    {t(`scan.notices.${type}.description`)}
                </Text>
            </View>
            {route && <Icon source="chevron-right" size={20} color={color} />}
        </View>
    )
    const style = [styles.notice, { backgroundColor }]

    if (route === null) {
        return (
            <View accessible role="alert" style={style}>
                {content}
            </View>
        )
    }
    return (
        <TouchableRipple
            borderless
            role="link"
            onPress={() => {
                router.navigate(route)
            }}
            style={style}
        >
            {content}
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    notice: { borderRadius: 12 },
    content: {
        minHeight: SCAN_NOTICE_MIN_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 12,
        paddingRight: 6,
        paddingVertical: 6,
    },
    texts: { flex: 1, paddingLeft: 12 },
})
