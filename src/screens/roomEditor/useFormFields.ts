import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { FieldError, FieldId } from './evaluateDraft'
import { useLimitValues } from './useLimitValues'

interface Focusable {
    focus: () => void
}

interface FieldProps {
    ref: (input: Focusable | null) => void
    error: string | undefined
    onFocus: () => void
    onBlur: () => void
}

export interface FormFields {
    /** The field that has the focus, or had it last. */
    activeFieldId: FieldId | null
    getFieldProps: (fieldId: FieldId) => FieldProps
    focusField: (fieldId: FieldId) => void
    /** Shows the errors of the empty and the focused fields too, and focuses the first invalid field. */
    revealErrors: () => void
}

/** Tracks the focus, and withholds an error while its field is empty or being typed in. */
export function useFormFields(
    fieldErrors: ReadonlyMap<FieldId, FieldError>,
): FormFields {
    const { t } = useTranslation()
    const limitValues = useLimitValues()
    const inputsRef = useRef(new Map<FieldId, Focusable | null>())
    const [activeFieldId, setActiveFieldId] = useState<FieldId | null>(null)
    const [focusedFieldId, setFocusedFieldId] = useState<FieldId | null>(null)
    const [revealedErrors, setRevealedErrors] = useState<typeof fieldErrors>()

    function getErrorMessage(fieldId: FieldId): string | undefined {
        const error = fieldErrors.get(fieldId)
        if (!error) return undefined
        const isPending = fieldId === focusedFieldId || error.endsWith('.empty')
        const isRevealed = revealedErrors?.get(fieldId) === error
        return isPending && !isRevealed ? undefined : t(error, limitValues)
    }

    function focusField(fieldId: FieldId): void {
        inputsRef.current.get(fieldId)?.focus()
    }

    return {
        activeFieldId,
        focusField,
        getFieldProps: (fieldId) => ({
            ref: (input) => {
                inputsRef.current.set(fieldId, input)
            },
            error: getErrorMessage(fieldId),
            onFocus: () => {
                setActiveFieldId(fieldId)
                setFocusedFieldId(fieldId)
            },
            onBlur: () => {
                setFocusedFieldId((current) =>
                    current === fieldId ? null : current,
                )
            },
        }),
        revealErrors: () => {
            setRevealedErrors(fieldErrors)
            const [firstFieldId] = fieldErrors.keys()
            focusField(firstFieldId)
        },
    }
}
