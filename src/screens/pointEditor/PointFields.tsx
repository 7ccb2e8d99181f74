import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { LengthField } from '../../components/LengthField'
import { TextField } from '../../components/TextField'
import { MAX_POINT_NOTE_LENGTH } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import type { FieldResult, PointEvaluation } from './evaluatePointForm'
import { applyText, type PointForm } from './pointForm'

/** Two fields fit in a row on a phone, and one at a large text size. */
const MIN_FIELD_WIDTH = 140

interface Props {
    readonly form: PointForm
    readonly evaluation: PointEvaluation
    /** Syntax errors are hidden before this, because partly typed text such as `9' 1/` has them. */
    readonly hasSubmitted: boolean
    readonly onChange: (form: PointForm) => void
    readonly onNoteFocusChange: (isFocused: boolean) => void
}

export function PointFields({
    form,
    evaluation,
    hasSubmitted,
    onChange,
    onNoteFocusChange,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatLength } = useFormatters()
    const { colors } = useAppTheme()
    const { fontScale } = useWindowDimensions()
    const fieldProps = {
        backgroundColor: colors.surfaceContainer,
        style: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale },
    }

    function describeError({ error, maxCm }: FieldResult): string | undefined {
        if (error === 'outOfRange') {
            return t('measure.lengthRange', {
                min: formatLength(0),
                max: formatLength(maxCm),
            })
        }
        return error && hasSubmitted
            ? t(`measure.lengthErrors.${error}`)
            : undefined
    }

    return (
        <View style={styles.fields}>
            {evaluation.fields.map((field) => (
                <LengthField
                    key={field.name}
                    {...fieldProps}
                    label={t(`savePoint.fields.${field.name}`)}
                    value={form[field.name].text}
                    error={describeError(field)}
                    onChangeText={(text) => {
                        onChange(applyText(form, field.name, text))
                    }}
                />
            ))}
            <TextField
                {...fieldProps}
                label={t('savePoint.fields.note')}
                value={form.note}
                error={
                    evaluation.isNoteTooLong
                        ? t('savePoint.errors.noteTooLong', {
                              maxLength: MAX_POINT_NOTE_LENGTH,
                          })
                        : undefined
                }
                returnKeyType="done"
                onFocus={() => {
                    onNoteFocusChange(true)
                }}
                onBlur={() => {
                    onNoteFocusChange(false)
                }}
                onChangeText={(note) => {
                    onChange({ ...form, note })
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    fields: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 12,
        rowGap: 8,
    },
})
