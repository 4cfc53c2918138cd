const { version } = require('./package.json')

const bundleId = 'app.numhop'
// The stores want a higher number with every upload.
const build = 1

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Numhop',
  slug: 'numhop',
  description: 'Solve any number series step by step, and train on ten-question quizzes.',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: bundleId,
    versionCode: build,
    // A backup would copy the learner's answers off the phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { lang: 'en' },
  plugins: [[require.resolve('./plugins/withStorageLimit'), { megabytes: 100 }]],
}
