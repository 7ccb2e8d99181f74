import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SegmentedControl } from '../../components/SegmentedControl'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'

export function ModeSelector(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const selectedMode = useAppSelector((state) => state.settings.mode)

    return (
        <SegmentedControl
            label={t('scan.mode')}
            options={[
                {
                    value: 'metal',
                    label: t('scan.modes.metal'),
                    icon: 'magnet',
                },
                { value: 'wire', label: t('scan.modes.wire'), icon: 'flash' },
            ]}
            value={selectedMode}
            onChange={(mode) => dispatch(updateSettings({ mode }))}
        />
    )
}
