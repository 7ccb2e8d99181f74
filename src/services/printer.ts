export interface PaperSize {
    widthPt: number
    heightPt: number
}

export interface PrinterService {
    /**
     * Prints static `html` without margins to a PDF file in the cache and returns its URI.
     * The promise never settles if the system's renderer dies, so callers set a timeout.
     */
    printPdf(html: string, paperSize: PaperSize): Promise<string>
}
