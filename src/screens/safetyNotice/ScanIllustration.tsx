import type { ReactNode } from 'react'
import { Circle, Path } from 'react-native-svg'
import {
    Illustration,
    PhoneShape,
    StudShapes,
} from '../../components/Illustration'
import { useAppTheme } from '../../theme/theme'

export function ScanIllustration(): ReactNode {
    const { colors, signal } = useAppTheme()
    return (
        <Illustration>
            <StudShapes />
            {[31, 48, 66].map((radius) => (
                <Circle
                    key={radius}
                    cx={171}
                    cy={84}
                    r={radius}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2}
                    opacity={1 - radius / 85}
                />
            ))}
            <PhoneShape transform="translate(190 106) rotate(-14)">
                <Path
                    d="M-20 24C-8 24 -8 4 -1 4S6 26 21 26"
                    stroke={colors.primary}
                />
            </PhoneShape>
            <Circle
                cx={171}
                cy={84}
                r={13}
                fill={signal.strong}
                opacity={0.25}
            />
            <Circle cx={171} cy={84} r={7} fill={signal.strong} />
        </Illustration>
    )
}
