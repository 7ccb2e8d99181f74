import { useRouter } from 'expo-router'

/** Returns a function that leaves the screen. A screen without history leaves to Scan. */
export function useNavigateBack(): () => void {
    const router = useRouter()
    return () => {
        if (router.canGoBack()) {
            router.back()
        } else {
            router.replace('/')
        }
    }
}
