import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Searchbar } from 'react-native-paper'
import { useBackButton } from '../../hooks/useBackButton'

interface Props {
    readonly query: string
    /** Receives null when the user closes the search. */
    readonly onChange: (query: string | null) => void
}

export function SearchHeader({ query, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const closeSearch = (): void => {
        onChange(null)
    }
    useBackButton(closeSearch)

    return (
        <Searchbar
            autoFocus
            autoCorrect={false}
            value={query}
            onChangeText={onChange}
            placeholder={t('rooms.search.label')}
            aria-label={t('rooms.search.label')}
            icon="arrow-left"
            onIconPress={closeSearch}
            searchAccessibilityLabel={t('rooms.search.close')}
            clearAccessibilityLabel={t('rooms.search.erase')}
            style={styles.searchbar}
        />
    )
}

const styles = StyleSheet.create({
    searchbar: { marginHorizontal: 16, marginVertical: 8 },
})
