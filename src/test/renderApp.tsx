import { jest } from '@jest/globals'
import {
    act,
    fireEvent,
    screen,
    userEvent,
} from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import {
    Profiler,
    useEffect,
    type ProfilerOnRenderCallback,
    type ReactNode,
} from 'react'
import { setControls } from '../../dev/devServices'
import { applyLaunchOptions, type LaunchOptions } from '../../dev/launchOptions'
import { AppProviders } from '../context/AppProviders'
import { StorageErrorScreen } from '../screens/startup/StorageErrorScreen'
import { useAppStore } from '../store/hooks'
import type { AppStore } from '../store/store'
import { createFakeServices, type FakeServices } from './createFakeServices'

const TIME_STEP_MS = 100

export interface RenderOptions extends LaunchOptions {
    url?: string
    services?: FakeServices
    /** Called on each React commit. */
    onRender?: ProfilerOnRenderCallback
}

/** Advances the fake clock in steps, so that React renders and runs effects in between. */
export async function advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
        await act(() =>
            jest.advanceTimersByTimeAsync(
                Math.min(TIME_STEP_MS, durationMs - elapsedMs),
            ),
        )
    }
}

/** Sends a layout event, which the test renderer never does, to `element`. */
export async function setLayoutSize(
    element: Parameters<typeof fireEvent>[0],
    width: number,
    height: number,
) {
    await fireEvent(element, 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, width, height } },
    })
}

function StoreObserver({
    onStore,
}: {
    readonly onStore: (store: AppStore) => void
}) {
    const store = useAppStore()
    useEffect(() => {
        onStore(store)
    }, [onStore, store])
    return null
}

async function mountApp(
    services: FakeServices,
    { url = '/', onRender = () => undefined }: RenderOptions,
) {
    let store: AppStore
    const setStore = (appStore: AppStore) => {
        store = appStore
    }
    const view = await renderRouter('src/app', {
        initialUrl: url,
        wrapper: ({ children }: { children: ReactNode }) => (
            <Profiler id="app" onRender={onRender}>
                <AppProviders
                    services={services}
                    StorageErrorFallback={StorageErrorScreen}
                >
                    {children}
                    <StoreObserver onStore={setStore} />
                </AppProviders>
            </Profiler>
        ),
    })
    await advanceTime(2 * TIME_STEP_MS)
    const user = userEvent.setup()

    return {
        services,
        user,
        getPathname: () => view.getPathname(),
        getState: () => store.getState(),
        getStore: () => store,
        getStorage: () =>
            store.dispatch((_dispatch, _getState, { storage }) => storage),
        setControls: async (options: Record<string, string>) => {
            await act(() => {
                setControls(services, options)
            })
        },
        /** Presses the button `name`, and lets the work that it starts finish. */
        pressButton: async (name: string | RegExp) => {
            await user.press(await screen.findByRole('button', { name }))
            await advanceTime(TIME_STEP_MS)
        },
        pressRadio: async (name: string | RegExp) => {
            await user.press(await screen.findByRole('radio', { name }))
            await advanceTime(TIME_STEP_MS)
        },
        pressBackButton: async () => {
            await act(services.system.pressBackButton)
        },
        openTab: async (name: string) => {
            // Paper's bar ignores presses until it has been measured.
            await setLayoutSize(
                screen.getByTestId('bottom-navigation-bar'),
                390,
                80,
            )
            await user.press(screen.getByRole(/tab|button/, { name }))
            await advanceTime(TIME_STEP_MS)
        },
    }
}

export type RenderedApp = Awaited<ReturnType<typeof mountApp>>

/** Starts the app on its real routes, store, translations and SQL, with fake services and a fake clock. */
export async function renderApp({
    services = createFakeServices(),
    ...options
}: RenderOptions = {}) {
    // sql.js loads on real timers, which renderRouter replaces.
    await services.database.openConnection()
    await applyLaunchOptions(services, options)
    return mountApp(services, options)
}

/** Unmounts `app` and starts it again on the data that it has stored. */
export async function restartApp(app: RenderedApp, url?: string) {
    await advanceTime(TIME_STEP_MS)
    await screen.unmount()
    return mountApp(app.services, { url })
}
