const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the phone entry and the dev entry share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('epub', 'onnx', 'txt', 'wasm');
  config.resolver.sourceExts.push('sql');
  return config;
};
