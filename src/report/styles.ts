import type { PaperSize } from '../services/printer'
import { DEFAULT_PALETTES } from '../theme/palettes'
import { SIGNAL_COLORS } from '../theme/signalColors'
import type { Markup } from './html'
import { computePageHeightPx, PAGE_WIDTH_PX } from './paper'

export const COLORS = { ...DEFAULT_PALETTES.light, ...SIGNAL_COLORS.light }

/** Returns the report's CSS. The heights that pagination relies on are inline styles. */
export function createStyleSheet(paperSize: PaperSize): Markup {
    const pageHeightPx = computePageHeightPx(paperSize)
    // A percentage padding refers to the width, so this centres the page at either platform's resolution.
    const topMargin = `calc((100% * ${paperSize.heightPt} / ${paperSize.widthPt} - ${pageHeightPx}px) / 2)`

    const source = `
@page { margin: 0; }
* { margin: 0; box-sizing: border-box; }
.page {
    box-sizing: content-box;
    width: ${PAGE_WIDTH_PX}px;
    height: ${pageHeightPx}px;
    margin: 0 auto;
    padding-top: ${topMargin};
    color: ${COLORS.onSurface};
    font: 10.5px/15px 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    white-space: nowrap;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
}
.page + .page { page-break-before: always; }
header, footer, .heading { display: flex; justify-content: space-between; }
header { border-bottom: 2px solid ${COLORS.primary}; }
footer { align-items: flex-end; border-top: 1px solid ${COLORS.outline}; font-size: 10px; line-height: 14px; }
.disclaimer { white-space: pre; }
.brand { color: ${COLORS.primary}; font-size: 15px; line-height: 30px; font-weight: bold; }
.heading { align-items: baseline; padding-top: 20px; }
h2 { font-size: 15px; }
.muted { color: ${COLORS.onSurfaceVariant}; }
svg, img { display: block; }
.legend, .labelled-icon { display: flex; align-items: center; }
.legend { justify-content: center; gap: 18px; }
.labelled-icon { gap: 4px; }
.finding { display: flex; gap: 8px; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0 0 0 8px; text-align: left; }
th { background: ${COLORS.surfaceContainer}; }
.point-row td { border-top: 1px solid ${COLORS.outlineVariant}; }
.detail-row td { vertical-align: top; }
.photo-row { display: flex; justify-content: space-between; }
figure { position: relative; }
figure > svg { position: absolute; top: 0; left: 0; overflow: visible; }
figcaption { padding-top: 6px; font-weight: bold; }
.missing-photo { display: flex; align-items: center; justify-content: center; border: 1px dashed ${COLORS.outline}; }
`
    return { source }
}
