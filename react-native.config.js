module.exports = {
  dependencies: {
    // iOS shares files through React Native itself.
    'react-native-share': { platforms: { ios: null } },
  },
};
