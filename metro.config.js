const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// toastify-react-native optionally requires ten icon sets for its default toast, which
// Sixfold never renders. package.json excludes their fonts from autolinking.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]react-native-vector-icons[\\/]/,
].flat();

// Babel's CommonJS transform, React Native's default, assigns each export. Expo's default
// defines a getter for each, which adds 130 kB of Hermes bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
