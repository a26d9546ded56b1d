const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const repositoryRoot = __dirname

/** Shared by the two project roots: the repository and dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [repositoryRoot]
  // Inline requires load a module on first use, which keeps other screens' code out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
