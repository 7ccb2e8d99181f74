import { useRouter } from 'expo-router'
import { usePremiumGate } from '../context/PremiumProvider'
import type { CapturedReading } from '../domain/room'
import { useAppDispatch } from '../store/hooks'
import { setPendingReading } from '../store/sessionSlice'

/** Returns a function that opens the form that saves `reading` to a room, behind the premium gate. */
export function useSavePoint(): (reading: CapturedReading) => void {
    const router = useRouter()
    const dispatch = useAppDispatch()
    const { runPremiumAction } = usePremiumGate()

    return (reading) => {
        runPremiumAction(() => {
            dispatch(setPendingReading(reading))
            router.navigate('/save-point')
        })
    }
}
