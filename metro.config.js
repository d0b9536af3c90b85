const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The corpora are gigabytes that no bundle needs.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.corpora[\\/]/].flat();

// A module runs when it is first used, so start-up pays only for the first screen. That turns each use of an
// import into a call, which the core's loops cannot afford.
const CORE = join(__dirname, 'core');
const blockList = Object.fromEntries(
    readdirSync(CORE, { recursive: true }).map((file) => [join(CORE, file), true]),
);
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

const STAND_INS = { './wa-sqlite/AccessHandlePoolVFS': require.resolve('./storage/browser_files') };
config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, STAND_INS[name] ?? name, platform);

module.exports = config;
