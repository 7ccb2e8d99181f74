import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { ActionButton } from '../../components/ActionButton'
import { FeatureRow } from '../../components/FeatureRow'
import { LengthField } from '../../components/LengthField'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import { parseLength } from '../../domain/units/parseLength'
import {
    isStepLengthValid,
    MAX_STEP_LENGTH_CM,
    MIN_STEP_LENGTH_CM,
} from '../../domain/walking/walk'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { WalkOutline } from './WalkOutline'

const INSTRUCTIONS = [
    { key: 'start', icon: 'cellphone-marker' },
    { key: 'mark', icon: 'shoe-print' },
    { key: 'finish', icon: 'flag-checkered' },
] as const
const EXAMPLE_POSITIONS = [
    { xCm: 0, yCm: 0 },
    { xCm: 420, yCm: 0 },
    { xCm: 420, yCm: 300 },
    { xCm: 0, yCm: 300 },
]
/** Leaves room for the field's hint or error above the keyboard. */
const KEYBOARD_OFFSET = 64

interface Props {
    readonly isStarting: boolean
    readonly onStart: () => void
}

/** The instructions and the step length, before a walk starts. */
export function WalkSetup({ isStarting, onStart }: Props): ReactNode {
    const { t } = useTranslation()
    const { formatLength, formatLengthValue } = useFormatters()
    const dispatch = useAppDispatch()
    const { units, stepLengthCm } = useAppSelector((state) => state.settings)
    const [stepLengthText, setStepLengthText] = useState(
        formatLengthValue(stepLengthCm),
    )
    const [errorMessage, setErrorMessage] = useState<string>()

    function submitStepLength(): void {
        const { lengthCm, error } = parseLength(stepLengthText, units)
        if (error !== null) {
            setErrorMessage(t(`measure.lengthErrors.${error}`))
        } else if (!isStepLengthValid(lengthCm)) {
            setErrorMessage(
                t('measure.lengthRange', {
                    min: formatLength(MIN_STEP_LENGTH_CM),
                    max: formatLength(MAX_STEP_LENGTH_CM),
                }),
            )
        } else {
            dispatch(updateSettings({ stepLengthCm: lengthCm }))
            onStart()
        }
    }

    return (
        <>
            <KeyboardAwareScrollView
                alwaysBounceVertical={false}
                bottomOffset={KEYBOARD_OFFSET}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <View aria-hidden style={styles.illustration}>
                    <WalkOutline
                        positions={EXAMPLE_POSITIONS}
                        cornerCount={3}
                    />
                </View>
                <Panel style={styles.instructions}>
                    {INSTRUCTIONS.map(({ key, icon }) => (
                        <FeatureRow
                            key={key}
                            icon={icon}
                            title={t(`walking.instructions.${key}.title`)}
                            description={t(
                                `walking.instructions.${key}.description`,
                            )}
                        />
                    ))}
                </Panel>
                <View>
                    <LengthField
                        label={t('walking.stepLength')}
                        value={stepLengthText}
                        error={errorMessage}
                        onChangeText={(text) => {
                            setStepLengthText(text)
                            setErrorMessage(undefined)
                        }}
                    />
                    {errorMessage === undefined && (
                        <SecondaryText variant="bodySmall" style={styles.hint}>
                            {t('walking.stepLengthHint')}
                        </SecondaryText>
                    )}
                </View>
            </KeyboardAwareScrollView>
            <View style={styles.footer}>
                <ActionButton
                    icon="walk"
                    label={t('walking.start')}
                    isBusy={isStarting}
                    onPress={submitStepLength}
                />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 4 },
    illustration: { flexGrow: 1 },
    instructions: { gap: 16, marginBottom: 16 },
    hint: { paddingHorizontal: 16, paddingTop: 4 },
    footer: { padding: 16, paddingTop: 8 },
})
