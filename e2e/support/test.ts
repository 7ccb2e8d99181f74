import { test as baseTest, expect } from '@playwright/test'
import type { TFunction } from 'i18next'
import type { LaunchOptions } from '../../dev/launchOptions'
import { createI18n } from '../../src/i18n/i18n'
import { translateRooms } from './germanRooms'
import { saveScreenshots } from './screenshots'

/** Deprecation warnings that react-native-web prints about its dependants in a development build. */
const LIBRARY_WARNINGS =
    /props\.pointerEvents is deprecated|style props are deprecated|`useNativeDriver` is not supported/

interface Fixtures {
    /** Translates into the language of the running project. */
    t: TFunction
    launchApp: (
        options?: LaunchOptions & { url?: string; hasDevPanel?: boolean },
    ) => Promise<void>
    setControls: (options: Record<string, string>) => Promise<void>
    pressButton: (name: string | RegExp) => Promise<void>
    /** Writes the current state to build/screenshots/<variant>/<name>.png. */
    captureScreen: (name: string) => Promise<void>
    consoleMessages: string[]
}

export const test = baseTest.extend<Fixtures>({
    t: async ({ locale }, provide) => {
        await provide(createI18n(locale === 'de-DE' ? 'de' : 'en').t)
    },
    launchApp: async ({ page }, provide, { project }) => {
        await provide(async ({ url = '/', hasDevPanel, ...options } = {}) => {
            if (options.rooms && project.name.startsWith('metadata/de/')) {
                options.rooms = translateRooms(options.rooms)
            }
            // An edit must not hot-reload a test that runs against the dev server.
            await page.routeWebSocket(/./, () => undefined)
            await page.addInitScript(
                (argument) => {
                    globalThis.isDevPanelHidden = !argument.hasDevPanel
                    // A reload keeps the stored data, so the options apply to the first load only.
                    if (
                        location.protocol === 'http:' &&
                        sessionStorage.getItem('hasLaunched') === null
                    ) {
                        sessionStorage.setItem('hasLaunched', 'true')
                        globalThis.launchOptions = argument.options
                    }
                },
                { options, hasDevPanel },
            )
            await page.goto(url)
            await page
                .locator('#root [dir=auto]')
                .first()
                .waitFor({ state: 'attached' })
        })
    },
    setControls: async ({ page }, provide) => {
        await provide((options) =>
            page.evaluate((argument) => {
                globalThis.setDevControls(argument)
            }, options),
        )
    },
    pressButton: async ({ page }, provide) => {
        await provide((name) =>
            page.getByRole('button', { name, exact: true }).last().click(),
        )
    },
    captureScreen: async ({ page }, provide, { project }) => {
        await provide((name) => saveScreenshots(page, project.name, name))
    },
    consoleMessages: [
        async ({ page }, provide) => {
            const messages: string[] = []
            page.on('pageerror', (error) => messages.push(error.message))
            page.on('console', (message) => {
                if (
                    ['warning', 'error'].includes(message.type()) &&
                    !LIBRARY_WARNINGS.test(message.text())
                ) {
                    messages.push(message.text())
                }
            })
            await provide(messages)
            expect(messages).toEqual([])
        },
        { auto: true },
    ],
})
