/* eslint-disable @typescript-eslint/no-require-imports -- Libraries read the platform when they are evaluated. */

/**
 * Resets the module registry and installs mock native modules, so that a
 * library loaded afterwards runs its real JavaScript against them.
 */
export function loadReactNative(platform, nativeModules = {}, apiLevel = 36) {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
  });
  for (const [name, nativeModule] of Object.entries(nativeModules)) {
    reactNative.NativeModules[name] = Object.assign(nativeModule, {
      addListener: () => {},
      removeListeners: () => {},
    });
  }
  return reactNative;
}

/** Loads a file of `src/adapters` after `loadReactNative`. */
export function loadAdapter(path) {
  return require(`../../../src/adapters/${path}`);
}
