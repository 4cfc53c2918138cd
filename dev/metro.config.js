const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')

// The app and its packages are one folder up, where Metro would not look for changes.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] }
