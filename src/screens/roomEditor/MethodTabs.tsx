import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppDialog } from '../../components/AppDialog'
import { SegmentedControl } from '../../components/SegmentedControl'

export type InputMethod = 'type' | 'walk'

interface Props {
    readonly method: InputMethod
    readonly isWalkInProgress: boolean
    readonly onChange: (method: InputMethod) => void
}

/** Selects typing or walking, and asks before it discards a walk in progress. */
export function MethodTabs({
    method,
    isWalkInProgress,
    onChange,
}: Props): ReactNode {
    const { t } = useTranslation()
    const [isConfirming, setIsConfirming] = useState(false)

    function selectMethod(selectedMethod: InputMethod): void {
        if (selectedMethod === method) {
            return
        }
        if (isWalkInProgress) {
            setIsConfirming(true)
        } else {
            onChange(selectedMethod)
        }
    }

    return (
        <>
            <SegmentedControl
                label={t('editor.method.label')}
                options={[
                    {
                        value: 'type',
                        label: t('editor.method.type'),
                        icon: 'tape-measure',
                    },
                    {
                        value: 'walk',
                        label: t('editor.method.walk'),
                        icon: 'walk',
                    },
                ]}
                value={method}
                onChange={selectMethod}
            />
            {isConfirming && (
                <AppDialog
                    title={t('editor.stopWalk.title')}
                    description={t('editor.stopWalk.description')}
                    confirm={{
                        label: t('editor.stopWalk.confirm'),
                        isDestructive: true,
                        onPress: () => {
                            setIsConfirming(false)
                            onChange('type')
                        },
                    }}
                    dismissLabel={t('editor.stopWalk.cancel')}
                    onDismiss={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </>
    )
}
