import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { IconCircle, type IconTone } from '../../components/IconCircle'
import { InlineMessage } from '../../components/InlineMessage'
import { SecondaryText } from '../../components/SecondaryText'
import {
    isRoomRestored,
    type RestoreAction,
    type RestorePlan,
} from '../../domain/backup'
import { useFormatters } from '../../hooks/useFormatters'

const ACTION_ICONS: { action: RestoreAction; icon: string; tone: IconTone }[] =
    [
        { action: 'replace', icon: 'swap-horizontal', tone: 'primary' },
        { action: 'add', icon: 'plus', tone: 'primary' },
        { action: 'skipOlder', icon: 'cellphone-check', tone: 'neutral' },
        { action: 'skipUnchanged', icon: 'check', tone: 'neutral' },
    ]

interface Props {
    readonly plan: RestorePlan
    readonly onConfirm: () => void
    readonly onDismiss: () => void
}

export function RestorePlanDialog({
    plan,
    onConfirm,
    onDismiss,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const hasChanges = plan.rooms.some(isRoomRestored)
    const groups = ACTION_ICONS.map((group) => ({
        ...group,
        rooms: plan.rooms.filter((room) => room.action === group.action),
    })).filter((group) => group.rooms.length > 0)

    return (
        <AppDialog
            title={t(
                hasChanges ? 'backup.plan.title' : 'backup.plan.emptyTitle',
            )}
            description={t('backup.plan.date', {
                date: formatDateTime(plan.backupCreatedAt),
            })}
            confirm={
                hasChanges
                    ? { label: t('backup.plan.confirm'), onPress: onConfirm }
                    : undefined
            }
            dismissLabel={t(hasChanges ? 'common.cancel' : 'common.close')}
            onDismiss={onDismiss}
        >
            {plan.removedPointCount > 0 && (
                <InlineMessage
                    text={t('backup.plan.removedPoints', {
                        count: plan.removedPointCount,
                    })}
                />
            )}
            {groups.map(({ action, icon, tone, rooms }) => (
                <View key={action} accessible style={styles.group}>
                    <IconCircle icon={icon} tone={tone} size={32} />
                    <View style={styles.text}>
                        <Text variant="titleSmall">
                            {t(`backup.plan.${action}`, {
                                count: rooms.length,
                            })}
                        </Text>
                        <SecondaryText>
                            {rooms.map((room) => room.name).join(', ')}
                        </SecondaryText>
                    </View>
                </View>
            ))}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', gap: 12 },
    text: { flex: 1 },
})
