import { describe, expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'
import PdfDocument from './PdfDocument'
import { PdfViewer } from './PdfViewer'

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }))
jest.mock('./PdfDocument', () => jest.fn(() => null))
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri: string) => ({
        base64: () => Promise.resolve(`Base64 of ${uri}`),
    })),
}))

const URI = 'file:///temporary/report.pdf'
const onLoad = jest.fn()
const onError = jest.fn()

async function renderViewer(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform)
    await render(
        <PdfViewer
            uri={URI}
            backgroundColor="black"
            imageLabel="Pages"
            onLoad={onLoad}
            onError={onError}
        />,
    )
}

describe('on iOS', () => {
    it('lets the WebView load the file', async () => {
        await renderViewer('ios')

        expect(jest.mocked(WebView).mock.lastCall?.[0]).toMatchObject({
            source: { uri: URI },
            originWhitelist: ['file://*'],
            onLoad,
        })
    })

    it.each(['onError', 'onContentProcessDidTerminate'] as const)(
        'reports %s as an error',
        async (eventName) => {
            await renderViewer('ios')

            expect(jest.mocked(WebView).mock.lastCall?.[0][eventName]).toBe(
                onError,
            )
        },
    )
})

describe('on Android', () => {
    const getDocumentProps = () => jest.mocked(PdfDocument).mock.lastCall?.[0]

    it('runs pdf.js in the WebView that provides the props at page load', async () => {
        await renderViewer('android')

        expect(getDocumentProps()?.dom?.useExpoDOMWebView).toBe(true)
    })

    it('passes the file as Base64', async () => {
        await renderViewer('android')

        expect(await getDocumentProps()?.readBase64()).toBe(`Base64 of ${URI}`)
    })

    it.each(['onError', 'dom.onRenderProcessGone'])(
        'reports %s as an error',
        async (propPath) => {
            await renderViewer('android')

            expect(getDocumentProps()).toHaveProperty(propPath, onError)
        },
    )
})
