const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

// Expo's dev server calls Promise.withResolvers on each reload, and Node 20 lacks it.
require('@ungap/with-resolvers');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = { ...config, watchFolders: [path.resolve(__dirname, '..')] };
