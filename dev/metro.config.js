// Metro calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers')
const { dirname } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.watchFolders = [dirname(__dirname)]
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

module.exports = config
