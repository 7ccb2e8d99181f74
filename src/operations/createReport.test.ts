import { describe, expect, it } from '@jest/globals'
import { createLocalization } from '../../dev/createLocalization'
import { generateRooms } from '../../dev/demo/generateRooms'
import { createFakeFiles } from '../../dev/files.fake'
import { createFakeImages } from '../../dev/images.fake'
import { createFakePrinter } from '../../dev/printer.fake'
import { createFakeSystem } from '../../dev/system.fake'
import { createReport } from './createReport'

async function createFixture(photoCount = 1) {
    const files = createFakeFiles()
    const services = {
        files,
        images: createFakeImages(files),
        printer: createFakePrinter(files),
        system: createFakeSystem(),
    }
    const [detail] = generateRooms({
        roomCount: 1,
        pointCount: photoCount,
        photoCount,
    })
    for (const { snapshotUri } of detail.points) {
        await files.writeFile('snapshots', String(snapshotUri), 'JPEG')
    }
    const request = {
        detail,
        localization: createLocalization(),
        signal: new AbortController().signal,
    }
    return { services, request }
}

describe('createReport', () => {
    it.each([
        ['de-DE', { widthPt: 595, heightPt: 842 }],
        ['en-US', { widthPt: 612, heightPt: 792 }],
    ] as const)('prints on the paper of %s', async (locale, expectedSize) => {
        const { services, request } = await createFixture()
        services.system.controls.locale.setValue(locale)

        await createReport(services, request)

        expect(services.printer.jobs[0].paperSize).toEqual(expectedSize)
    })

    it('embeds a photo that two points share once', async () => {
        const { services, request } = await createFixture(2)
        request.detail.points[1].snapshotUri =
            request.detail.points[0].snapshotUri

        await createReport(services, request)

        expect(services.printer.jobs[0].html.match(/data:image[^"]*/g)).toEqual(
            ['data:image/jpeg;base64,SlBFRw=='],
        )
    })

    it('prints a placeholder for a missing photo', async () => {
        const { services, request } = await createFixture()
        request.detail.points[0].snapshotUri = 'missing.jpg'

        await createReport(services, request)

        expect(services.printer.jobs[0].html).toContain('Photo unavailable')
    })

    it.each([
        [20, 960],
        [80, 480],
        [200, 320],
    ])('downscales %d photos to %d px', async (photoCount, maxSizePx) => {
        const { services, request } = await createFixture(photoCount)

        await createReport(services, request)

        expect(services.images.requests[0]).toEqual({ maxSizePx, quality: 0.7 })
    })

    it('leaves only the report in the temporary directory', async () => {
        const { services, request } = await createFixture()

        const { fileName } = await createReport(services, request)

        expect(await services.files.listFileNames('temporary')).toEqual([
            fileName,
        ])
    })

    it('prints nothing after an abort', async () => {
        const { services, request } = await createFixture()

        await expect(
            createReport(services, { ...request, signal: AbortSignal.abort() }),
        ).rejects.toMatchObject({ name: 'AbortError' })

        expect(services.printer.jobs).toEqual([])
    })
})
