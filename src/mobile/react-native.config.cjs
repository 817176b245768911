module.exports = {
  dependencies: {
    // It does not build on Android, where the app's own module does its job.
    '@react-native-voice/voice': { platforms: { android: null } },
  },
}
