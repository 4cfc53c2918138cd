const tsx = require('tsx/cjs/api')

const { version } = require('./package.json')

const { colors } = tsx.require('./src/theme/colors.ts', __filename)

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
  backgroundColor: colors.paper,
  primaryColor: colors.teal,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: bundleId,
    versionCode: build,
    adaptiveIcon: {
      backgroundColor: colors.teal,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // A backup would copy the learner's answers off the phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  web: { lang: 'en', favicon: './assets/favicon.png', themeColor: colors.paper },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.paper },
    ],
    ['./plugins/withStorageLimit', { megabytes: 256 }],
  ],
}
