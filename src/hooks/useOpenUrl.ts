import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { useSnackbar } from '../context/SnackbarProvider'

/** Returns a function that opens `url` outside the app, and reports a failure in a snackbar. */
export function useOpenUrl(): (url: string) => void {
    const { t } = useTranslation()
    const { system } = useServices()
    const showSnackbar = useSnackbar()

    return (url) => {
        system.openUrl(url).catch(() => {
            showSnackbar(t('legal.linkFailed'))
        })
    }
}
