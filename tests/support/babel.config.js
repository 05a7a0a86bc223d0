const path = require('node:path');

/** Each test file loads the whole app, so imports are lazy and a test evaluates only the modules that it uses. */
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
  // Test modules register Jest hooks when they are imported.
  overrides: [{ test: path.dirname(__dirname), presets: ['babel-preset-expo'] }],
};
