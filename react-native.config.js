module.exports = {
  dependencies: {
    // An iOS library. Its Android directory is a template stub that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
