const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are React Native's own defaults. Inline requires defer each module to its first use, and
// Babel's import transform yields about 0.25 MB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
