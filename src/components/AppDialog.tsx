import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Dialog } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { ActionButton } from './ActionButton'
import { AppModal, type AppModalProps } from './AppModal'
import { InlineMessage } from './InlineMessage'
import { SecondaryText } from './SecondaryText'

interface Props extends Pick<AppModalProps, 'isVisibleUnfocused'> {
    readonly title: string
    readonly description?: string
    /** Why the confirmed action failed. */
    readonly error?: string
    readonly confirm?: {
        label: string
        onPress: () => void
        isDestructive?: boolean
        isBusy?: boolean
    }
    readonly dismissLabel?: string
    /** Ignores a tap outside the dialog, for one whose dismissal cancels running work. */
    readonly isBackdropInert?: boolean
    readonly onDismiss: () => void
    readonly children?: ReactNode
}

/** A dialog that is visible while it is mounted. It scrolls, and stays above the keyboard. */
export function AppDialog({
    title,
    description,
    error,
    confirm,
    dismissLabel,
    isBackdropInert,
    isVisibleUnfocused,
    onDismiss,
    children,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const keyboardHeight = useKeyboardState((state) => state.height)
    const isBusy = confirm?.isBusy

    return (
        <AppModal
            isVisibleUnfocused={isVisibleUnfocused}
            dismissable={!isBusy && !isBackdropInert}
            dismissableBackButton
            // Paper calls `onDismiss` for VoiceOver's escape gesture even if `dismissable` is false.
            onDismiss={isBusy ? undefined : onDismiss}
            contentContainerStyle={[
                styles.dialog,
                {
                    backgroundColor: colors.surfaceContainerHigh,
                    marginBottom: keyboardHeight + 24,
                },
            ]}
        >
            <Dialog.Title maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
            </Dialog.Title>
            <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {description !== undefined && (
                    <SecondaryText>{description}</SecondaryText>
                )}
                {children}
                {error !== undefined && <InlineMessage text={error} />}
            </ScrollView>
            <View style={styles.actions}>
                <ActionButton
                    variant="text"
                    label={dismissLabel ?? t('common.cancel')}
                    isDisabled={isBusy}
                    onPress={onDismiss}
                />
                {confirm && (
                    <ActionButton
                        variant={confirm.isDestructive ? 'destructive' : 'text'}
                        label={confirm.label}
                        isBusy={isBusy}
                        onPress={confirm.onPress}
                    />
                )}
            </View>
        </AppModal>
    )
}

const styles = StyleSheet.create({
    dialog: {
        flexShrink: 1,
        width: '88%',
        maxWidth: 400,
        alignSelf: 'center',
        marginTop: 24,
        borderRadius: 28,
    },
    title: { marginTop: 24 },
    content: { gap: 16, paddingHorizontal: 24 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        padding: 16,
    },
})
