import { useRef, useState, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import type { FieldError, FieldId } from './evaluateDraft'
import { useLimitValues } from './useLimitValues'

interface Focusable {
    focus: () => void
}

interface FocusProps {
    ref: (input: Focusable | null) => void
    onFocus: () => void
    onBlur: () => void
}

export interface FormFields {
    /** The field that has the focus, or had it last. */
    activeFieldId: FieldId | null
    getFocusProps: (fieldId: FieldId) => FocusProps
    focusField: (fieldId: FieldId) => void
    getErrorMessage: (fieldId: FieldId) => string | undefined
    /** Shows the errors of the empty and the focused fields too, and focuses the first invalid field. */
    revealErrors: () => void
}

/** Tracks the focus, and withholds an error while its field is empty or being typed in. */
export function useFormFields(
    fieldErrors: ReadonlyMap<FieldId, FieldError>,
    scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>,
): FormFields {
    const { t } = useTranslation()
    const limitValues = useLimitValues()
    const inputsRef = useRef(new Map<FieldId, Focusable | null>())
    const [activeFieldId, setActiveFieldId] = useState<FieldId | null>(null)
    const [focusedFieldId, setFocusedFieldId] = useState<FieldId | null>(null)
    const [revealedErrors, setRevealedErrors] = useState<typeof fieldErrors>()

    function getFocusProps(fieldId: FieldId): FocusProps {
        return {
            ref: (input) => {
                inputsRef.current.set(fieldId, input)
            },
            onFocus: () => {
                setActiveFieldId(fieldId)
                setFocusedFieldId(fieldId)
            },
            onBlur: () => {
                setFocusedFieldId((current) =>
                    current === fieldId ? null : current,
                )
            },
        }
    }

    function focusField(fieldId: FieldId): void {
        inputsRef.current.get(fieldId)?.focus()
    }

    function getErrorMessage(fieldId: FieldId): string | undefined {
        const error = fieldErrors.get(fieldId)
        if (!error) {
            return undefined
        }
        const isPending = fieldId === focusedFieldId || error.endsWith('.empty')
        const isRevealed = revealedErrors?.get(fieldId) === error
        return isPending && !isRevealed ? undefined : t(error, limitValues)
    }

    function revealErrors(): void {
        setRevealedErrors(fieldErrors)
        const [firstFieldId] = fieldErrors.keys()
        if (firstFieldId !== focusedFieldId) {
            // A field under the sticky preview counts as visible, so make it scroll in from below.
            scrollViewRef.current?.scrollTo({ y: 0, animated: false })
            focusField(firstFieldId)
        }
    }

    return {
        activeFieldId,
        getFocusProps,
        focusField,
        getErrorMessage,
        revealErrors,
    }
}
