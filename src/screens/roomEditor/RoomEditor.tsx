import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import {
    DiscardChangesGuard,
    type DiscardChangesGuardHandle,
} from '../../components/DiscardChangesGuard'
import { Screen } from '../../components/Screen'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { RoomDetail } from '../../domain/room'
import { useIsPremium } from '../../store/entitlementHooks'
import { MethodTabs, type InputMethod } from './MethodTabs'
import { PointConflictDialog } from './PointConflictDialog'
import { isSameDraft } from './roomDraft'
import { RoomForm } from './RoomForm'
import { useFormFields } from './useFormFields'
import { useRoomDraft } from './useRoomDraft'
import { useSaveRoom } from './useSaveRoom'
import { WalkPanel } from './WalkPanel'

interface Props {
    /** The room to edit, or null to create one. */
    readonly original: RoomDetail | null
    /** Must navigate away from the editor. */
    readonly onSaved: (roomId: string) => void
}

export function RoomEditor({ original, onSaved }: Props): ReactNode {
    const { t } = useTranslation()
    const isPremium = useIsPremium()
    const showSnackbar = useSnackbar()
    const guardRef = useRef<DiscardChangesGuardHandle>(null)
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
    const [method, setMethod] = useState<InputMethod>('type')
    const [isWalkInProgress, setIsWalkInProgress] = useState(false)
    const editor = useRoomDraft(original)
    const { draft, initialDraft, evaluation } = editor
    const fields = useFormFields(evaluation.fieldErrors, scrollViewRef)
    const {
        isSaving,
        errorMessage,
        conflicts,
        saveDraft,
        resolveConflicts,
        dismissError,
    } = useSaveRoom(() => {
        guardRef.current?.allowRemoval()
        onSaved(draft.id)
    })

    function submitForm(): void {
        if (evaluation.fieldErrors.size > 0) {
            fields.revealErrors()
            return
        }
        Keyboard.dismiss()
        if (evaluation.status === 'closed' || evaluation.status === 'open') {
            saveDraft(editor)
        } else {
            showSnackbar(t('editor.saveBlocked'))
        }
    }

    function changeMethod(nextMethod: InputMethod): void {
        setIsWalkInProgress(false)
        setMethod(nextMethod)
    }

    const methodTabs = (
        <MethodTabs
            method={method}
            isWalkInProgress={isWalkInProgress}
            onChange={changeMethod}
        />
    )

    return (
        <Screen
            title={t(original ? 'editor.editTitle' : 'rooms.newRoom')}
            navigation="close"
            actions={
                method === 'type' && (
                    <ActionButton
                        label={t('common.save')}
                        isLocked={!isPremium}
                        isBusy={isSaving}
                        onPress={submitForm}
                        style={styles.saveButton}
                    />
                )
            }
        >
            {method === 'type' ? (
                <RoomForm
                    editor={editor}
                    fields={fields}
                    methodTabs={methodTabs}
                    scrollViewRef={scrollViewRef}
                />
            ) : (
                <>
                    <View style={styles.methodTabs}>{methodTabs}</View>
                    <WalkPanel
                        onProgressChange={setIsWalkInProgress}
                        onComplete={(corners) => {
                            editor.applyWalk(corners)
                            changeMethod('type')
                        }}
                    />
                </>
            )}
            {errorMessage !== null && (
                <AppDialog
                    title={t('editor.saveFailed')}
                    description={errorMessage}
                    confirm={{ label: t('common.retry'), onPress: submitForm }}
                    dismissLabel={t('common.discard.cancel')}
                    onDismiss={dismissError}
                />
            )}
            {conflicts.length > 0 && (
                <PointConflictDialog
                    conflicts={conflicts}
                    onResolve={resolveConflicts}
                />
            )}
            <DiscardChangesGuard
                ref={guardRef}
                hasChanges={
                    isWalkInProgress || !isSameDraft(draft, initialDraft)
                }
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    saveButton: { minWidth: 80, marginRight: 12 },
    methodTabs: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
})
