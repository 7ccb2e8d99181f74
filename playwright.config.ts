import { defineConfig } from '@playwright/test'
import which from 'which'

const PORT = 8790
/** The address of a running `npm run dev`. Without it, the tests build and serve the dev entry. */
const devServerUrl = process.env.DEV_SERVER_URL

/** The App Store's 6.9-inch size, and the tallest aspect ratio that Google Play accepts. */
const STORE_DEVICES = {
    iphoneScreenshots: {
        viewport: { width: 440, height: 956 },
        deviceScaleFactor: 3,
    },
    phoneScreenshots: {
        viewport: { width: 432, height: 864 },
        deviceScaleFactor: 2.5,
    },
}

/** Each of these projects is named after its output directory. */
const storeProjects = Object.entries({ 'en-US': 'en-GB', de: 'de-DE' }).flatMap(
    ([listing, locale]) =>
        Object.entries(STORE_DEVICES).map(([directory, device]) => ({
            name: `metadata/${listing}/images/${directory}`,
            testDir: 'e2e/screenshots',
            grep: /@store/,
            use: { ...device, locale, colorScheme: 'dark' as const },
        })),
)

export default defineConfig({
    outputDir: 'build/playwright',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        baseURL: devServerUrl ?? `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
        },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        {
            name: 'english',
            testDir: 'e2e/screenshots',
        },
        {
            name: 'german',
            testDir: 'e2e/screenshots',
            use: { locale: 'de-DE', viewport: { width: 360, height: 640 } },
        },
        ...storeProjects,
    ],
    webServer: devServerUrl
        ? undefined
        : {
              command: `expo export --platform web --output-dir ../build/web dev && sirv build/web --single --quiet --port ${PORT}`,
              port: PORT,
              timeout: 900_000,
          },
})
