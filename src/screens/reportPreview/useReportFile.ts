import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { RoomDetail } from '../../domain/room'
import { useLocalization } from '../../hooks/useLocalization'
import { createReport } from '../../operations/createReport'
import type { SharedFile } from '../../services/sharing'

interface ReportFile {
    /** Null until the report has been created. */
    file: SharedFile | null
    hasFailed: boolean
    retryCreation: () => void
}

/** Creates the room's PDF report on mount, and abandons it on unmount. */
export function useReportFile(detail: RoomDetail): ReportFile {
    const services = useServices()
    const localization = useLocalization()
    const [file, setFile] = useState<SharedFile | null>(null)
    const [hasFailed, setHasFailed] = useState(false)
    const requestReport = useEffectEvent((signal: AbortSignal) =>
        createReport(services, { detail, localization, signal }),
    )

    useEffect(() => {
        if (hasFailed) {
            return
        }
        const controller = new AbortController()
        requestReport(controller.signal).then(setFile, () => {
            if (!controller.signal.aborted) {
                setHasFailed(true)
            }
        })
        return () => {
            controller.abort()
        }
    }, [hasFailed])

    return {
        file,
        hasFailed,
        retryCreation: () => {
            setHasFailed(false)
        },
    }
}
