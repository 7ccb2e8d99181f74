import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { InlineMessage } from '../../components/InlineMessage'
import { useServices } from '../../context/ServicesContext'
import { computeInteriorAngleDeg } from '../../domain/geometry/outline'
import { MAX_CORNER_COUNT } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { createWallDraft, formatAngleValue } from './roomDraft'
import type { FormFields } from './useFormFields'
import type { DraftEditor } from './useRoomDraft'
import { WallRow } from './WallRow'

interface Props {
    readonly editor: DraftEditor
    readonly fields: FormFields
}

/** One row for each wall, and the buttons that add one. */
export function WallList({ editor, fields }: Props): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices()
    const formatters = useFormatters()
    const [insertedWallId, setInsertedWallId] = useState<string>()
    const rows = editor.draft.outline.walls
    const { walls } = editor.evaluation
    const wallNames = walls.map(({ label }) => formatters.formatWallName(label))
    const lastIndex = rows.length - 1
    const lastAngleText = formatAngleValue(
        computeInteriorAngleDeg(
            walls[lastIndex],
            walls[rows.length % walls.length],
        ),
        formatters,
    )
    const activeIndex = rows.findIndex(({ id }) =>
        fields.activeFieldId?.endsWith(`:${id}`),
    )
    const canAdd = rows.length < MAX_CORNER_COUNT

    function insertWall(index: number): void {
        const wall = createWallDraft(system.createId())
        editor.dispatchDraft({ type: 'insertWall', index, wall })
        setInsertedWallId(wall.id)
    }

    return (
        <>
            {rows.map((row, index) => (
                <WallRow
                    key={row.id}
                    wall={row}
                    wallName={wallNames[index]}
                    nextWallId={rows.at(index + 1)?.id}
                    derivedAngleText={
                        index === lastIndex ? lastAngleText : undefined
                    }
                    lengthError={fields.getErrorMessage(`length:${row.id}`)}
                    angleError={fields.getErrorMessage(`angle:${row.id}`)}
                    autoFocus={row.id === insertedWallId}
                    canDelete={rows.length > 1}
                    dispatchDraft={editor.dispatchDraft}
                    deleteWall={editor.deleteWall}
                    getFocusProps={fields.getFocusProps}
                    focusField={fields.focusField}
                />
            ))}
            {canAdd ? (
                <ActionButton
                    variant="tonal"
                    icon="plus"
                    label={t('editor.addWall')}
                    style={styles.addButton}
                    onPress={() => {
                        insertWall(rows.length)
                    }}
                />
            ) : (
                <InlineMessage
                    tone="info"
                    text={t('editor.status.tooManyCorners.description', {
                        maxCornerCount: MAX_CORNER_COUNT,
                    })}
                />
            )}
            {canAdd && activeIndex >= 0 && activeIndex < lastIndex && (
                <ActionButton
                    variant="text"
                    icon="table-row-plus-after"
                    label={t('editor.insertWall', {
                        wallName: wallNames[activeIndex],
                    })}
                    onPress={() => {
                        insertWall(activeIndex + 1)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    addButton: { marginTop: 8 },
})
