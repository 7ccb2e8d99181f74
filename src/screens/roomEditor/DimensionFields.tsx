import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { InlineMessage } from '../../components/InlineMessage'
import { LengthField } from '../../components/LengthField'
import { SecondaryText } from '../../components/SecondaryText'
import { OutlineToolbar } from './OutlineToolbar'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'
import { WallList } from './WallList'

interface Props {
    readonly editor: DraftEditor
    readonly fields: FormFields
}

/** The typed dimensions of the room: its walls and its ceiling height. */
export function DimensionFields({ editor, fields }: Props): ReactNode {
    const { t } = useTranslation()
    const { draft, dispatchDraft } = editor

    return (
        <View style={styles.container}>
            {draft.isApproximate && (
                <View style={styles.notice}>
                    <InlineMessage
                        tone="info"
                        icon="approximately-equal"
                        text={t('editor.approximate')}
                    />
                    <ActionButton
                        variant="text"
                        icon="check"
                        label={t('editor.markMeasured')}
                        onPress={() => {
                            dispatchDraft({ type: 'markMeasured' })
                        }}
                    />
                </View>
            )}
            <OutlineToolbar editor={editor} />
            <WallList editor={editor} fields={fields} />
            <SecondaryText variant="bodySmall" style={styles.hint}>
                {t('editor.angleHint')}
            </SecondaryText>
            <LengthField
                {...fields.getFocusProps('ceilingHeight')}
                error={fields.getErrorMessage('ceilingHeight')}
                label={t('editor.ceilingHeight')}
                value={draft.ceilingHeight.text}
                onChangeText={(text) => {
                    dispatchDraft({
                        type: 'setFields',
                        fields: {
                            ceilingHeight: { ...draft.ceilingHeight, text },
                        },
                    })
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
    notice: { marginTop: 8, marginBottom: -8 },
    hint: { paddingHorizontal: 16, paddingVertical: 4 },
})
