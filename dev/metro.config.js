const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// The entry point imports the phone services too, and expo-sqlite's web build imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
