import type { FileService } from '../src/services/files'
import type { PaperSize, PrinterService } from '../src/services/printer'
import { createControl, type Control } from './control'
import { applyFault } from './faults'

interface PrintJob {
    html: string
    paperSize: PaperSize
}

export type RenderPdf = (job: PrintJob) => Promise<Uint8Array | string>

export interface FakePrinter extends PrinterService {
    controls: { printerResponse: Control<'ok' | 'fails' | 'hangs'> }
    jobs: PrintJob[]
}

/** Creates a printer whose files hold the result of `renderPdf`, by default the HTML itself. */
export function createFakePrinter(
    files: FileService,
    renderPdf: RenderPdf = ({ html }) => Promise.resolve(html),
): FakePrinter {
    const printerResponse = createControl(['ok', 'fails', 'hangs'])
    const jobs: PrintJob[] = []

    return {
        controls: { printerResponse },
        jobs,
        printPdf: async (html, paperSize) => {
            const jobCount = jobs.push({ html, paperSize })
            await applyFault(printerResponse)
            const content = await renderPdf({ html, paperSize })
            return files.writeFile(
                'temporary',
                `print-${jobCount}.pdf`,
                content,
            )
        },
    }
}
