import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { Panel } from '../../components/Panel'
import { TextField } from '../../components/TextField'
import { useAppTheme } from '../../theme/theme'
import { DimensionFields } from './DimensionFields'
import { OutlineDrawing } from './OutlineDrawing'
import { OutlineSummary } from './OutlineSummary'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'

const PREVIEW_CHILD_INDEX = 1
const PREVIEW_HEIGHT_FRACTION = 0.21
/** Below this height at 100% text size, a sticky preview and the keyboard would cover the focused field. */
const MIN_STICKY_WINDOW_HEIGHT = 640
/** The space between the caret and the keyboard, which fits one line of an error message. */
const FIELD_CLEARANCE = 40

interface Props {
    readonly editor: DraftEditor
    readonly fields: FormFields
    /** The tabs that select typing or walking. */
    readonly methodTabs: ReactNode
    readonly scrollViewRef: Ref<KeyboardAwareScrollViewRef>
}

/** The typed form. Its preview sticks to the top while the walls scroll beneath it. */
export function RoomForm({
    editor,
    fields,
    methodTabs,
    scrollViewRef,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { height, fontScale } = useWindowDimensions()
    const { draft, evaluation, dispatchDraft } = editor
    const isPreviewSticky = height / fontScale >= MIN_STICKY_WINDOW_HEIGHT

    return (
        <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={FIELD_CLEARANCE * fontScale}
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={isPreviewSticky ? [PREVIEW_CHILD_INDEX] : []}
        >
            <View style={styles.details}>
                <TextField
                    {...fields.getFocusProps('name')}
                    error={fields.getErrorMessage('name')}
                    label={t('editor.name')}
                    returnKeyType="next"
                    submitBehavior="submit"
                    value={draft.name}
                    onChangeText={(name) => {
                        dispatchDraft({ type: 'setFields', fields: { name } })
                    }}
                    onSubmitEditing={() => {
                        fields.focusField(`length:${draft.outline.walls[0].id}`)
                    }}
                />
                <TextField
                    {...fields.getFocusProps('notes')}
                    error={fields.getErrorMessage('notes')}
                    label={t('editor.notes')}
                    multiline
                    value={draft.notes}
                    onChangeText={(notes) => {
                        dispatchDraft({ type: 'setFields', fields: { notes } })
                    }}
                    style={styles.notes}
                />
                {methodTabs}
            </View>
            <View
                style={[
                    styles.previewContainer,
                    { backgroundColor: colors.background },
                ]}
            >
                <Panel
                    style={[
                        styles.preview,
                        { minHeight: height * PREVIEW_HEIGHT_FRACTION },
                    ]}
                >
                    <OutlineDrawing
                        evaluation={evaluation}
                        activeFieldId={fields.activeFieldId}
                    />
                    <OutlineSummary
                        evaluation={evaluation}
                        isApproximate={draft.isApproximate}
                    />
                </Panel>
            </View>
            <DimensionFields editor={editor} fields={fields} />
        </KeyboardAwareScrollView>
    )
}

const styles = StyleSheet.create({
    details: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
    notes: { marginBottom: 4 },
    previewContainer: { paddingHorizontal: 16, paddingVertical: 4 },
    preview: { flexDirection: 'row', gap: 8, padding: 4, paddingRight: 12 },
})
