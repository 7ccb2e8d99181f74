import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import type { SpotDraft } from './useSpotDraft'

interface Props {
    readonly draft: SpotDraft
}

/** Returns to the preview, after a confirmation if that discards spots. */
export function RetakeButton({ draft }: Props): ReactNode {
    const { t } = useTranslation()
    const [isConfirming, setIsConfirming] = useState(false)

    return (
        <>
            <ActionButton
                variant="text"
                icon="camera-retake-outline"
                label={t('camera.retake.action')}
                isDisabled={draft.isBusy}
                onPress={() => {
                    if (draft.spots.length > 0) {
                        setIsConfirming(true)
                    } else {
                        draft.resetDraft()
                    }
                }}
            />
            {isConfirming && (
                <AppDialog
                    title={t('camera.retake.title')}
                    description={t('camera.retake.description', {
                        count: draft.spots.length,
                    })}
                    confirm={{
                        label: t('common.discard.confirm'),
                        isDestructive: true,
                        onPress: () => {
                            setIsConfirming(false)
                            draft.resetDraft()
                        },
                    }}
                    onDismiss={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </>
    )
}
