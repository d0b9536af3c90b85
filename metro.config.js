const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The corpora are gigabytes that no bundle needs.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.corpora[\\/]/].flat();

module.exports = config;
