import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { toggleMute } from '../store/sessionSlice'
import { useAppTheme } from '../theme/theme'
import { IconAction } from './IconAction'

interface Props {
    /** Gives the button a background, for use beside other buttons. */
    readonly isTonal?: boolean
}

/** Silences sound and vibration until the app restarts, without changing Settings. */
export function MuteButton({ isTonal }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dispatch = useAppDispatch()
    const isMuted = useAppSelector((state) => state.session.isMuted)
    const tonalColors = {
        iconColor: colors.onSecondaryContainer,
        containerColor: colors.secondaryContainer,
    }
    const mutedColors = {
        iconColor: colors.onErrorContainer,
        containerColor: colors.errorContainer,
    }

    return (
        <IconAction
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={t(isMuted ? 'scan.unmute' : 'scan.mute')}
            onPress={() => dispatch(toggleMute())}
            {...(isTonal && tonalColors)}
            {...(isMuted && mutedColors)}
        />
    )
}
