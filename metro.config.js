const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The corpora are gigabytes that no bundle needs.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.corpora[\\/]/].flat();

const STAND_INS = { './wa-sqlite/AccessHandlePoolVFS': require.resolve('./storage/browser_files') };
config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, STAND_INS[name] ?? name, platform);

module.exports = config;
