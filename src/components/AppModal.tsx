import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Portal, type ModalProps } from 'react-native-paper'
import { useRegisterModal } from '../context/ModalHost'

/** The base of dialogs and modal sheets. It is visible while it is mounted and its screen is focused. */
export function AppModal(
    props: Readonly<Omit<ModalProps, 'visible'>>,
): ReactNode {
    const { t } = useTranslation()
    const isFocused = useIsFocused()
    useRegisterModal(isFocused)

    // A portal would cover a screen that opens on top, such as the Paywall.
    if (!isFocused) {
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
