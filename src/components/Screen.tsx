import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLayoutSize } from '../hooks/useLayoutSize'
import { useAppTheme } from '../theme/theme'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

/** The space below a focused field, which keeps its error message above the keyboard. */
const FIELD_CLEARANCE = 56

interface Props extends ScreenHeaderProps {
    /** Replaces the default header; null shows none. */
    readonly header?: ReactNode
    /** A tab has no back button, and the tab bar covers its bottom inset. */
    readonly isTab?: boolean
    /** Scrolls the content, with 16 pt margins and gaps, and keeps a focused field visible. */
    readonly isScrollable?: boolean
    /** Lets the content reach the bottom edge, for a screen that ends in a `BottomPanel`. */
    readonly isEdgeToEdge?: boolean
    /** The main actions, which stay at the bottom and above the keyboard. */
    readonly footer?: ReactNode
    readonly contentStyle?: StyleProp<ViewStyle>
    readonly children: ReactNode
}

export function Screen({
    title,
    navigation,
    actions,
    header,
    isTab,
    isScrollable,
    isEdgeToEdge,
    footer,
    contentStyle,
    children,
}: Props): ReactNode {
    const backgroundColor = useAppTheme().colors.background
    const insets = useSafeAreaInsets()
    const footerSize = useLayoutSize()
    const paddingBottom = isTab || isEdgeToEdge ? 0 : insets.bottom

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor, paddingTop: insets.top, paddingBottom },
            ]}
        >
            <View style={styles.column}>
                {header === undefined ? (
                    <ScreenHeader
                        title={title}
                        navigation={isTab ? 'none' : navigation}
                        actions={actions}
                    />
                ) : (
                    header
                )}
                {isScrollable ? (
                    <KeyboardAwareScrollView
                        bottomOffset={footerSize.height + FIELD_CLEARANCE}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.scrollContent,
                            contentStyle,
                        ]}
                    >
                        {children}
                    </KeyboardAwareScrollView>
                ) : (
                    <View style={[styles.fill, contentStyle]}>{children}</View>
                )}
                {footer ? (
                    <KeyboardStickyView
                        offset={{ opened: paddingBottom }}
                        onLayout={footerSize.onLayout}
                        style={[styles.footer, { backgroundColor }]}
                    >
                        {footer}
                    </KeyboardStickyView>
                ) : null}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, width: '100%', maxWidth: 600, alignSelf: 'center' },
    scrollContent: {
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: 16,
        paddingBottom: 16,
    },
    footer: { gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
})
