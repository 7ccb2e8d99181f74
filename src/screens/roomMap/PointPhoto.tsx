import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { useServices } from '../../context/ServicesContext'
import type { ScanPoint } from '../../domain/room'
import { Snapshot } from './Snapshot'

interface Props {
    readonly point: ScanPoint
}

/** The thumbnail of a point's photo, which opens it larger. It renders nothing for a point without a photo. */
export function PointPhoto({ point }: Props): ReactNode {
    const { t } = useTranslation()
    const { files } = useServices()
    const [isEnlarged, setIsEnlarged] = useState(false)
    const { snapshotUri, screenX, screenY, pointNumber } = point
    if (snapshotUri === null || screenX === null || screenY === null) {
        return null
    }
    const uri = files.getUri('snapshots', snapshotUri)
    const spot = { ...point, screenX, screenY }

    return (
        <>
            <TouchableRipple
                borderless
                role="button"
                aria-label={t('map.photo.enlarge')}
                onPress={() => {
                    setIsEnlarged(true)
                }}
                style={styles.thumbnail}
            >
                <Snapshot uri={uri} spot={spot} spotScale={0.5} />
            </TouchableRipple>
            {isEnlarged && (
                <AppDialog
                    title={t('map.point.name', { pointNumber })}
                    dismissLabel={t('common.close')}
                    onDismiss={() => {
                        setIsEnlarged(false)
                    }}
                >
                    <Snapshot uri={uri} spot={spot} />
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    thumbnail: { width: 76, borderRadius: 12 },
})
