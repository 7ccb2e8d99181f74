import type { ReactNode } from 'react'
import { TouchableRipple } from 'react-native-paper'
import { SwitchIndicator } from '../../components/SwitchIndicator'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { SettingsRow, type SettingsRowProps } from './SettingsRow'

interface Props extends SettingsRowProps {
    readonly settingKey: 'soundOn' | 'hapticsOn'
}

export function SwitchRow({ settingKey, ...rowProps }: Props): ReactNode {
    const dispatch = useAppDispatch()
    const isOn = useAppSelector((state) => state.settings[settingKey])
    return (
        <TouchableRipple
            role="switch"
            aria-label={rowProps.title}
            aria-checked={isOn}
            onPress={() => dispatch(updateSettings({ [settingKey]: !isOn }))}
        >
            <SettingsRow {...rowProps}>
                <SwitchIndicator isOn={isOn} />
            </SettingsRow>
        </TouchableRipple>
    )
}
