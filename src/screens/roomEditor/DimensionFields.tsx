import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { InlineMessage } from '../../components/InlineMessage'
import { LengthField } from '../../components/LengthField'
import { SecondaryText } from '../../components/SecondaryText'
import { useFormatters } from '../../hooks/useFormatters'
import { OutlineToolbar } from './OutlineToolbar'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'
import { WallRow } from './WallRow'

interface Props {
    readonly editor: DraftEditor
    readonly fields: FormFields
}

/** The typed dimensions of the room: its walls and its ceiling height. */
export function DimensionFields({ editor, fields }: Props): ReactNode {
    const { t } = useTranslation()
    const { formatWallName } = useFormatters()
    const { draft, evaluation, updateDraft, insertWall } = editor
    const rows = draft.outline.walls
    const activeIndex = rows.findIndex(({ id }) =>
        fields.activeFieldId?.endsWith(`:${id}`),
    )
    const canInsert = activeIndex >= 0 && activeIndex < rows.length - 1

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
                            updateDraft({ isApproximate: false })
                        }}
                    />
                </View>
            )}
            <OutlineToolbar editor={editor} />
            {rows.map(({ id }, index) => (
                <WallRow
                    key={id}
                    index={index}
                    editor={editor}
                    fields={fields}
                />
            ))}
            <ActionButton
                variant="tonal"
                icon="plus"
                label={t('editor.addWall')}
                style={styles.addButton}
                onPress={() => {
                    insertWall(rows.length)
                }}
            />
            {canInsert && (
                <ActionButton
                    variant="text"
                    icon="table-row-plus-after"
                    label={t('editor.insertWall', {
                        wallName: formatWallName(
                            evaluation.walls[activeIndex].label,
                        ),
                    })}
                    onPress={() => {
                        insertWall(activeIndex + 1)
                    }}
                />
            )}
            <SecondaryText variant="bodySmall" style={styles.hint}>
                {t('editor.angleHint')}
            </SecondaryText>
            <LengthField
                {...fields.getFieldProps('ceilingHeight')}
                label={t('editor.ceilingHeight')}
                returnKeyType="done"
                value={draft.ceilingHeight.text}
                onChangeText={(text) => {
                    updateDraft({
                        ceilingHeight: { ...draft.ceilingHeight, text },
                    })
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
    notice: { marginTop: 8, marginBottom: -8 },
    addButton: { marginTop: 8 },
    hint: { paddingHorizontal: 16, paddingVertical: 4 },
})
