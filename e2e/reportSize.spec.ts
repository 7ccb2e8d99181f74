import { expect, test, type Page } from '@playwright/test'
import { createLocalization } from '../dev/createLocalization'
import { generateRooms } from '../dev/demo/generateRooms'
import { createFakeFiles } from '../dev/files.fake'
import { createFakePrinter } from '../dev/printer.fake'
import { createFakeSystem } from '../dev/system.fake'
import { createReport } from '../src/operations/createReport'
import type { FileService } from '../src/services/files'
import type { ImageService, JpegOptions } from '../src/services/images'
import { printWithChromium } from './support/printWithChromium'

/** Returns a 1200 x 1600 px image of coarse plaster, which compresses worse than a painted wall. */
function createPlasterUri(seed: number) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
        <filter id="plaster">
            <feTurbulence type="fractalNoise" baseFrequency="0.04" numOctaves="5" seed="${seed}"/>
            <feDiffuseLighting surfaceScale="5" lighting-color="wheat"><feDistantLight elevation="35"/></feDiffuseLighting>
        </filter>
        <rect width="100%" height="100%" filter="url(#plaster)"/>
    </svg>`
    return `data:image/svg+xml,${encodeURIComponent(svg)}`
}

async function encodeJpeg(page: Page, sourceUri: string, options: JpegOptions) {
    const { base64, ...size } = await page.evaluate(
        async ({ uri, maxSizePx, quality }) => {
            const image = Object.assign(new Image(), { src: uri })
            await image.decode()
            const scale = maxSizePx / Math.max(image.width, image.height)
            const [width, height] = [image.width * scale, image.height * scale]
            const canvas = Object.assign(document.createElement('canvas'), {
                width,
                height,
            })
            canvas.getContext('2d')?.drawImage(image, 0, 0, width, height)
            return {
                width,
                height,
                base64: canvas.toDataURL('image/jpeg', quality).split(',')[1],
            }
        },
        { uri: sourceUri, ...options },
    )
    return { ...size, bytes: Buffer.from(base64, 'base64') }
}

function createChromiumImages(page: Page, files: FileService): ImageService {
    return {
        createJpeg: async (sourceUri, options) => {
            const dataUri = `data:image/jpeg;base64,${await files.readBase64(sourceUri)}`
            const { bytes, ...size } = await encodeJpeg(page, dataUri, options)
            return {
                ...size,
                uri: await files.writeFile('temporary', 'image.jpg', bytes),
            }
        },
    }
}

test('keeps a report with 20 camera photos under 8 MB', async ({ page }) => {
    const files = createFakeFiles()
    const [detail] = generateRooms({
        roomCount: 1,
        pointCount: 30,
        photoCount: 20,
    })
    let photoByteCount = 0
    for (const { snapshotUri, pointNumber } of detail.points.slice(0, 20)) {
        const { bytes } = await encodeJpeg(
            page,
            createPlasterUri(pointNumber),
            { maxSizePx: 1600, quality: 0.8 },
        )
        await files.writeFile('snapshots', String(snapshotUri), bytes)
        photoByteCount += bytes.length
    }
    const services = {
        files,
        images: createChromiumImages(page, files),
        printer: createFakePrinter(files, ({ html, paperSize }) =>
            printWithChromium(page, html, paperSize),
        ),
        system: createFakeSystem(),
    }

    const { uri } = await createReport(services, {
        detail,
        localization: createLocalization(),
        signal: new AbortController().signal,
    })

    const pdfByteCount = files.getBytes(uri).length
    console.log({ photoByteCount, pdfByteCount })
    await expect(page.locator('img')).toHaveCount(20)
    expect(pdfByteCount).toBeLessThan(8_000_000)
})
