import { writeFile } from 'node:fs/promises'
import { promisify } from 'node:util'
import { rollups, sort } from 'd3-array'
import { init, type ModuleInfos } from 'license-checker-rseidelsohn'

const OUTPUT_PATH = 'src/screens/legal/licenses.json'

/** Returns source URLs by licence and package name, with the most frequent licence first. */
function groupByLicense(
    moduleInfos: ModuleInfos,
): Record<string, Record<string, string>> {
    const packages = Object.entries(moduleInfos).map(
        ([nameAndVersion, info]) => {
            const name = nameAndVersion.slice(
                0,
                nameAndVersion.lastIndexOf('@'),
            )
            return {
                name,
                license: String(info.licenses),
                url: info.repository?.startsWith('https://')
                    ? info.repository
                    : `https://www.npmjs.com/package/${name}`,
            }
        },
    )
    const groups = rollups(
        packages,
        (group) =>
            Object.fromEntries(group.map(({ name, url }) => [name, url])),
        ({ license }) => license,
    )
    return Object.fromEntries(
        sort(groups, ([, urlsByName]) => -Object.keys(urlsByName).length),
    )
}

async function generateLicenses(): Promise<void> {
    const moduleInfos = await promisify(init)({
        start: '.',
        production: true,
        excludePrivatePackages: true,
    })
    await writeFile(
        OUTPUT_PATH,
        `${JSON.stringify(groupByLicense(moduleInfos), null, 4)}\n`,
    )
}

void generateLicenses()
