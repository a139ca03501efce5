const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel's module transform, which is React Native's default, gives 300 KB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: false } });

module.exports = config;
