import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { Settings } from '../../domain/settings'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { SettingsRow, type SettingsRowProps } from './SettingsRow'

const SEGMENT_WIDTH = 60

interface Props<Key extends 'sensitivity' | 'units'> extends SettingsRowProps {
    readonly settingKey: Key
    readonly options: readonly { value: Settings[Key]; label: string }[]
}

export function ChoiceRow<Key extends 'sensitivity' | 'units'>({
    settingKey,
    options,
    ...rowProps
}: Props<Key>): ReactNode {
    const dispatch = useAppDispatch()
    const value = useAppSelector((state) => state.settings[settingKey])
    const { fontScale } = useWindowDimensions()
    return (
        <SettingsRow canWrap {...rowProps}>
            <SegmentedControl
                label={rowProps.title}
                options={options}
                value={value}
                onChange={(option) =>
                    dispatch(updateSettings({ [settingKey]: option }))
                }
                style={{
                    width: options.length * SEGMENT_WIDTH * fontScale,
                    maxWidth: '100%',
                    flexGrow: 1,
                }}
            />
        </SettingsRow>
    )
}
