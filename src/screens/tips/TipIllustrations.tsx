import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import {
    Illustration,
    PhoneShape,
    StudShapes,
} from '../../components/Illustration'
import { useAppTheme } from '../../theme/theme'

const LINE_STYLE = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
} as const

export function MagneticCaseIllustration(): ReactNode {
    const { colors, signal } = useAppTheme()
    return (
        <Illustration>
            <PhoneShape transform="translate(96 84) rotate(-6)">
                <Path
                    d="M-15.6 9A18 18 0 1 1 15.6 9"
                    stroke={colors.primary}
                    strokeWidth={4}
                />
                <Circle r={5} fill={colors.primary} />
            </PhoneShape>
            <Path
                {...LINE_STYLE}
                d="M152 84h34m-10 -10l10 10l-10 10"
                stroke={colors.onPrimaryContainer}
            />
            <G
                {...LINE_STYLE}
                transform="translate(248 84) rotate(10)"
                stroke={colors.onPrimaryContainer}
            >
                <Rect
                    transform="translate(-35 -55)"
                    width={70}
                    height={110}
                    rx={15}
                    fill={colors.primary}
                    fillOpacity={0.2}
                />
                <Rect
                    transform="translate(-26 -46)"
                    width={20}
                    height={20}
                    rx={6}
                    fill={colors.primaryContainer}
                />
                <Circle cy={4} r={19} stroke={signal.strong} strokeWidth={5} />
                <Path d="M0 33v9" stroke={signal.strong} strokeWidth={5} />
            </G>
        </Illustration>
    )
}

export function ZigzagIllustration(): ReactNode {
    const { colors, signal } = useAppTheme()
    return (
        <Illustration>
            <StudShapes />
            <Path
                {...LINE_STYLE}
                d="M21 128L64 48L107 128L150 40L192 128L235 40L262 96"
                stroke={colors.onPrimaryContainer}
                strokeDasharray="1 8"
            />
            <Circle
                cx={171}
                cy={84}
                r={14}
                fill={signal.strong}
                opacity={0.25}
            />
            <Circle cx={171} cy={84} r={7} fill={signal.strong} />
            <PhoneShape transform="translate(268 112) scale(0.66)">
                <Path
                    d="M-20 14C-8 14 -8 -14 0 -14S8 14 20 14"
                    stroke={colors.primary}
                    strokeWidth={4}
                />
            </PhoneShape>
        </Illustration>
    )
}

export function LoadIllustration(): ReactNode {
    const { colors, signal } = useAppTheme()
    return (
        <Illustration>
            <Rect
                transform="translate(131 0)"
                width={34}
                height={112}
                fill={signal.wire}
                opacity={0.16}
            />
            <G {...LINE_STYLE} stroke={colors.onPrimaryContainer}>
                <Path
                    d="M148 0v102"
                    stroke={signal.wire}
                    strokeDasharray="6 8"
                />
                <Rect
                    transform="translate(131 102)"
                    width={34}
                    height={34}
                    rx={8}
                    fill={colors.surface}
                />
                <Circle
                    cx={148}
                    cy={119}
                    r={6}
                    fill={colors.onPrimaryContainer}
                />
                <Path d="M148 119c26 0 24 26 50 26h92" />
                <Path d="M280 88h8q12 0 12 12v10q0 12 -14 14" />
                <Path
                    d="M232 137l6 -44l-10 -15h50l9 59z"
                    fill={colors.surface}
                />
                <Path d="M252 71h14" />
                <Path
                    d="M226 66q-7 -8 0 -16t0 -16M240 60q-7 -8 0 -16t0 -16"
                    opacity={0.4}
                />
            </G>
            <PhoneShape transform="translate(76 72) rotate(8) scale(0.9)">
                <Path
                    d="M-9 -22h20l-8 17h9l-16 29v-21h-5z"
                    fill={signal.wire}
                />
            </PhoneShape>
        </Illustration>
    )
}
