const fs = require('node:fs');
const path = require('node:path');

const hasFirebaseOnIos = fs.existsSync(
  path.join(__dirname, 'ios/WaterOps/GoogleService-Info.plist'),
);

// Crashlytics' build phase fails without Firebase's configuration file.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = { dependencies: hasFirebaseOnIos ? {} : withoutSymbolUpload };
