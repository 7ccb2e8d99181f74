import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-svg'
import { LABEL_FONT_SIZE } from '../domain/geometry/dimensionLayout'
import { useAppTheme } from '../theme/theme'
import { FONT_FAMILIES } from '../theme/typography'

/** Half of Inter's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36

interface Props extends Readonly<Pick<TextProps, 'fill' | 'textAnchor'>> {
    readonly x?: number
    readonly y?: number
    readonly rotationDeg?: number
    readonly fontSize?: number
    readonly isBold?: boolean
    readonly children: string | number
}

/** SVG text that is anchored at `x`, centred vertically on `y` and rotated around that position. */
export function CanvasText({
    x = 0,
    y = 0,
    rotationDeg = 0,
    fontSize = LABEL_FONT_SIZE,
    isBold,
    ...textProps
}: Props): ReactNode {
    const { colors } = useAppTheme()
    return (
        <Text
            transform={`translate(${x} ${y}) rotate(${rotationDeg})`}
            dy={fontSize * BASELINE_OFFSET}
            fontFamily={FONT_FAMILIES[isBold ? 'semiBold' : 'regular']}
            fontSize={fontSize}
            textAnchor="middle"
            fill={colors.onSurfaceVariant}
            {...textProps}
        />
    )
}
