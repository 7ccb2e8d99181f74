import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { FAB } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { QueryFallback } from '../../components/QueryFallback'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
import { usePremiumGate } from '../../context/PremiumProvider'
import { matchesSearchQuery } from '../../domain/roomSearch'
import { useListRoomsQuery } from '../../store/roomsApi'
import { RoomList } from './RoomList'
import { SearchHeader } from './SearchHeader'

export function RoomsScreen(): ReactNode {
    const { t } = useTranslation()
    const { data: summaries = [] } = useListRoomsQuery(undefined)
    // Null while the search field is closed.
    const [query, setQuery] = useState<string | null>(null)

    return (
        <Screen
            isTab
            title={t('common.tabs.rooms')}
            header={
                query === null ? undefined : (
                    <SearchHeader query={query} onChange={setQuery} />
                )
            }
            actions={
                summaries.length > 0 && (
                    <IconAction
                        icon="magnify"
                        label={t('rooms.search.label')}
                        onPress={() => {
                            setQuery('')
                        }}
                    />
                )
            }
        >
            <KeyboardAvoidingView
                automaticOffset
                behavior="padding"
                style={styles.fill}
            >
                <RoomsContent
                    query={query ?? ''}
                    onResetQuery={() => {
                        setQuery(null)
                    }}
                />
            </KeyboardAvoidingView>
        </Screen>
    )
}

interface RoomsContentProps {
    readonly query: string
    readonly onResetQuery: () => void
}

function RoomsContent({ query, onResetQuery }: RoomsContentProps): ReactNode {
    const { t } = useTranslation()
    const { isPremium, openPremiumRoute } = usePremiumGate()
    const roomsQuery = useListRoomsQuery(undefined)
    const summaries = roomsQuery.data

    function openNewRoom(): void {
        openPremiumRoute('/room/new')
    }

    if (roomsQuery.isError || summaries === undefined) {
        return <QueryFallback query={roomsQuery} />
    }
    if (summaries.length === 0) {
        return (
            <StatusMessage
                icon="floor-plan"
                title={t('rooms.empty.title')}
                description={t('rooms.empty.description')}
            >
                <ActionButton
                    icon="plus"
                    isLocked={!isPremium}
                    label={t('rooms.newRoom')}
                    onPress={openNewRoom}
                />
            </StatusMessage>
        )
    }

    const matches = summaries.filter(({ room }) =>
        matchesSearchQuery(room, query),
    )
    if (matches.length === 0) {
        return (
            <StatusMessage
                icon="magnify"
                title={t('rooms.search.emptyTitle')}
                description={t('rooms.search.emptyDescription', {
                    query: query.trim(),
                })}
            >
                <ActionButton
                    variant="tonal"
                    label={t('rooms.showAll')}
                    onPress={onResetQuery}
                />
            </StatusMessage>
        )
    }
    return (
        <>
            <RoomList summaries={matches} />
            <FAB
                icon={isPremium ? 'plus' : 'lock-outline'}
                label={t('rooms.newRoom')}
                onPress={openNewRoom}
                style={styles.fab}
            />
        </>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    fab: { position: 'absolute', right: 16, bottom: 16 },
})
