import type { ReactNode } from 'react'
import PdfDocument from '../../src/services/expo/PdfDocument'
import type { FileService } from '../../src/services/files'
import type { PdfViewerProps } from '../../src/services/pdfViewer'
import { createFakePdfViewer, type FakePdfViewer } from '../pdfViewer.fake'

/** Runs Android's pdf.js viewer in the page itself. */
export function createBrowserPdfViewer(files: FileService): FakePdfViewer {
    function BrowserViewer({
        uri,
        imageLabel,
        onLoad,
        onError,
    }: PdfViewerProps): ReactNode {
        return (
            <PdfDocument
                key={uri}
                imageLabel={imageLabel}
                readBase64={() => files.readBase64(uri)}
                onLoad={onLoad}
                onError={onError}
            />
        )
    }

    return createFakePdfViewer(BrowserViewer)
}
