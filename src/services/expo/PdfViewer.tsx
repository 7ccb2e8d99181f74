import { File } from 'expo-file-system'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'
import type { PdfViewerProps } from '../pdfViewer'
import PdfDocument from './PdfDocument'

/** Shows a local PDF with pinch zoom: in WebKit's own viewer on iOS, and with pdf.js on Android, whose WebView has none. */
export function PdfViewer({
    uri,
    backgroundColor,
    imageLabel,
    onLoad,
    onError,
}: PdfViewerProps): ReactNode {
    if (Platform.OS === 'ios') {
        return (
            <WebView
                source={{ uri }}
                // The default list has only http and https, and passes other URLs to Linking.
                originWhitelist={['file://*']}
                style={{ backgroundColor }}
                onLoad={onLoad}
                onError={onError}
                onContentProcessDidTerminate={onError}
            />
        )
    }

    return (
        <PdfDocument
            key={uri}
            imageLabel={imageLabel}
            readBase64={() => new File(uri).base64()}
            onLoad={onLoad}
            onError={onError}
            dom={{
                // react-native-webview injects the props after the page has read them, so the page stays blank:
                // https://github.com/expo/expo/issues/47373
                useExpoDOMWebView: true,
                style: { backgroundColor },
                onRenderProcessGone: onError,
            }}
        />
    )
}
