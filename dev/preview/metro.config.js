const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../../apps/mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// expo-sqlite loads SQLite in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
