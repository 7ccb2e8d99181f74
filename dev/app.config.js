require('tsx/cjs')
const { default: appConfig } = require('../app.config.ts')

/** The app's config, with its relative paths rebased from the repository root to this directory. */
const rebasedConfig = JSON.parse(
    JSON.stringify(appConfig).replaceAll('"./', '"../'),
)

module.exports = {
    ...rebasedConfig,
    platforms: [...rebasedConfig.platforms, 'web'],
    web: { output: 'single', favicon: require.resolve(rebasedConfig.icon) },
}
