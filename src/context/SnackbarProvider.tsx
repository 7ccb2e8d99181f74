import { createContext, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useRequiredContext } from './useRequiredContext'

const DURATION_MS = 5000
/** Above the tab bar, the disclaimer and the main actions. */
const DEFAULT_BOTTOM_OFFSET = 172

interface SnackbarAction {
    label: string
    onPress: () => void
}

interface SnackbarState {
    /** Increases with each message, which restarts the timer. */
    messageId: number
    text: string
    action?: SnackbarAction
    bottomOffset?: number
}

type ShowSnackbar = (
    text: string,
    action?: SnackbarAction,
    bottomOffset?: number,
) => void

const SnackbarContext = createContext<ShowSnackbar | null>(null)

/** Returns a function that shows a message, which stays visible across navigation. */
export function useSnackbar(): ShowSnackbar {
    return useRequiredContext(SnackbarContext)
}

interface Props {
    readonly children: ReactNode
}

export function SnackbarProvider({ children }: Props): ReactNode {
    const [state, setState] = useState<SnackbarState>({
        messageId: 0,
        text: '',
    })
    const [isVisible, setIsVisible] = useState(false)

    const showSnackbar: ShowSnackbar = (text, action, bottomOffset) => {
        setState(({ messageId }) => ({
            messageId: messageId + 1,
            text,
            action,
            bottomOffset,
        }))
        setIsVisible(true)
        // Paper marks the snackbar as a live region, which VoiceOver does not support.
        AccessibilityInfo.announceForAccessibility(text)
    }

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            <Snackbar
                key={state.messageId}
                visible={isVisible}
                duration={DURATION_MS}
                action={state.action}
                onDismiss={() => {
                    setIsVisible(false)
                }}
                wrapperStyle={{
                    bottom: state.bottomOffset ?? DEFAULT_BOTTOM_OFFSET,
                }}
                style={styles.snackbar}
            >
                {state.text}
            </Snackbar>
        </SnackbarContext>
    )
}

const styles = StyleSheet.create({
    snackbar: { marginHorizontal: 16, borderRadius: 12 },
})
