import { expect, it, jest } from '@jest/globals'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { AppProviders } from '../src/context/AppProviders'
import { createApp } from '../src/createApp'
import { createExpoServices } from '../src/services/expo/createExpoServices'
import { createFakeServices } from '../src/test/createFakeServices'
import './index'

jest.mock('expo', () => ({
    ...jest.requireActual<object>('expo'),
    registerRootComponent: jest.fn(),
}))
jest.mock('@expo/metro-runtime', () => ({}))
// Only Metro provides the require.context with which createApp loads the routes.
jest.mock('../src/createApp', () => ({ createApp: jest.fn() }))
jest.mock('../src/services/expo/createExpoServices', () => ({
    createExpoServices: jest.fn(),
}))

it('opens the dev panel without any browser API', async () => {
    const phoneServices = createFakeServices()
    await phoneServices.database.openConnection()
    jest.mocked(createExpoServices).mockReturnValue(phoneServices)
    jest.mocked(createApp).mockImplementation(
        (services, footer) =>
            function App() {
                return (
                    <AppProviders
                        services={services}
                        StorageErrorFallback={() => null}
                    >
                        {footer}
                    </AppProviders>
                )
            },
    )
    jest.useFakeTimers()
    const [[DevApp]] = jest.mocked(registerRootComponent).mock.calls
    await render(<DevApp />)

    await fireEvent.press(await screen.findByText('Dev panel'))

    expect(screen.getByText('subscription')).toBeOnTheScreen()
})
