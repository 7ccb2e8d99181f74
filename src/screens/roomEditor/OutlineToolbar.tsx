import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { findNearestSide } from '../../domain/geometry/wallLabel'
import type { DraftEditor } from './useRoomDraft'

interface Props {
    readonly editor: DraftEditor
}

/** The presets and the direction of the first wall. */
export function OutlineToolbar({ editor }: Props): ReactNode {
    const { t } = useTranslation()
    const firstSide = findNearestSide(editor.draft.outline.firstWallBearingDeg)

    return (
        <View style={styles.toolbar}>
            <ActionButton
                variant="text"
                icon="rectangle-outline"
                label={t('editor.presets.rectangle')}
                accessibilityHint={t('editor.presets.hint')}
                style={styles.button}
                onPress={() => {
                    editor.applyPreset('rectangle')
                }}
            />
            <ActionButton
                variant="text"
                icon="ruler-square"
                label={t('editor.presets.lShape')}
                accessibilityHint={t('editor.presets.hint')}
                style={styles.button}
                onPress={() => {
                    editor.applyPreset('lShape')
                }}
            />
            <ActionButton
                variant="text"
                icon="rotate-right"
                label={t('editor.firstWall', {
                    side: t(`measure.sides.${firstSide}`),
                })}
                accessibilityHint={t('editor.firstWallHint')}
                style={styles.button}
                onPress={() => {
                    editor.dispatchDraft({ type: 'rotateOutline' })
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginHorizontal: -4,
    },
    button: { paddingHorizontal: 8 },
})
