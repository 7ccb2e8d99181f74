import { useNavigation, useRouter } from 'expo-router'
import pTimeout from 'p-timeout'
import {
    createContext,
    useEffect,
    useRef,
    useState,
    type ReactNode,
} from 'react'
import { hasPremium, type Entitlement } from '../domain/entitlement'
import { useIsPremium } from '../store/entitlementHooks'
import { receiveEntitlement } from '../store/entitlementSlice'
import { refreshEntitlement } from '../store/entitlementThunks'
import { useAppDispatch, useAppStore } from '../store/hooks'
import { useServices } from './ServicesContext'
import { useRequiredContext } from './useRequiredContext'

/** How long the gate waits for a refresh. A later response with premium closes the Paywall. */
const REFRESH_TIMEOUT_MS = 2000

type PremiumAction = () => unknown

interface GateController {
    /** Compares the cached entitlement with the clock at the time of the call. */
    hasPremiumNow: () => boolean
    /** Stores `action` as the deferred action, replacing any earlier one. */
    deferAction: (action: PremiumAction) => void
    /** Runs the deferred action if the user has premium, and discards it otherwise. */
    settleDeferredAction: () => void
}

interface PremiumGate {
    isPremium: boolean
    /**
     * Runs `action` synchronously if the user has premium. Otherwise opens the Paywall above
     * the current screen, and runs `action` if the Paywall closes with premium.
     */
    runPremiumAction: (action: PremiumAction) => void
    /** Navigates to `path` as a premium action. */
    openPremiumRoute: (path: string) => void
}

interface Props {
    readonly children: ReactNode
}

const GateContext = createContext<GateController | null>(null)

function createGateController(
    getEntitlement: () => Entitlement,
): GateController {
    let deferredAction: PremiumAction | null = null

    function hasPremiumNow(): boolean {
        return hasPremium(getEntitlement(), Date.now())
    }

    return {
        hasPremiumNow,
        deferAction: (action) => {
            deferredAction = action
        },
        settleDeferredAction: () => {
            const action = deferredAction
            deferredAction = null
            if (hasPremiumNow()) {
                action?.()
            }
        },
    }
}

/** Provides the gate, and updates the entitlement at launch, on foreground and on store events. */
export function PremiumProvider({ children }: Props): ReactNode {
    const { appState, billing } = useServices()
    const store = useAppStore()
    const [controller] = useState(() =>
        createGateController(() => store.getState().entitlement),
    )

    useEffect(() => {
        void store.dispatch(refreshEntitlement())
        return appState.subscribe((state) => {
            if (state === 'active') {
                void store.dispatch(refreshEntitlement())
            }
        })
    }, [appState, store])

    useEffect(
        () =>
            billing.subscribe((entitlement) => {
                store.dispatch(receiveEntitlement(entitlement))
            }),
        [billing, store],
    )

    return <GateContext value={controller}>{children}</GateContext>
}

/** Returns the gate that every premium action passes at the moment of the action. */
export function usePremiumGate(): PremiumGate {
    const controller = useRequiredContext(GateContext)
    const isPremium = useIsPremium()
    const dispatch = useAppDispatch()
    const router = useRouter()
    const navigation = useNavigation()
    const isRefreshingRef = useRef(false)

    /** Queries the store first, because the subscription may have renewed since it was cached. */
    async function requestPremium(action: PremiumAction): Promise<void> {
        isRefreshingRef.current = true
        await pTimeout(dispatch(refreshEntitlement()), {
            milliseconds: REFRESH_TIMEOUT_MS,
            message: false,
        })
        isRefreshingRef.current = false

        if (!navigation.isFocused()) {
            return
        }
        if (controller.hasPremiumNow()) {
            action()
        } else {
            controller.deferAction(action)
            router.navigate('/paywall')
        }
    }

    function runPremiumAction(action: PremiumAction): void {
        if (controller.hasPremiumNow()) {
            action()
        } else if (!isRefreshingRef.current) {
            void requestPremium(action)
        }
    }

    function openPremiumRoute(path: string): void {
        runPremiumAction(() => {
            router.navigate(path)
        })
    }

    return { isPremium, runPremiumAction, openPremiumRoute }
}

/** Settles the deferred action when the Paywall unmounts, whichever way the user leaves it. */
export function useSettleDeferredActionOnUnmount(): void {
    const controller = useRequiredContext(GateContext)
    useEffect(() => controller.settleDeferredAction, [controller])
}
