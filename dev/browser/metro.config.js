const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// Serves Skia's WebAssembly binary.
config.resolver.assetExts.push('wasm');

module.exports = config;
