import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { List } from 'react-native-paper'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import { useAppTheme } from '../../theme/theme'
import packagesByLicense from './licenses.json'

const SECTIONS = Object.entries(packagesByLicense).map(
    ([license, urlsByName]) => ({
        key: license,
        data: Object.entries<string>(urlsByName).map(([name, url]) => ({
            name,
            url,
        })),
    }),
)

/** Lists the production dependencies by licence. `npm run generate:licenses` generates the data. */
export function LicensesScreen(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const openUrl = useOpenUrl()

    return (
        <Screen title={t('settings.licenses')}>
            <SectionList
                stickySectionHeadersEnabled
                sections={SECTIONS}
                initialNumToRender={24}
                keyExtractor={({ name }) => name}
                ListHeaderComponent={
                    <SecondaryText style={styles.summary}>
                        {t('legal.licenses.summary')}
                    </SecondaryText>
                }
                renderSectionHeader={({ section }) => (
                    <List.Subheader
                        role="heading"
                        style={{
                            color: colors.primary,
                            backgroundColor: colors.surfaceContainer,
                        }}
                    >
                        {section.key}
                    </List.Subheader>
                )}
                renderItem={({ item }) => (
                    <List.Item
                        role="link"
                        aria-label={item.name}
                        title={item.name}
                        titleNumberOfLines={4}
                        right={(iconProps) => (
                            <List.Icon {...iconProps} icon="open-in-new" />
                        )}
                        onPress={() => {
                            openUrl(item.url)
                        }}
                    />
                )}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: 16, paddingBottom: 16 },
})
