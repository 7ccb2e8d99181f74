import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import {
    useEffect,
    useEffectEvent,
    useRef,
    useState,
    type CSSProperties,
    type ReactNode,
} from 'react'

/** Canvas pixels per PDF point. Small print stays sharp when zoomed, at 18 MB per A4 canvas. */
const RENDER_SCALE = 3

interface Props {
    readonly page: PDFPageProxy
    readonly onLoad: () => void
    readonly onError: () => void
}

function PageCanvas({ page, onLoad, onError }: Props): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null)
    const { width, height } = page.getViewport({ scale: RENDER_SCALE })
    const handleLoad = useEffectEvent(onLoad)
    const handleError = useEffectEvent(onError)

    useEffect(() => {
        let isCancelled = false
        const task = page.render({
            canvas: canvasRef.current,
            viewport: page.getViewport({ scale: RENDER_SCALE }),
        })
        task.promise.then(
            () => {
                handleLoad()
            },
            () => {
                if (!isCancelled) handleError()
            },
        )
        return () => {
            isCancelled = true
            task.cancel()
            page.cleanup()
        }
    }, [page])

    return (
        <canvas
            ref={canvasRef}
            width={Math.floor(width)}
            height={Math.floor(height)}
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
            { rootMargin: '50% 0px' },
        )
        if (sheetRef.current) observer.observe(sheetRef.current)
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
        marginBottom: 12,
        overflow: 'hidden',
        borderRadius: 4,
        backgroundColor: 'white',
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.25)',
    },
    canvas: { display: 'block', width: '100%' },
} satisfies Record<string, CSSProperties>
