import { pdf as createPdf } from 'tinypdf'
import type { FileService } from '../../src/services/files'
import type { PaperSize } from '../../src/services/printer'
import {
    createFakePrinter,
    type FakePrinter,
    type RenderPdf,
} from '../printer.fake'

const CSS_PX_PER_PT = 96 / 72
const RASTER_SCALE = 2

/** Draws `content` on one sheet through an SVG `foreignObject` and returns it as a JPEG. */
async function rasterizeSheet(
    content: Element[],
    { widthPt, heightPt }: PaperSize,
): Promise<Uint8Array> {
    const width = widthPt * CSS_PX_PER_PT
    const height = heightPt * CSS_PX_PER_PT
    const xml = content
        .map((element) => new XMLSerializer().serializeToString(element))
        .join('')
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="white"/>
        <foreignObject width="100%" height="100%">${xml}</foreignObject>
    </svg>`
    const image = new Image()
    image.src = `data:image/svg+xml,${encodeURIComponent(svg.toWellFormed())}`
    await image.decode()

    const canvas = new OffscreenCanvas(
        width * RASTER_SCALE,
        height * RASTER_SCALE,
    )
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
    const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: 0.85,
    })
    return new Uint8Array(await blob.arrayBuffer())
}

const renderPdf: RenderPdf = async ({ html, paperSize }) => {
    const { widthPt: width, heightPt: height } = paperSize
    const report = new DOMParser().parseFromString(html, 'text/html')
    const styleSheets = [...report.querySelectorAll('style')]
    const pdf = createPdf()
    for (const page of report.body.children) {
        const jpeg = await rasterizeSheet([...styleSheets, page], paperSize)
        pdf.page(width, height, (sheet) => {
            sheet.image(jpeg, 0, 0, width, height)
        })
    }
    return pdf.build()
}

/** A page script cannot print to a file, so this printer makes a PDF of one image per page block. */
export function createBrowserPrinter(files: FileService): FakePrinter {
    return createFakePrinter(files, renderPdf)
}
