export interface PdfViewerProps {
    /** The URI of a local PDF file. */
    readonly uri: string
    /** The colour around the pages. */
    readonly backgroundColor: string
    /** What a screen reader says where the pages are drawn as images. */
    readonly imageLabel: string
    /** Called when a page has been drawn. */
    readonly onLoad: () => void
    /** Called if the file cannot be displayed, which can also happen after `onLoad`. */
    readonly onError: () => void
}
