const {mergeConfig} = require('@react-native/metro-config');
const baseConfig = require('../metro.config');

// A debug build requests the entry point "index". This serves dev/index.js at that address.
module.exports = mergeConfig(baseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/(?<!\/dev)\/index\.bundle/, '/dev/index.bundle'),
  },
});
