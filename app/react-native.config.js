const files = require('./plugins/firebase-files');

// Firebase's native code stops a build, or the app at launch, when its config file is missing.
const platforms = { ...(!files.ios && { ios: null }), ...(!files.android && { android: null }) };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
