const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// toastify-react-native optionally requires ten icon sets for its default toast, which
// Sixfold never renders. package.json excludes their fonts from autolinking.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]react-native-vector-icons[\\/]/,
].flat();

module.exports = config;
