import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import {
    useEffect,
    useEffectEvent,
    useRef,
    useState,
    type CSSProperties,
    type ReactNode,
} from 'react'

/** Limits an A4 canvas to 18 MB. */
const MAX_CANVAS_WIDTH_PX = 1800
/** Supersamples small text on a low-density screen. The browser aliases a larger reduction. */
const MIN_PIXEL_RATIO = 2
/** A relative margin scales with the zoom, which keeps the pinched position under the fingers. */
const MARGIN_PERCENT = 3

interface Props {
    readonly page: PDFPageProxy
    /** 1 fits the page to the viewport's width. */
    readonly zoom: number
    readonly onLoad: () => void
    readonly onError: () => void
}

function PageCanvas({ page, zoom, onLoad, onError }: Props): ReactNode {
    const sheetWidthPx = innerWidth * zoom * (1 - (2 * MARGIN_PERCENT) / 100)
    const canvasWidthPx = Math.min(
        sheetWidthPx * Math.max(devicePixelRatio, MIN_PIXEL_RATIO),
        MAX_CANVAS_WIDTH_PX,
    )
    const scale = canvasWidthPx / page.getViewport({ scale: 1 }).width
    const canvasRef = useRef<HTMLCanvasElement>(null)
    const { width, height } = page.getViewport({ scale })
    const handleLoad = useEffectEvent(onLoad)
    const handleError = useEffectEvent(onError)

    useEffect(() => {
        let isCancelled = false
        const task = page.render({
            canvas: canvasRef.current,
            viewport: page.getViewport({ scale }),
        })
        task.promise.then(
            () => {
                handleLoad()
            },
            () => {
                if (!isCancelled) {
                    handleError()
                }
            },
        )
        return () => {
            isCancelled = true
            task.cancel()
        }
    }, [page, scale])

    // Releases the page's decoded images.
    useEffect(
        () => () => {
            page.cleanup()
        },
        [page],
    )

    return (
        <canvas
            ref={canvasRef}
            width={Math.round(width)}
            height={Math.round(height)}
            style={styles.canvas}
        />
    )
}

/** A sheet of paper in the DOM that holds a canvas only while it is near the viewport. */
export function PdfPage(props: Props): ReactNode {
    const sheetRef = useRef<HTMLDivElement>(null)
    const [isNearViewport, setIsNearViewport] = useState(false)
    const { width, height } = props.page.getViewport({ scale: 1 })

    useEffect(() => {
        const observer = new IntersectionObserver(
            (entries) => {
                setIsNearViewport(entries[entries.length - 1].isIntersecting)
            },
            { scrollMargin: '50% 0px' },
        )
        if (sheetRef.current) {
            observer.observe(sheetRef.current)
        }
        return () => {
            observer.disconnect()
        }
    }, [])

    return (
        <div
            ref={sheetRef}
            data-testid="pdf-page"
            style={{ ...styles.sheet, aspectRatio: width / height }}
        >
            {isNearViewport && <PageCanvas {...props} />}
        </div>
    )
}

const styles = {
    sheet: {
        margin: `0 ${MARGIN_PERCENT}% ${MARGIN_PERCENT}%`,
        overflow: 'hidden',
        borderRadius: 4,
        backgroundColor: 'white',
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.25)',
    },
    canvas: { display: 'block', width: '100%' },
} satisfies Record<string, CSSProperties>
