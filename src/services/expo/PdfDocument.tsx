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
    useRef,
    useState,
    type CSSProperties,
    type ReactNode,
} from 'react'
import { PdfPage } from './PdfPage'
import { enablePinchZoom } from './pinchZoom'

interface Props {
    /** Returns the PDF's bytes. A DOM component's props must be JSON, hence Base64. */
    readonly readBase64: () => Promise<string>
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

/** Draws a PDF with pdf.js. On a phone, Expo runs this module inside a WebView. */
export default function PdfDocument({
    readBase64,
    imageLabel,
    onLoad,
    onError,
}: Props & { readonly dom?: DOMProps }): ReactNode {
    const [pages, setPages] = useState<PDFPageProxy[]>([])
    const [zoom, setZoom] = useState(1)
    const scrollerRef = useRef<HTMLDivElement>(null)
    const contentRef = useRef<HTMLDivElement>(null)
    const handleError = useEffectEvent(onError)
    const openDocument = useEffectEvent(async () =>
        getDocument({
            data: atob(await readBase64()),
            verbosity: VerbosityLevel.ERRORS,
        }),
    )

    useEffect(() => {
        if (!scrollerRef.current || !contentRef.current) {
            return
        }
        return enablePinchZoom(scrollerRef.current, contentRef.current, setZoom)
    }, [])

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
        <div ref={scrollerRef} style={scrollerStyle}>
            <div ref={contentRef} role="img" aria-label={imageLabel}>
                {pages.map((page) => (
                    <PdfPage
                        key={page.pageNumber}
                        page={page}
                        zoom={zoom}
                        onLoad={onLoad}
                        onError={onError}
                    />
                ))}
            </div>
        </div>
    )
}

const scrollerStyle: CSSProperties = {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    touchAction: 'pan-x pan-y',
}
