import { defineConfig } from '@playwright/test'
import which from 'which'

const PORT = 8790
/** The address of a running `npm run dev`. Without it, the tests build and serve the dev entry. */
const devServerUrl = process.env.DEV_SERVER_URL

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
    ],
    webServer: devServerUrl
        ? undefined
        : {
              command: `expo export dev --platform web --output-dir ../build/web && sirv build/web --single --quiet --port ${PORT}`,
              port: PORT,
              timeout: 900_000,
          },
})
