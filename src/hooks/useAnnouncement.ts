import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes a screen reader speak `text` on mount and on each change. VoiceOver has no live regions. */
export function useAnnouncement(text: string): void {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text)
    }, [text])
}
