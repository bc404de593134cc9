const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro configuration of the browser preview. Its only mapping is the renderer. */
module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  maxWorkers: 2,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // pdf-lib's ES build imports tslib 1, whose `import` entry works only under Node.
    unstable_conditionNames: ['browser', 'module'],
    useWatchman: false,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which gives each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
