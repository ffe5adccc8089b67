const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

/** The bundler's settings for an entry point that lives in `projectRoot`. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  // The browser loads Skia's CanvasKit from our own server.
  config.resolver.assetExts.push('wasm')
  return withUniwindConfig(config, { cssEntryFile: './global.css' })
}
