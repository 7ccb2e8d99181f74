import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { clampValue } from '../../domain/clampValue'
import type { Unsubscribe } from '../unsubscribe'

const MAX_ZOOM = 4
const TOUCH_EVENT_TYPES = ['touchstart', 'touchmove', 'touchend', 'touchcancel']

/**
 * Lets a pinch on `scroller` scale the width of its `content` around the fingers.
 * Expo's WebView does not enable Android's built-in zoom.
 */
export function enablePinchZoom(
    scroller: HTMLElement,
    content: HTMLElement,
    onZoomEnd: (zoom: number) => void,
): Unsubscribe {
    const controller = new AbortController()
    const { signal } = controller
    let zoom = 1

    function scaleContent(
        [clientX, clientY]: [number, number],
        previousDistance: number,
        distance: number,
        deltaX: number,
        deltaY: number,
    ): void {
        const previousZoom = zoom
        zoom = clampValue((zoom * distance) / previousDistance, 1, MAX_ZOOM)
        const growth = zoom / previousZoom - 1
        const { left, top } = content.getBoundingClientRect()
        const { scrollLeft, scrollTop } = scroller
        content.style.width = `${zoom * 100}%`
        scroller.scrollTo(
            scrollLeft + (clientX - left) * growth - deltaX,
            scrollTop + (clientY - top) * growth - deltaY,
        )
    }

    // TouchManager consumes some touch events, and react-native-web warns if it receives only the rest.
    for (const type of TOUCH_EVENT_TYPES) {
        scroller.addEventListener(
            type,
            (event) => {
                event.stopPropagation()
            },
            { passive: true, signal },
        )
    }
    const touchManager = new TouchManager({
        container: scroller,
        signal,
        onPinching: scaleContent,
        onPanning: (deltaX: number, deltaY: number) => {
            scroller.scrollBy(-deltaX, -deltaY)
        },
        onPinchEnd: () => {
            onZoomEnd(zoom)
        },
    })
    return () => {
        touchManager.destroy()
        controller.abort()
    }
}
