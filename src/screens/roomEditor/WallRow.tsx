import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInputProps } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { LengthField } from '../../components/LengthField'
import { TextField } from '../../components/TextField'
import { computeInteriorAngleDeg } from '../../domain/geometry/outline'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import { formatAngleValue } from './roomDraft'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'

interface Props {
    readonly index: number
    readonly editor: DraftEditor
    readonly fields: FormFields
}

/** A wall's length and the angle of the corner after it. The last wall's angle is derived. */
export function WallRow({ index, editor, fields }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formatters = useFormatters()
    const rows = editor.draft.outline.walls
    const { walls } = editor.evaluation
    const { id, length, angle } = rows[index]
    const nextRow = rows.at(index + 1)
    const wallName = formatters.formatWallName(walls[index].label)
    const derivedAngleDeg = computeInteriorAngleDeg(
        walls[index],
        walls[(index + 1) % walls.length],
    )
    const derivedAngleProps = {
        value: formatAngleValue(derivedAngleDeg, formatters),
        editable: false,
        textColor: colors.onSurfaceVariant,
        outlineColor: colors.outlineVariant,
    }
    const submitProps: Pick<
        TextInputProps,
        'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
    > = nextRow
        ? {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => {
                  fields.focusField(`length:${nextRow.id}`)
              },
          }
        : { returnKeyType: 'done' }

    return (
        <View style={styles.row}>
            <LengthField
                {...fields.getFieldProps(`length:${id}`)}
                {...submitProps}
                label={wallName}
                value={length.text}
                onChangeText={(text) => {
                    editor.setWallText(id, 'length', text)
                }}
                style={styles.length}
            />
            <TextField
                {...fields.getFieldProps(`angle:${id}`)}
                {...submitProps}
                label={t('editor.corner')}
                aria-label={t('editor.cornerAfter', { wallName })}
                suffix="°"
                keyboardType="decimal-pad"
                selectTextOnFocus
                value={angle.text}
                onChangeText={(text) => {
                    editor.setWallText(id, 'angle', text)
                }}
                style={styles.angle}
                {...(!nextRow && derivedAngleProps)}
            />
            <View style={styles.action}>
                <IconAction
                    icon="trash-can-outline"
                    iconColor={colors.onSurfaceVariant}
                    label={t('editor.deleteWall', { wallName })}
                    disabled={rows.length === 1}
                    onPress={() => {
                        editor.deleteWall(index)
                    }}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    length: { flex: 8, marginRight: 12 },
    angle: { flex: 5 },
    action: { marginTop: 10, marginRight: -12 },
})
