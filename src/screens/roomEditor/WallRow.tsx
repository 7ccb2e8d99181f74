import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { LengthField } from '../../components/LengthField'
import { TextField, type TextFieldProps } from '../../components/TextField'
import { useAppTheme } from '../../theme/theme'
import type { WallDraft } from './roomDraft'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'

/** The widths that `183 1/16 in`, and `135.25°` with the button, need. With large text, the row wraps. */
const MIN_LENGTH_WIDTH = 135
const MIN_CORNER_WIDTH = 140

/** A keystroke in another field must change none of these, or it renders every row again. */
interface Props
    extends
        Pick<DraftEditor, 'dispatchDraft' | 'deleteWall'>,
        Pick<FormFields, 'getFocusProps' | 'focusField'> {
    readonly wall: WallDraft
    readonly wallName: string
    readonly nextWallId?: string
    /** Replaces the typed angle of the last wall. */
    readonly derivedAngleText?: string
    readonly lengthError?: string
    readonly angleError?: string
    readonly autoFocus: boolean
    readonly canDelete: boolean
}

/** A wall's length and the angle of the corner after it. */
export function WallRow({
    wall,
    wallName,
    nextWallId,
    derivedAngleText,
    lengthError,
    angleError,
    autoFocus,
    canDelete,
    dispatchDraft,
    deleteWall,
    getFocusProps,
    focusField,
}: Readonly<Props>): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { fontScale } = useWindowDimensions()

    function getFieldProps(field: 'length' | 'angle'): Partial<TextFieldProps> {
        return {
            ...getFocusProps(`${field}:${wall.id}`),
            value: wall[field].text,
            returnKeyType: nextWallId ? 'next' : 'done',
            submitBehavior: nextWallId ? 'submit' : 'blurAndSubmit',
            onChangeText: (text) => {
                dispatchDraft({
                    type: 'setWallText',
                    wallId: wall.id,
                    field,
                    text,
                })
            },
            onSubmitEditing: () => {
                if (nextWallId) {
                    focusField(`length:${nextWallId}`)
                }
            },
        }
    }

    return (
        <View style={styles.row}>
            <LengthField
                {...getFieldProps('length')}
                autoFocus={autoFocus}
                label={wallName}
                error={lengthError}
                style={[
                    styles.length,
                    { flexBasis: MIN_LENGTH_WIDTH * fontScale },
                ]}
            />
            <View
                style={[
                    styles.corner,
                    { flexBasis: MIN_CORNER_WIDTH * fontScale },
                ]}
            >
                <TextField
                    {...getFieldProps('angle')}
                    label={t('editor.corner')}
                    aria-label={t('editor.cornerAfter', { wallName })}
                    error={angleError}
                    suffix="°"
                    keyboardType="decimal-pad"
                    selectTextOnFocus
                    style={styles.angle}
                    {...(derivedAngleText !== undefined && {
                        value: derivedAngleText,
                        editable: false,
                        textColor: colors.onSurfaceVariant,
                        outlineColor: colors.outlineVariant,
                    })}
                />
                <View style={styles.action}>
                    <IconAction
                        icon="trash-can-outline"
                        iconColor={colors.onSurfaceVariant}
                        label={t('editor.deleteWall', { wallName })}
                        disabled={!canDelete}
                        onPress={() => {
                            deleteWall(wall)
                        }}
                    />
                </View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
    length: { flexGrow: 3 },
    corner: { flexGrow: 1, flexDirection: 'row' },
    angle: { flex: 1 },
    action: { marginTop: 10, marginRight: -12 },
})
