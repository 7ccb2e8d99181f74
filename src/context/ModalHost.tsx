import {
    createContext,
    useEffect,
    useState,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useRequiredContext } from './useRequiredContext'

type SetModalCount = Dispatch<SetStateAction<number>>

const ModalCountContext = createContext<SetModalCount | null>(null)

interface Props {
    readonly children: ReactNode
}

/** Renders portals above `children`. Paper's `Modal` is not a native window, so it does not confine a screen reader. */
export function ModalHost({ children }: Props): ReactNode {
    const [modalCount, setModalCount] = useState(0)
    const isCovered = modalCount > 0

    return (
        <ModalCountContext value={setModalCount}>
            <Portal.Host>
                <View
                    collapsable={false}
                    accessibilityElementsHidden={isCovered}
                    importantForAccessibility={
                        isCovered ? 'no-hide-descendants' : 'auto'
                    }
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </ModalCountContext>
    )
}

/** Hides the children of `ModalHost` from screen readers while `isVisible` is true. */
export function useRegisterModal(isVisible: boolean): void {
    const setModalCount = useRequiredContext(ModalCountContext)

    useEffect(() => {
        if (!isVisible) {
            return
        }
        setModalCount((count) => count + 1)
        return () => {
            setModalCount((count) => count - 1)
        }
    }, [isVisible, setModalCount])
}

const styles = StyleSheet.create({
    content: { flex: 1 },
})
