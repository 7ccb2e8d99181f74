import { useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomNavigation, Icon } from 'react-native-paper'

const TABS: Record<
    string,
    { icon: string; labelKey: 'scan' | 'rooms' | 'settings' }
> = {
    index: { icon: 'radar', labelKey: 'scan' },
    rooms: { icon: 'floor-plan', labelKey: 'rooms' },
    settings: { icon: 'cog-outline', labelKey: 'settings' },
}

export function TabNavigator(): ReactNode {
    const { t } = useTranslation()
    const getLabel = ({ route }: { route: { name: string } }): string =>
        t(`common.tabs.${TABS[route.name].labelKey}`)

    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <TabContent>{children}</TabContent>}
            tabBar={(tabBar) => (
                <BottomNavigation.Bar
                    navigationState={tabBar.state}
                    safeAreaInsets={tabBar.insets}
                    labelMaxFontSizeMultiplier={1.3}
                    getLabelText={getLabel}
                    getAccessibilityLabel={getLabel}
                    renderIcon={({ route, color }) => (
                        <Icon
                            source={TABS[route.name].icon}
                            size={24}
                            color={color}
                        />
                    )}
                    onTabPress={({ route }) => {
                        tabBar.navigateToTab(route.key)
                    }}
                />
            )}
        >
            {Object.keys(TABS).map((name) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    )
}

interface TabContentProps {
    readonly children: ReactNode
}

/** An inactive tab stays mounted, so it has to be hidden from screen readers. */
function TabContent({ children }: TabContentProps): ReactNode {
    return (
        <View aria-hidden={!useIsFocused()} style={styles.content}>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    content: { flex: 1 },
})
