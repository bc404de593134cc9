const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build always requests `index.bundle`. This selects the entry point; no module is replaced.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^((?:\w+:\/\/[^/]+)?)\/index\.bundle/,
        '$1/dev/phone/index.bundle',
      ),
  },
});
