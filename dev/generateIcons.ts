/** Renders the app's icons to assets/images. */
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Resvg } from '@resvg/resvg-js'

const BACKGROUND = `
    <linearGradient id="background" x2="0" y2="1"><stop stop-color="#3B86F7"/><stop offset="1" stop-color="#1659CC"/></linearGradient>
    <rect width="1024" height="1024" fill="url(#background)"/>`

/** Returns the gauge's arc around a dot. At `scale` 1 it is 720 of 1024 px wide. */
function drawGauge(scale: number): string {
    return `
        <g transform="translate(512 512) scale(${scale}) translate(0 44)" fill="none" stroke="#FFFFFF" stroke-width="92" stroke-linecap="round">
            <path d="M-240 202A314 314 0 1 1 240 202" opacity="0.32"/>
            <path d="M-240 202A314 314 0 0 1 0 -314A314 314 0 0 1 257 -180"/>
            <circle r="170" fill="#FFFFFF" stroke="none" opacity="0.22"/>
            <circle r="92" fill="#FFFFFF" stroke="none"/>
        </g>`
}

// Android masks an adaptive icon to the central 61% of the image.
const ICONS = {
    icon: BACKGROUND + drawGauge(1),
    'adaptive-icon': drawGauge(0.64),
    'monochrome-icon': drawGauge(0.64),
    'splash-icon': drawGauge(0.9),
}

for (const [name, shapes] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`
    writeFileSync(
        join(__dirname, `../assets/images/${name}.png`),
        new Resvg(svg).render().asPng(),
    )
}
