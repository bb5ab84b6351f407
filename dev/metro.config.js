const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(
  path.resolve(__dirname, '../src'),
  path.resolve(__dirname, '../assets')
);
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
