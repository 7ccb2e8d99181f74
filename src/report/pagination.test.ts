import { describe, expect, it } from '@jest/globals'
import { html } from './html'
import { paginateSections, type Section } from './pagination'

function createSection(title: string, heightsPx: number[]): Section {
    return {
        blocks: heightsPx.map((heightPx) => ({
            heightPx,
            markup: html`[${heightPx}]`,
        })),
        headerHeightPx: 10,
        render: (content) => html`${title}${content}`,
    }
}

function renderPages(...sections: Section[]) {
    return paginateSections(sections, 100).map((page) => html`${page}`.source)
}

describe('paginateSections', () => {
    it('fills a page exactly', () => {
        expect(
            renderPages(createSection('A', [40]), createSection('B', [40])),
        ).toEqual(['A[40]B[40]'])
    })

    it('repeats the header on the next page', () => {
        expect(renderPages(createSection('A', [50, 41]))).toEqual([
            'A[50]',
            'A[41]',
        ])
    })

    it('moves a header to the page of its first block', () => {
        expect(
            renderPages(createSection('A', [40]), createSection('B', [41])),
        ).toEqual(['A[40]', 'B[41]'])
    })

    it('omits a section without blocks', () => {
        expect(
            renderPages(createSection('A', []), createSection('B', [40])),
        ).toEqual(['B[40]'])
    })
})
