import { expect, it, jest } from '@jest/globals'
import { printToFileAsync } from 'expo-print'
import { createPrinterService } from './printer'

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(() =>
        Promise.resolve({ uri: 'file:///Print/1.pdf' }),
    ),
}))

const A4 = { widthPt: 595, heightPt: 842 }

it('passes the paper size and disables the system font scale', async () => {
    await createPrinterService().printPdf('<p>Report</p>', A4)

    expect(printToFileAsync).toHaveBeenLastCalledWith({
        html: '<p>Report</p>',
        width: 595,
        height: 842,
        textZoom: 100,
    })
})

it('resolves to the URI of the PDF', async () => {
    expect(await createPrinterService().printPdf('', A4)).toBe(
        'file:///Print/1.pdf',
    )
})
