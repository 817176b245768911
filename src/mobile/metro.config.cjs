const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { resolve } = require('node:path')
const readBuildSettings = require('./build.config.cjs')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '../..')],
  // Babel writes the settings into the code, so each set has its own cache.
  cacheVersion: JSON.stringify(
    readBuildSettings(process.env, { release: false })
  ),
})
