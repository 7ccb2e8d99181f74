'use dom'

import type { DOMProps } from 'expo/dom'
import {
    getDocument,
    VerbosityLevel,
    type PDFDocumentLoadingTask,
    type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs'
// Sets globalThis.pdfjsWorker, so that pdf.js parses in this page and requests no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'
import {
    useEffect,
    useEffectEvent,
    useState,
    type CSSProperties,
    type ReactNode,
} from 'react'
import { PdfPage } from './PdfPage'

interface Props {
    /** Returns the PDF's bytes. A DOM component's props must be JSON, hence Base64. */
    readonly readBase64: () => Promise<string>
    /** Must need no JSON escapes: Android injects the initial props inside a template literal. */
    readonly imageLabel: string
    readonly onLoad: () => void
    readonly onError: () => void
}

async function loadPages(
    task: PDFDocumentLoadingTask,
): Promise<PDFPageProxy[]> {
    const pdf = await task.promise
    return Promise.all(
        Array.from({ length: pdf.numPages }, (_, index) =>
            pdf.getPage(index + 1),
        ),
    )
}

/** Replaces the viewport of Expo's HTML template, which has `user-scalable=no`. */
function enablePinchZoom(): void {
    document
        .querySelector('meta[name="viewport"]')
        ?.setAttribute('content', 'width=device-width, initial-scale=1')
}

/** Draws a PDF with pdf.js. On a phone, Expo runs this module inside a WebView. */
export default function PdfDocument({
    readBase64,
    imageLabel,
    onLoad,
    onError,
}: Props & { readonly dom?: DOMProps }): ReactNode {
    const [pages, setPages] = useState<PDFPageProxy[]>([])
    const handleError = useEffectEvent(onError)
    const openDocument = useEffectEvent(async () =>
        getDocument({
            data: atob(await readBase64()),
            verbosity: VerbosityLevel.ERRORS,
        }),
    )

    useEffect(enablePinchZoom, [])

    useEffect(() => {
        const taskPromise = openDocument()
        taskPromise.then(loadPages).then(setPages, () => {
            handleError()
        })
        return () => {
            // A rejection of taskPromise is reported above.
            taskPromise.then((task) => task.destroy()).catch(() => undefined)
        }
    }, [])

    return (
        <div role="img" aria-label={imageLabel} style={documentStyle}>
            {pages.map((page) => (
                <PdfPage
                    key={page.pageNumber}
                    page={page}
                    onLoad={onLoad}
                    onError={onError}
                />
            ))}
        </div>
    )
}

const documentStyle: CSSProperties = { flex: 1, minWidth: 0, padding: '0 8px' }
