import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Portal, type ModalProps } from 'react-native-paper'
import { useRegisterModal } from '../context/ModalHost'

export interface AppModalProps extends Omit<ModalProps, 'visible'> {
    /** Keeps the modal visible above screens that have opened on top of its own. */
    readonly isVisibleUnfocused?: boolean
}

/** The base of dialogs and modal sheets. By default it is visible while it is mounted and its screen is focused. */
export function AppModal({
    isVisibleUnfocused = false,
    ...props
}: Readonly<AppModalProps>): ReactNode {
    const { t } = useTranslation()
    const isVisible = useIsFocused() || isVisibleUnfocused
    useRegisterModal(isVisible)

    // A portal would cover a screen that opens on top, such as the Paywall.
    if (!isVisible) {
        return null
    }

    return (
        <Portal>
            <Modal
                visible
                overlayAccessibilityLabel={t('common.dismissDialog')}
                {...props}
            />
        </Portal>
    )
}
