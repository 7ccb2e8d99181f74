import { usePreventRemove } from 'expo-router'
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { AppDialog } from './AppDialog'

export interface DiscardChangesGuardHandle {
    /** Lets the next navigation remove the screen. Call it after a successful save. */
    allowRemoval: () => void
}

interface Props {
    readonly hasChanges: boolean
    readonly ref?: Ref<DiscardChangesGuardHandle>
}

/** Asks for confirmation before a button, a gesture or Android's back removes a screen that `hasChanges`. */
export function DiscardChangesGuard({ hasChanges, ref }: Props): ReactNode {
    const { t } = useTranslation()
    const [isRemovalAllowed, setIsRemovalAllowed] = useState(false)
    const [blockedNavigation, setBlockedNavigation] = useState<{
        repeat: () => void
    } | null>(null)
    const disablePrevention = usePreventRemove(
        hasChanges && !isRemovalAllowed,
        setBlockedNavigation,
    )

    useImperativeHandle(ref, () => ({
        allowRemoval: () => {
            setIsRemovalAllowed(true)
            disablePrevention()
        },
    }))

    if (blockedNavigation === null || isRemovalAllowed) {
        return null
    }
    return (
        <AppDialog
            // A screen on top can start the navigation that would remove this one.
            isVisibleUnfocused
            title={t('common.discard.title')}
            description={t('common.discard.description')}
            confirm={{
                label: t('common.discard.confirm'),
                isDestructive: true,
                onPress: () => {
                    setIsRemovalAllowed(true)
                    blockedNavigation.repeat()
                },
            }}
            dismissLabel={t('common.discard.cancel')}
            onDismiss={() => {
                setBlockedNavigation(null)
            }}
        />
    )
}
