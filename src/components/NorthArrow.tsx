import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { G, Path } from 'react-native-svg'
import type { CanvasPosition } from '../domain/geometry/canvasLayout'
import { NORTH_ARROW_PATH } from '../domain/geometry/planLayout'
import { useAppTheme } from '../theme/theme'
import { CanvasText } from './CanvasText'

/** An arrow inside an `Svg`, below a letter that is centred on `x`, `y`. */
export function NorthArrow({ x, y }: Readonly<CanvasPosition>): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    return (
        <G transform={`translate(${x} ${y})`}>
            <CanvasText isBold>{t('map.northLetter')}</CanvasText>
            <Path d={NORTH_ARROW_PATH} fill={colors.primary} />
        </G>
    )
}
