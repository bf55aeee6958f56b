module.exports = {
  dependencies: {
    // gifted-charts throws at import without this package. Its native code targets the old
    // architecture, so it stays unlinked and no chart may set `showGradient`.
    'react-native-linear-gradient': { platforms: { android: null, ios: null } },
  },
};
