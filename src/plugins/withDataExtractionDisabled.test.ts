import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals'
import { compileModsAsync, XML } from 'expo/config-plugins'
import withDataExtractionDisabled from './withDataExtractionDisabled'

describe('withDataExtractionDisabled', () => {
    let projectRoot: string

    beforeAll(async () => {
        projectRoot = await mkdtemp(path.join(tmpdir(), 'wallgauss-'))
        await XML.writeXMLAsync({
            path: path.join(
                projectRoot,
                'android/app/src/main/AndroidManifest.xml',
            ),
            xml: {
                manifest: {
                    application: { $: { 'android:name': '.MainApplication' } },
                },
            },
        })
        const config = withDataExtractionDisabled({
            name: 'Wallgauss',
            slug: 'wallgauss',
            _internal: { projectRoot },
        })
        await compileModsAsync(config, { projectRoot, platforms: ['android'] })
    })

    afterAll(() => rm(projectRoot, { recursive: true }))

    it.each(['cloud-backup', 'device-transfer'])(
        'excludes files, databases and preferences from %s',
        async (section) => {
            const rules = await XML.readXMLAsync({
                path: path.join(
                    projectRoot,
                    'android/app/src/main/res/xml/data_extraction_rules.xml',
                ),
            })

            expect(rules).toHaveProperty(
                `data-extraction-rules.${section}[0].exclude`,
                expect.arrayContaining(
                    ['root', 'file', 'database', 'sharedpref'].map(
                        (domain) => ({ $: { domain, path: '.' } }),
                    ),
                ),
            )
        },
    )
})
