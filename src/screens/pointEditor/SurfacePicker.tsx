import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { DropdownButton } from '../../components/DropdownButton'
import { PointBadge } from '../../components/PointBadge'
import { computeWalls } from '../../domain/geometry/walls'
import type { CapturedReading, RoomDetail } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { FLOOR_SURFACE_ID } from './pointForm'

interface Props {
    readonly detail: RoomDetail
    readonly reading: CapturedReading
    readonly surfaceId: string | null
    readonly hint: string
    readonly onChange: (surfaceId: string) => void
}

/** Shows the reading and the wall that it is on, and lets the user choose a wall or the floor without the map. */
export function SurfacePicker({
    detail,
    reading,
    surfaceId,
    hint,
    onChange,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatWallName } = useFormatters()
    const [isOpen, setIsOpen] = useState(false)
    const options = [
        ...computeWalls(detail.corners).map((wall) => ({
            value: wall.start.id,
            label: formatWallName(wall.label),
        })),
        { value: FLOOR_SURFACE_ID, label: formatWallName(null) },
    ]
    const title =
        options.find(({ value }) => value === surfaceId)?.label ??
        t('savePoint.chooseWall')

    return (
        <>
            <DropdownButton
                leading={
                    <PointBadge value={reading.strength} reading={reading} />
                }
                title={title}
                description={hint}
                accessibilityLabel={t('savePoint.surfaceLabel', {
                    strength: reading.strength,
                    surface: title,
                })}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <ChoiceDialog
                    title={t('savePoint.chooseWall')}
                    options={options}
                    value={surfaceId}
                    onChange={onChange}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
