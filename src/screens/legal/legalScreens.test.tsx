import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { dependencies } from '../../../package.json'
import { renderApp } from '../../test/renderApp'
import packagesByLicense from './licenses.json'

describe('PrivacyScreen', () => {
    it('states that the data is not in the cloud backup', async () => {
        await renderApp({ url: '/privacy' })

        expect(
            screen.getByText(/left out of the phone’s cloud backup/),
        ).toBeOnTheScreen()
    })

    it('links to the backup screen', async () => {
        const { getPathname, pressButton } = await renderApp({
            url: '/privacy',
        })

        await pressButton('Back up and restore')

        expect(getPathname()).toBe('/backup')
    })
})

describe('TermsScreen', () => {
    it('explains how to cancel', async () => {
        await renderApp({ url: '/terms' })

        expect(
            screen.getByText(/^Cancel in your store account/),
        ).toBeOnTheScreen()
    })
})

describe('LicensesScreen', () => {
    it('opens the source of a package', async () => {
        const { services, user } = await renderApp({ url: '/licenses' })

        await user.press(screen.getByRole('link', { name: '@babel/core' }))

        expect(services.system.openedUrls).toEqual([
            'https://github.com/babel/babel',
        ])
    })

    it('has an entry from `npm run generate:licenses` for every dependency', () => {
        const listedNames = Object.values(packagesByLicense).flatMap(
            Object.keys,
        )

        expect(
            Object.keys(dependencies).filter(
                (name) => !listedNames.includes(name),
            ),
        ).toEqual([])
    })
})
