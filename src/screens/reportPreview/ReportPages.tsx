import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LoadingIndicator } from '../../components/LoadingIndicator'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'
import { useAppTheme } from '../../theme/theme'

/** A WebView that is too old for pdf.js fails without calling `onError`. */
const VIEWER_TIMEOUT_MS = 20_000

interface Props {
    readonly uri: string
}

export function ReportPages({ uri }: Props): ReactNode {
    const { t } = useTranslation()
    const { PdfViewer } = useServices()
    const backgroundColor = useAppTheme().colors.background
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
        'loading',
    )

    useEffect(() => {
        if (status !== 'loading') {
            return
        }
        const timer = setTimeout(() => {
            setStatus('failed')
        }, VIEWER_TIMEOUT_MS)
        return () => {
            clearTimeout(timer)
        }
    }, [status])

    if (status === 'failed') {
        return (
            <StatusMessage
                icon="file-check-outline"
                title={t('report.preview.unavailableTitle')}
                description={t('report.preview.unavailableDescription')}
            />
        )
    }

    return (
        <View style={styles.container}>
            <PdfViewer
                uri={uri}
                backgroundColor={backgroundColor}
                imageLabel={t('report.preview.pagesLabel')}
                onLoad={() => {
                    setStatus('loaded')
                }}
                onError={() => {
                    setStatus('failed')
                }}
            />
            {status === 'loading' && (
                <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
                    <LoadingIndicator label={t('report.preview.creating')} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1 },
})
