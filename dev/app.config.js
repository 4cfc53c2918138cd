const path = require('node:path')

const config = require('../app.config')

const fromRoot = (file) => file && path.resolve(__dirname, '..', file)

// Expo looks for assets from this folder. Plugins and Android's settings only shape store builds.
module.exports = {
  ...config,
  icon: fromRoot(config.icon),
  web: { ...config.web, favicon: fromRoot(config.web.favicon) },
  android: {},
  plugins: [],
}
