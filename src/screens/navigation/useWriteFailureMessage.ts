import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAppSelector } from '../../store/hooks'

/** Shows a message each time a persisted slice cannot be written. */
export function useWriteFailureMessage(): void {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const writeFailureCount = useAppSelector(
        (state) => state.session.writeFailureCount,
    )
    const showMessage = useEffectEvent(() => {
        showSnackbar(t('startup.writeFailed'))
    })

    useEffect(() => {
        if (writeFailureCount > 0) {
            showMessage()
        }
    }, [writeFailureCount])
}
