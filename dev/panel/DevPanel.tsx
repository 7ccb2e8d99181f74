import { sort } from 'd3-array'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppDispatch } from '../../src/store/hooks'
import { roomsApi } from '../../src/store/roomsApi'
import type { AppThunk } from '../../src/store/store'
import { useAppTheme } from '../../src/theme/theme'
import { seedDemoRooms } from '../demo/seedRooms'
import { getControls, type DevServices } from '../devServices'
import { ControlChips } from './ControlChips'
import { RecordingPicker } from './RecordingPicker'

/** These controls are listed first. */
const PRIMARY_CONTROL_NAMES = ['sensorScenario', 'subscription']

const addDemoRooms: AppThunk<Promise<void>> = async (
    dispatch,
    _getState,
    { storage },
) => {
    await seedDemoRooms(storage)
    dispatch(roomsApi.util.invalidateTags(['RoomList', 'Room']))
}

interface Props {
    readonly services: DevServices
}

/** A collapsible panel below the app. It takes its own space, so it covers no control. */
export function DevPanel({ services }: Props): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const dispatch = useAppDispatch()
    const [isOpen, setIsOpen] = useState(false)
    const controls = sort(
        getControls(services),
        ([name]) => !PRIMARY_CONTROL_NAMES.includes(name),
    )

    return (
        <View
            style={{
                backgroundColor: colors.surfaceContainerHighest,
                paddingBottom: insets.bottom,
            }}
        >
            <Button
                icon={isOpen ? 'chevron-down' : 'chevron-up'}
                labelStyle={styles.toggleLabel}
                onPress={() => {
                    setIsOpen(!isOpen)
                }}
            >
                Dev panel
            </Button>
            {isOpen && (
                <ScrollView
                    style={styles.panel}
                    contentContainerStyle={styles.content}
                >
                    <Button
                        mode="outlined"
                        icon="floor-plan"
                        onPress={() => void dispatch(addDemoRooms)}
                    >
                        Add demo rooms
                    </Button>
                    {'controls' in services.magnetometer && (
                        <RecordingPicker magnetometer={services.magnetometer} />
                    )}
                    {controls.map(([name, control]) => (
                        <ControlChips
                            key={name}
                            name={name}
                            control={control}
                        />
                    ))}
                </ScrollView>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    toggleLabel: { marginVertical: 2 },
    panel: { height: 240 },
    content: { gap: 12, padding: 12 },
})
