const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server calls Promise.withResolvers on each reload, and Node 20 lacks it.
require('@ungap/with-resolvers');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
