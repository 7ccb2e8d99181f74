import { lazy, Suspense, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { FileService } from '../../src/services/files'
import type { PdfViewerProps } from '../../src/services/pdfViewer'
import { createFakePdfViewer, type FakePdfViewer } from '../pdfViewer.fake'

// pdf.js has 3.4 MB of source, which would slow down every start of the preview.
const PdfDocument = lazy(() => import('../../src/services/expo/PdfDocument'))

/** Runs Android's pdf.js viewer in the page itself. The ScrollView replaces the WebView. */
export function createBrowserPdfViewer(files: FileService): FakePdfViewer {
    function BrowserViewer({
        uri,
        imageLabel,
        onLoad,
        onError,
    }: PdfViewerProps): ReactNode {
        return (
            <ScrollView>
                <Suspense>
                    <PdfDocument
                        key={uri}
                        imageLabel={imageLabel}
                        readBase64={() => files.readBase64(uri)}
                        onLoad={onLoad}
                        onError={onError}
                    />
                </Suspense>
            </ScrollView>
        )
    }

    return createFakePdfViewer(BrowserViewer)
}
