import {
    useEffect,
    useEffectEvent,
    useState,
    type ComponentType,
    type FunctionComponent,
    type ReactNode,
} from 'react'
import { Text, View } from 'react-native'
import type { PdfViewerProps } from '../src/services/pdfViewer'
import { createControl, type Control } from './control'

export type FakePdfViewer = FunctionComponent<PdfViewerProps> & {
    controls: { pdfViewerResponse: Control<'ok' | 'fails' | 'hangs'> }
}

/** Shows the file's URI, and calls `onLoad` when it mounts. */
function UriViewer({ uri, onLoad }: PdfViewerProps): ReactNode {
    const handleLoad = useEffectEvent(onLoad)
    useEffect(() => {
        handleLoad()
    }, [])
    return <Text testID="pdf-viewer">{uri}</Text>
}

/** Wraps `Viewer` so that a control can make it fail, or never load. */
export function createFakePdfViewer(
    Viewer: ComponentType<PdfViewerProps> = UriViewer,
): FakePdfViewer {
    const pdfViewerResponse = createControl(['ok', 'fails', 'hangs'])

    function ControlledViewer(props: PdfViewerProps): ReactNode {
        const [response] = useState(() => pdfViewerResponse.getValue())
        if (response === 'fails') {
            return <UriViewer {...props} onLoad={props.onError} />
        }
        return response === 'ok' ? <Viewer {...props} /> : <View />
    }

    return Object.assign(ControlledViewer, { controls: { pdfViewerResponse } })
}
