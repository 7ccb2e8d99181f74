import { printToFileAsync } from 'expo-print'
import type { PrinterService } from '../printer'

export function createPrinterService(): PrinterService {
    return {
        printPdf: async (html, { widthPt, heightPt }) => {
            const { uri } = await printToFileAsync({
                html,
                width: widthPt,
                height: heightPt,
                // Android applies the system font scale unless textZoom is set.
                textZoom: 100,
            })
            return uri
        },
    }
}
