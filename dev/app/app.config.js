const { expo } = require('@tidyjar/mobile/app.json')
const withSettings = require('@tidyjar/mobile/app.config')

const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../apps/mobile/'))

module.exports = withSettings({ config })
