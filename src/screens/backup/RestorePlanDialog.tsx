import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { SecondaryText } from '../../components/SecondaryText'
import {
    isRoomRestored,
    type RestoreAction,
    type RestorePlan,
} from '../../domain/restorePlan'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'

const ACTION_ICONS: { action: RestoreAction; icon: string }[] = [
    { action: 'add', icon: 'plus-circle-outline' },
    { action: 'update', icon: 'update' },
    { action: 'keepBoth', icon: 'content-copy' },
    { action: 'skipOlder', icon: 'cellphone-check' },
    { action: 'skipUnchanged', icon: 'check' },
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
    const { colors } = useAppTheme()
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
            {groups.map(({ action, icon, rooms }) => (
                <View key={action} accessible style={styles.group}>
                    <Icon
                        source={icon}
                        size={22}
                        color={
                            isRoomRestored(rooms[0])
                                ? colors.primary
                                : colors.outline
                        }
                    />
                    <View style={styles.text}>
                        <Text variant="titleSmall">
                            {t(`backup.plan.${action}`, {
                                count: rooms.length,
                            })}
                        </Text>
                        <SecondaryText>
                            {rooms.map((room) => room.name).join(', ')}
                        </SecondaryText>
                        {action === 'keepBoth' && (
                            <SecondaryText variant="bodySmall">
                                {t('backup.plan.copyHint')}
                            </SecondaryText>
                        )}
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
