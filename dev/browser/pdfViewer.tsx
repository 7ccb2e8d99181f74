import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import PdfDocument from '../../src/services/expo/PdfDocument'
import type { FileService } from '../../src/services/files'
import type { PdfViewerProps } from '../../src/services/pdfViewer'
import { createFakePdfViewer, type FakePdfViewer } from '../pdfViewer.fake'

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
                <PdfDocument
                    key={uri}
                    imageLabel={imageLabel}
                    readBase64={() => files.readBase64(uri)}
                    onLoad={onLoad}
                    onError={onError}
                />
            </ScrollView>
        )
    }

    return createFakePdfViewer(BrowserViewer)
}
