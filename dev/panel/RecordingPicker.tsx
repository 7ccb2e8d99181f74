import { getDocumentAsync } from 'expo-document-picker'
import { useState, type ReactNode } from 'react'
import { Button, Text } from 'react-native-paper'
import { useSaveBaseline } from '../../src/screens/calibration/useSaveBaseline'
import type { FakeMagnetometer } from '../magnetometer.fake'
import { createRecordingStream } from '../recordingStream'
import { parseRecording } from '../replay/parseRecording'
import { computeInitialBaseline } from '../replay/replayRecording'
import { computeScenarioBaseline } from '../sensorScenarios'

interface Props {
    readonly magnetometer: FakeMagnetometer
}

/** Plays a CSV recording, calibrated on its first second, until a scenario is selected. */
export function RecordingPicker({ magnetometer }: Props): ReactNode {
    const saveBaseline = useSaveBaseline()
    const [message, setMessage] = useState<string | null>(null)

    async function playRecording(): Promise<void> {
        const { assets } = await getDocumentAsync()
        if (!assets) {
            return
        }
        const response = await fetch(assets[0].uri)
        const { samples } = parseRecording(await response.text())

        magnetometer.overrideStream(() => createRecordingStream(samples))
        saveBaseline(computeInitialBaseline(samples))
        setMessage(
            `Playing ${assets[0].name}. Select a sensorScenario to stop.`,
        )

        const unsubscribe = magnetometer.controls.sensorScenario.subscribe(
            () => {
                unsubscribe()
                magnetometer.overrideStream(null)
                saveBaseline(computeScenarioBaseline())
                setMessage(null)
            },
        )
    }

    return (
        <>
            <Button
                mode="outlined"
                icon="file-delimited-outline"
                onPress={() => {
                    playRecording().catch((error: unknown) => {
                        setMessage(String(error))
                    })
                }}
            >
                Play a recording
            </Button>
            {message !== null && <Text role="alert">{message}</Text>}
        </>
    )
}
