import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FigureRow } from '../../components/FigureRow'
import { useFormatters } from '../../hooks/useFormatters'
import type { ScanReadout } from '../../operations/scanSession'
import { useAppSelector } from '../../store/hooks'

interface Props {
    readonly readout: ScanReadout | null
}

export function ScanFigures({ readout }: Props): ReactNode {
    const { t } = useTranslation()
    const { formatMicrotesla } = useFormatters()
    const mode = useAppSelector((state) => state.settings.mode)
    const baselineUt = useAppSelector(
        (state) => state.calibration.current?.baselineMag,
    )

    function formatFigure(valueUt: number | undefined): string {
        return valueUt === undefined ? '–' : formatMicrotesla(valueUt)
    }

    return (
        <FigureRow
            figures={[
                {
                    label: t('scan.field'),
                    value: formatFigure(readout?.reading.smoothedUt),
                },
                {
                    label: t(mode === 'wire' ? 'scan.pulsing' : 'scan.change'),
                    value: formatFigure(readout?.live.deltaUt),
                },
                {
                    label: t('scan.background'),
                    value: formatFigure(baselineUt),
                },
            ]}
        />
    )
}
