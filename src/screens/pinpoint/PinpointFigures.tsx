import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { FigureRow } from '../../components/FigureRow'
import { Panel } from '../../components/Panel'
import { SignalGraph } from '../../components/SignalGraph'
import type { PinpointState } from '../../domain/signal/pinpoint/pinpointTracker'
import { useFormatters } from '../../hooks/useFormatters'
import type { Scanner } from '../../hooks/useScanner'
import { useAppTheme } from '../../theme/theme'

const MIN_GRAPH_RANGE_UT = 3
/** The graph's height as a fraction of the window's. */
const GRAPH_HEIGHT_RATIO = 0.1
const MISSING_VALUE = '–'

interface Props {
    readonly state: PinpointState
    readonly trace: Scanner['trace']
}

export function PinpointFigures({
    state: { phase, changeUt, peaks },
    trace,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { formatMicrotesla } = useFormatters()
    const { height } = useWindowDimensions()
    const lastPeak = peaks.at(-1)

    return (
        <Panel style={styles.panel}>
            <FigureRow
                figures={[
                    {
                        label: t('scan.change'),
                        value:
                            phase === 'zeroing'
                                ? MISSING_VALUE
                                : formatMicrotesla(changeUt),
                    },
                    {
                        label: t('pinpoint.lastPeak'),
                        value: lastPeak
                            ? formatMicrotesla(lastPeak.deltaUt)
                            : MISSING_VALUE,
                    },
                    {
                        label: t('pinpoint.peakCount'),
                        value: String(peaks.length),
                    },
                ]}
            />
            <SignalGraph
                trace={trace}
                minRange={MIN_GRAPH_RANGE_UT}
                colorStops={[0, 1].map((offset) => ({
                    offset,
                    color: colors.primary,
                }))}
                markerTimestampsMs={peaks.map(({ timestampMs }) => timestampMs)}
                style={[
                    styles.graph,
                    {
                        height: Math.round(height * GRAPH_HEIGHT_RATIO),
                        borderColor: colors.outlineVariant,
                    },
                ]}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    graph: { borderBottomWidth: StyleSheet.hairlineWidth },
    panel: { paddingVertical: 12 },
})
