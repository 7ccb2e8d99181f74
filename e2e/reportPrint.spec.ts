import { execFileSync } from 'node:child_process'
import { expect, test, type Page } from '@playwright/test'
import { range } from 'd3-array'
import which from 'which'
import { createLocalization } from '../dev/createLocalization'
import { buildRoom } from '../dev/demo/buildRoom'
import { generateRooms } from '../dev/demo/generateRooms'
import { createRegularPolygon } from '../dev/demo/outlines'
import { WALL_PHOTO } from '../dev/demo/wallPhoto'
import { listSnapshotNames, type RoomDetail } from '../src/domain/room'
import { getPaperSize, WEBKIT_PX_PER_PT } from '../src/report/paper'
import { buildReportHtml } from '../src/report/reportHtml'
import { printWithChromium } from './support/printWithChromium'

const A4_ENGLISH = {
    paperSize: getPaperSize('GB'),
    localization: createLocalization(),
}
const FORMATS = {
    'A4 in English': A4_ENGLISH,
    'A4 in German': {
        paperSize: getPaperSize('DE'),
        localization: createLocalization('de', 'in'),
    },
    Letter: {
        paperSize: getPaperSize('US'),
        localization: createLocalization('en', 'in', 'en-US'),
    },
}
const PROSE = 'The old owner moved this socket, so check twice. '

function repeatText(text: string, length: number) {
    return ''.padEnd(length, text)
}

/** Returns a room whose notes, and every seventh point's note, repeat `text` up to their limits. */
function createRoom(pointCount: number, text = PROSE): RoomDetail {
    const [{ room, corners, points }] = generateRooms({
        roomCount: 1,
        pointCount,
        photoCount: 5,
    })
    return {
        room: {
            ...room,
            name: repeatText(text, 60),
            notes: repeatText(text, 2000),
        },
        corners,
        points: points.map((point, index) =>
            index % 7 === 0 ? { ...point, note: repeatText(text, 500) } : point,
        ),
    }
}

function buildHtml(detail: RoomDetail, format = A4_ENGLISH) {
    const photos = listSnapshotNames(detail.points).map((snapshotUri) => ({
        snapshotUri,
        image: WALL_PHOTO,
    }))
    return buildReportHtml(detail, { ...format, date: new Date(), photos })
}

/** Prints the report and returns the text of each page of the PDF. */
async function printPages(page: Page, detail: RoomDetail, format = A4_ENGLISH) {
    const pdf = await printWithChromium(
        page,
        buildHtml(detail, format),
        format.paperSize,
    )
    const text = execFileSync(which.sync('pdftotext'), ['-layout', '-', '-'], {
        input: pdf,
        encoding: 'utf8',
    })
    return text.split('\f').slice(0, -1)
}

/** Lays the report out on a sheet of WebKit's size, and returns the elements that exceed their space. */
async function findOverflows(
    page: Page,
    detail: RoomDetail,
    format: typeof A4_ENGLISH,
) {
    const width = Math.floor(format.paperSize.widthPt * WEBKIT_PX_PER_PT)
    const height = Math.floor(format.paperSize.heightPt * WEBKIT_PX_PER_PT)
    await page.setViewportSize({ width, height })
    await page.setContent(buildHtml(detail, format))
    return page
        .locator('.page, header, main, footer, th, td')
        .evaluateAll((elements) =>
            elements
                .filter(
                    (element) =>
                        element.scrollWidth >
                            Math.min(element.clientWidth, innerWidth) ||
                        element.scrollHeight >
                            Math.min(element.clientHeight, innerHeight),
                )
                .map((element) => element.outerHTML.slice(0, 200)),
        )
}

for (const pointCount of [0, 3, 30, 300]) {
    test.describe(`a report of ${pointCount} points`, () => {
        const detail = createRoom(pointCount)

        for (const [formatName, format] of Object.entries(FORMATS)) {
            test(`prints one sheet with the disclaimer for each page block on ${formatName}`, async ({
                page,
            }) => {
                const pageTexts = await printPages(page, detail, format)

                const [disclaimer] = format.localization
                    .t('report.disclaimer')
                    .split('\n')
                const blockCount = await page.locator('.page').count()
                expect(pageTexts).toEqual(
                    range(blockCount).map(() =>
                        expect.stringContaining(disclaimer),
                    ),
                )
            })
        }

        test('prints every row once', async ({ page }) => {
            const text = (await printPages(page, detail)).join('\n')

            const rows = text
                .split('\n')
                .filter((line) => /µT +(Metal|Wire)/.test(line))
            expect(rows.map((row) => parseInt(row))).toEqual(
                range(1, pointCount + 1),
            )
        })

        test('prints no page that has only the header and the footer', async ({
            page,
        }) => {
            const pageTexts = await printPages(page, detail)

            expect(
                pageTexts.filter((text) =>
                    /points\s+An unmarked area/.test(text),
                ),
            ).toEqual([])
        })
    })
}

test('repeats the table header on each page that has rows', async ({
    page,
}) => {
    const pageTexts = await printPages(page, createRoom(100))

    const tablePages = pageTexts.filter((text) => /µT +Metal/.test(text))
    expect(tablePages.length).toBeGreaterThan(1)
    expect(
        tablePages.filter((text) => !text.includes('From left corner')),
    ).toEqual([])
})

for (const text of [
    '<script>',
    'Küche & Bad',
    'a/b: "c"',
    '🔩',
    '居間の壁',
    '{{count}} $t(x)',
]) {
    test(`prints ${text} literally as name, notes and point note`, async ({
        page,
    }) => {
        const detail = buildRoom({
            id: 'room',
            name: text,
            notes: text,
            points: [{ note: text }],
        })

        const [firstPageText] = await printPages(page, detail)

        expect(firstPageText.split(text)).toHaveLength(4)
    })
}

test('makes no network request', async ({ page }) => {
    const requestUrls: string[] = []
    page.on('request', (request) => requestUrls.push(request.url()))

    await printPages(page, createRoom(3, '<img src="/photo.jpg"> '))

    expect(requestUrls).toEqual([])
})

const LAYOUT_CASES = {
    '300 points': createRoom(300),
    'many line breaks': createRoom(3, 'a\n'),
    'an unbroken word': createRoom(3, 'W'),
    'narrow letters': createRoom(3, 'ilft'),
    capitals: createRoom(3, 'GOOD WOOD '),
    Cyrillic: createRoom(3, 'Щит под обоями '),
    Japanese: createRoom(3, '居間の壁'),
    emoji: createRoom(3, '🔩'),
    'the widest glyphs': createRoom(3, '﷽⸻'),
    '100 long walls': buildRoom({
        id: 'room',
        isApproximate: true,
        outline: createRegularPolygon(100, 79_000),
        points: range(120).map((index) => ({
            wallIndex: 20,
            offsetCm: index * 40.6,
            pointNumber: 9000 + index,
            strength: 100,
        })),
    }),
}

for (const [formatName, format] of Object.entries(FORMATS)) {
    test(`keeps all content inside WebKit's smaller page on ${formatName}`, async ({
        page,
    }) => {
        for (const [caseName, detail] of Object.entries(LAYOUT_CASES)) {
            expect
                .soft(await findOverflows(page, detail, format), caseName)
                .toEqual([])
        }
    })
}
