import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

interface LayoutSize {
    width: number
    height: number
    onLayout: (event: LayoutChangeEvent) => void
}

/** Measures the view that receives `onLayout`. Both dimensions are 0 until its first layout. */
export function useLayoutSize(): LayoutSize {
    const [width, setWidth] = useState(0)
    const [height, setHeight] = useState(0)

    function onLayout({ nativeEvent }: LayoutChangeEvent): void {
        setWidth(nativeEvent.layout.width)
        setHeight(nativeEvent.layout.height)
    }

    return { width, height, onLayout }
}
